import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { RequestQueues } from '../http/request-queues.js';
import { ACCESS_POLICY } from './access-policy.js';

// The app gives up on a request after this time.
const MAX_WAIT_MS = 15_000;
const CONTENTION_WINDOW_MS = 1000;
const READ_METHODS = ['GET', 'HEAD'];
const PUBLIC_AUDIENCES = ['anonymous', 'website'];

/** Keeps one user, or one address without a user, from occupying the database pool. */
@Injectable()
@Dependencies(Reflector)
export class ConcurrencyGuard {
  lastUserId = null;
  lastUserChangeTime = -Infinity;
  readQueues = this.createUserQueues({ concurrency: 4, uncontendedConcurrency: 16 });
  // A user's writes wait for the same company lock, each on a connection of its own.
  writeQueues = this.createUserQueues({ concurrency: 2 });
  uploadQueues = new RequestQueues({ concurrency: 1, maxWaitMs: 5000 });
  publicWriteQueues = new RequestQueues({ concurrency: 6, maxWaitMs: MAX_WAIT_MS });

  constructor(reflector) {
    this.reflector = reflector;
  }

  canActivate(context) {
    const request = context.switchToHttp().getRequest();
    if (request.user) {
      this.recordUser(request.user.id);
      return this.selectUserQueues(request).acquireSlot(request, request.user.id);
    }
    if (!READ_METHODS.includes(request.method) && this.isPublicRoute(context)) {
      return this.publicWriteQueues.acquireSlot(request, request.ip);
    }
    return true;
  }

  createUserQueues(options) {
    return new RequestQueues({
      ...options,
      maxWaitMs: MAX_WAIT_MS,
      hasOtherCallers: () => performance.now() - this.lastUserChangeTime < CONTENTION_WINDOW_MS,
    });
  }

  recordUser(userId) {
    if (this.lastUserId && userId !== this.lastUserId) {
      this.lastUserChangeTime = performance.now();
    }
    this.lastUserId = userId;
  }

  selectUserQueues(request) {
    if (READ_METHODS.includes(request.method)) {
      return this.readQueues;
    }
    return request.isMultipart() ? this.uploadQueues : this.writeQueues;
  }

  isPublicRoute(context) {
    const { audience } = this.reflector.get(ACCESS_POLICY, context.getHandler());
    return PUBLIC_AUDIENCES.includes(audience);
  }
}
