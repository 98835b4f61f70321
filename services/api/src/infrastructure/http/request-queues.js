import { setTimeout as delay } from 'node:timers/promises';
import createQueue from 'fastq';
import { RateLimitError } from '../common/errors.js';

export const MAX_WAITING_COUNT = 128;
const RETRY_AFTER_SECONDS = 1;

/** The delay keeps a caller that ignores `Retry-After` from occupying the event loop. */
async function refuseRequest() {
  await delay(RETRY_AFTER_SECONDS * 1000);
  throw new RateLimitError('Too many concurrent requests', RETRY_AFTER_SECONDS);
}

function assignSlot(request, releaseSlot) {
  request.slotReleases ??= [];
  request.slotReleases.push(releaseSlot);
}

/**
 * Limits how many requests of each caller run at once in this process. A rate-limit library would
 * count requests per interval, which does not bound the connections and memory that they hold.
 */
export class RequestQueues {
  queuesByCaller = new Map();

  constructor({ concurrency, maxWaitMs }) {
    this.concurrency = concurrency;
    this.maxWaitMs = maxWaitMs;
  }

  /** Resolves once `request` has a slot, which it keeps until its response. Rejects with a 429. */
  async acquireSlot(request, callerId) {
    const queue = this.getQueue(callerId);
    if (queue.running() < this.concurrency) {
      queue.push((releaseSlot) => assignSlot(request, releaseSlot));
    } else if (queue.length() >= MAX_WAITING_COUNT || !(await this.waitForSlot(request, queue))) {
      await refuseRequest();
    }
  }

  /** Resolves with false after `maxWaitMs`, and for a client that has disconnected. */
  waitForSlot(request, queue) {
    return new Promise((resolve) => {
      let hasTimedOut = false;
      const timer = setTimeout(() => {
        hasTimedOut = true;
        resolve(false);
      }, this.maxWaitMs);
      queue.push((releaseSlot) => {
        clearTimeout(timer);
        const isWaiting = !hasTimedOut && !request.socket.destroyed;
        if (isWaiting) {
          assignSlot(request, releaseSlot);
        } else {
          releaseSlot();
        }
        resolve(isWaiting);
      });
    });
  }

  getQueue(callerId) {
    if (!this.queuesByCaller.has(callerId)) {
      const queue = createQueue((takeSlot, releaseSlot) => takeSlot(releaseSlot), this.concurrency);
      queue.drain = () => this.queuesByCaller.delete(callerId);
      this.queuesByCaller.set(callerId, queue);
    }
    return this.queuesByCaller.get(callerId);
  }
}

/** Releases slots when the handler has ended, which a closed connection does not imply. */
export function registerSlotRelease(fastify) {
  fastify.decorateRequest('slotReleases', null);
  fastify.addHook('onSend', (request, reply, payload, done) => {
    request.slotReleases?.splice(0).forEach((releaseSlot) => releaseSlot());
    done();
  });
}
