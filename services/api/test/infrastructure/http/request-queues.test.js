import { describe, expect, it } from 'vitest';
import { RequestQueues } from '../../../src/infrastructure/http/request-queues.js';

const REFUSAL = { status: 429, code: 'RATE_LIMITED', details: { retryAfter: 1 } };

function createRequest() {
  return { socket: { destroyed: false } };
}

/** Returns queues whose only slot for `caller` is taken, and the function that releases it. */
async function createOccupiedQueues(maxWaitMs) {
  const queues = new RequestQueues({ concurrency: 1, maxWaitMs });
  const request = createRequest();
  await queues.acquireSlot(request, 'caller');
  return { queues, releaseSlot: request.slotReleases[0] };
}

describe.concurrent('a waiting request', () => {
  it('is refused after maxWaitMs, and takes no slot later', async () => {
    const { queues, releaseSlot } = await createOccupiedQueues(1);

    const error = await queues.acquireSlot(createRequest(), 'caller').catch((reason) => reason);
    releaseSlot();

    expect(error).toMatchObject(REFUSAL);
    expect(queues.queuesByCaller.size).toBe(0);
  });

  it('takes no slot after its client has disconnected', async () => {
    const { queues, releaseSlot } = await createOccupiedQueues(60_000);
    const request = createRequest();
    const result = queues.acquireSlot(request, 'caller');
    request.socket.destroyed = true;

    releaseSlot();

    await expect(result).rejects.toMatchObject(REFUSAL);
    expect(queues.queuesByCaller.size).toBe(0);
  });
});
