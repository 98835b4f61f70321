import { setTimeout } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { RequestQueues } from '../../../src/infrastructure/http/request-queues.js';

const REFUSAL = { status: 429, code: 'RATE_LIMITED', details: { retryAfter: 1 } };

function createRequest() {
  return { socket: { destroyed: false } };
}

/** Returns queues whose only slot for `caller` is taken, and the function that releases it. */
function createOccupiedQueues(options) {
  const queues = new RequestQueues({ concurrency: 1, maxWaitMs: 1000, ...options });
  const request = createRequest();
  queues.acquireSlot(request, 'caller');
  return { queues, releaseSlot: () => request.occupiedQueues[0].releaseSlot() };
}

describe('a waiting request', () => {
  it('is refused after maxWaitMs, and takes no slot later', async () => {
    const { queues, releaseSlot } = createOccupiedQueues({ maxWaitMs: 1 });

    const error = await queues.acquireSlot(createRequest(), 'caller').catch((reason) => reason);
    releaseSlot();

    expect(error).toMatchObject(REFUSAL);
    expect(queues.queuesByCaller.size).toBe(0);
  });

  it('takes no slot after its client has disconnected', async () => {
    const { queues, releaseSlot } = createOccupiedQueues();
    const request = createRequest();
    const result = queues.acquireSlot(request, 'caller');
    request.socket.destroyed = true;

    releaseSlot();

    await expect(result).rejects.toMatchObject(REFUSAL);
    expect(queues.queuesByCaller.size).toBe(0);
  });
});

it.each([
  [true, 'throttled'],
  [false, 'started'],
])(
  'with other callers: %s, leaves the first request of a long queue %s',
  async (hasOtherCallers, expectedState) => {
    const { queues, releaseSlot } = createOccupiedQueues({
      maxWaitMs: 50,
      hasOtherCallers: () => hasOtherCallers,
    });
    const results = Array.from({ length: 30 }, () =>
      queues.acquireSlot(createRequest(), 'caller').then(
        () => 'started',
        () => 'refused',
      ),
    );

    releaseSlot();

    expect(await Promise.race([results[0], setTimeout(1, 'throttled')])).toBe(expectedState);
  },
);

it.each([
  [true, false],
  [false, true],
])('with other callers: %s, grants an uncontended slot: %s', (hasOtherCallers, isGranted) => {
  const { queues, releaseSlot } = createOccupiedQueues({
    uncontendedConcurrency: 2,
    hasOtherCallers: () => hasOtherCallers,
  });

  const result = queues.acquireSlot(createRequest(), 'caller');
  releaseSlot();

  expect(result === true).toBe(isGranted);
});
