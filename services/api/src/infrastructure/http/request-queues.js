import { setTimeout as delay } from 'node:timers/promises';
import createQueue from 'fastq';
import { RateLimitError } from '../common/errors.js';

export const MAX_WAITING_COUNT = 128;
const THROTTLED_WAITING_COUNT = 16;
const THROTTLE_DELAY_MS = 40;
const REFUSAL_INTERVAL_MS = 10;
const MAX_REFUSAL_DELAY_MS = 9000;
const RETRY_AFTER_SECONDS = 1;

function assignSlot(request, releaseSlot) {
  request.slotReleases ??= [];
  request.slotReleases.push(releaseSlot);
}

/** The running and waiting requests of one caller. */
class CallerQueue {
  nextRefusalTime = 0;

  constructor({ concurrency, maxWaitMs, hasOtherCallers = () => false }, onDrain) {
    this.maxWaitMs = maxWaitMs;
    this.hasOtherCallers = hasOtherCallers;
    this.queue = createQueue((takeSlot, releaseSlot) => takeSlot(releaseSlot), concurrency);
    this.queue.drain = onDrain;
  }

  async acquireSlot(request) {
    const { queue } = this;
    if (queue.running() < queue.concurrency) {
      queue.push((releaseSlot) => assignSlot(request, releaseSlot));
    } else if (queue.length() >= MAX_WAITING_COUNT || !(await this.waitForSlot(request))) {
      await this.refuseRequest();
    } else if (queue.length() > THROTTLED_WAITING_COUNT && this.hasOtherCallers()) {
      await delay(THROTTLE_DELAY_MS);
    }
  }

  /** Resolves with false after `maxWaitMs`, and for a client that has disconnected. */
  waitForSlot(request) {
    return new Promise((resolve) => {
      let hasTimedOut = false;
      const timer = setTimeout(() => {
        hasTimedOut = true;
        resolve(false);
      }, this.maxWaitMs);
      this.queue.push((releaseSlot) => {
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

  /** Spaces refusals out, since a caller that repeats each at once would occupy the event loop. */
  async refuseRequest() {
    const currentTime = performance.now();
    const delayMs = Math.min(Math.max(this.nextRefusalTime - currentTime, 0), MAX_REFUSAL_DELAY_MS);
    this.nextRefusalTime = currentTime + delayMs + REFUSAL_INTERVAL_MS;
    await delay(delayMs);
    throw new RateLimitError('Too many concurrent requests', RETRY_AFTER_SECONDS);
  }
}

/**
 * Limits how many requests of each caller run at once in this process. A rate-limit library would
 * count requests per interval, which does not bound the connections and memory that they hold.
 */
export class RequestQueues {
  queuesByCaller = new Map();

  /**
   * @param {{concurrency: number, maxWaitMs: number, hasOtherCallers?: () => boolean}} options
   * A caller with a long queue is throttled while `hasOtherCallers` returns true.
   */
  constructor(options) {
    this.options = options;
  }

  /** Resolves once `request` has a slot, which it keeps until its response. Rejects with a 429. */
  acquireSlot(request, callerId) {
    if (!this.queuesByCaller.has(callerId)) {
      const queue = new CallerQueue(this.options, () => this.queuesByCaller.delete(callerId));
      this.queuesByCaller.set(callerId, queue);
    }
    return this.queuesByCaller.get(callerId).acquireSlot(request);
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
