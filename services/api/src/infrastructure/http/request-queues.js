import { setTimeout as delay } from 'node:timers/promises';
import { RateLimitError } from '../common/errors.js';

export const MAX_WAITING_COUNT = 128;
const THROTTLED_WAITING_COUNT = 16;
const CONTENDED_DELAY_MS = 80;
const OVERFLOWED_DELAY_MS = 400;
const REFUSAL_INTERVAL_MS = 10;
const MIN_REFUSAL_DELAY_MS = 2000;
const MAX_REFUSAL_DELAY_MS = 9000;
const RETRY_AFTER_SECONDS = 1;

/**
 * @typedef {object} QueueOptions
 * @property {number} concurrency
 * @property {number} maxWaitMs
 * @property {() => boolean} [hasOtherCallers] While true, a caller with a long queue is throttled.
 * @property {number} [uncontendedConcurrency] Applies without other callers, to a queue below half.
 */

/** The running and waiting requests of one caller. */
class CallerQueue {
  runningCount = 0;
  slotCallbacks = [];
  nextRefusalTime = 0;

  constructor(options, onDrain) {
    this.options = options;
    this.onDrain = onDrain;
  }

  hasFreeSlot() {
    const { concurrency, uncontendedConcurrency = 0, hasOtherCallers } = this.options;
    return (
      this.runningCount < concurrency ||
      (this.runningCount < uncontendedConcurrency &&
        this.slotCallbacks.length < MAX_WAITING_COUNT / 2 &&
        !hasOtherCallers())
    );
  }

  assignSlot(request) {
    this.runningCount += 1;
    request.occupiedQueues ??= [];
    request.occupiedQueues.push(this);
  }

  releaseSlot() {
    this.runningCount -= 1;
    while (this.slotCallbacks.length > 0 && this.hasFreeSlot()) {
      this.slotCallbacks.shift()();
    }
    if (this.runningCount === 0) {
      this.onDrain();
    }
  }

  async enqueueRequest(request) {
    if (this.slotCallbacks.length >= MAX_WAITING_COUNT || !(await this.waitForSlot(request))) {
      await this.refuseRequest();
    }
    if (this.slotCallbacks.length > THROTTLED_WAITING_COUNT) {
      await this.throttleRequest();
    }
    return true;
  }

  /** Holds a slot idle, since even a few running requests of a long queue can occupy every core. */
  async throttleRequest() {
    if (this.nextRefusalTime > performance.now()) {
      await delay(OVERFLOWED_DELAY_MS);
    } else if (this.options.hasOtherCallers?.()) {
      await delay(CONTENDED_DELAY_MS);
    }
  }

  /** Resolves with false after `maxWaitMs`, and for a client that has disconnected. */
  waitForSlot(request) {
    return new Promise((resolve) => {
      const takeSlot = () => {
        clearTimeout(timer);
        const isConnected = !request.socket.destroyed;
        if (isConnected) {
          this.assignSlot(request);
        }
        resolve(isConnected);
      };
      const timer = setTimeout(() => {
        this.slotCallbacks.splice(this.slotCallbacks.indexOf(takeSlot), 1);
        resolve(false);
      }, this.options.maxWaitMs);
      this.slotCallbacks.push(takeSlot);
    });
  }

  /** Spaces refusals out, since a caller that repeats each at once would occupy the event loop. */
  async refuseRequest() {
    const currentTime = performance.now();
    const backlogMs = this.nextRefusalTime - currentTime;
    const delayMs =
      backlogMs > 0 ? Math.min(Math.max(backlogMs, MIN_REFUSAL_DELAY_MS), MAX_REFUSAL_DELAY_MS) : 0;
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

  /** @param {QueueOptions} options */
  constructor(options) {
    this.options = options;
  }

  /**
   * Gives `request` a slot until its response. Returns true, or, if none is free, a promise that
   * resolves with true or rejects with a 429.
   */
  acquireSlot(request, callerId) {
    let queue = this.queuesByCaller.get(callerId);
    if (!queue) {
      queue = new CallerQueue(this.options, () => this.queuesByCaller.delete(callerId));
      this.queuesByCaller.set(callerId, queue);
    }
    if (!queue.hasFreeSlot()) {
      return queue.enqueueRequest(request);
    }
    queue.assignSlot(request);
    return true;
  }
}

/** Releases slots when the handler has ended, which a closed connection does not imply. */
export function registerSlotRelease(fastify) {
  fastify.decorateRequest('occupiedQueues', null);
  fastify.addHook('onSend', (request, reply, payload, done) => {
    request.occupiedQueues?.forEach((queue) => queue.releaseSlot());
    request.occupiedQueues = null;
    done();
  });
}
