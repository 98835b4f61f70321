import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { RequestQueues } from '../http/request-queues.js';
import { ACCESS_POLICY } from './access-policy.js';

// The app gives up on a request after this time.
const MAX_WAIT_MS = 15_000;
const READ_METHODS = ['GET', 'HEAD'];
const PUBLIC_AUDIENCES = ['anonymous', 'website'];

/** Keeps one user, or one address without a user, from occupying the database pool. */
@Injectable()
@Dependencies(Reflector)
export class ConcurrencyGuard {
  readQueues = new RequestQueues({ concurrency: 3, maxWaitMs: MAX_WAIT_MS });
  // A user's writes wait for the same company lock, each on a connection of its own.
  writeQueues = new RequestQueues({ concurrency: 2, maxWaitMs: MAX_WAIT_MS });
  uploadQueues = new RequestQueues({ concurrency: 1, maxWaitMs: 5000 });
  publicWriteQueues = new RequestQueues({ concurrency: 6, maxWaitMs: MAX_WAIT_MS });

  constructor(reflector) {
    this.reflector = reflector;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    if (request.user) {
      await this.selectUserQueues(request).acquireSlot(request, request.user.id);
    } else if (!READ_METHODS.includes(request.method) && this.isPublicRoute(context)) {
      await this.publicWriteQueues.acquireSlot(request, request.ip);
    }
    return true;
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
