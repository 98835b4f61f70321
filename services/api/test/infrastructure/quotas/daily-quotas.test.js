import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DailyQuotas } from '../../../src/infrastructure/quotas/daily-quotas.js';
import {
  countStatuses,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

const QUOTA = { name: 'samples', limit: 3 };

useTestServer();

/** Resolves with `{status: 200}`, or with the refusal. */
function consumeQuota(subjectId, count) {
  return testServer.database
    .runInTransaction(async (transaction) => {
      await testServer.application
        .get(DailyQuotas)
        .consumeQuota(transaction, QUOTA, subjectId, count);
      return { status: 200 };
    })
    .catch((error) => error);
}

describe('a daily quota', () => {
  it('admits exactly its limit of concurrent writes', async () => {
    const subjectId = randomUUID();

    const results = await sendConcurrentRequests(8, () => consumeQuota(subjectId));

    expect(countStatuses(results)).toEqual({ 200: 3, 429: 5 });
  });

  it('counts each subject separately', async () => {
    await consumeQuota(randomUUID(), 3);

    expect(await consumeQuota(randomUUID())).toEqual({ status: 200 });
  });

  it('does not count a refused write', async () => {
    const subjectId = randomUUID();
    await consumeQuota(subjectId, 4);

    expect(await consumeQuota(subjectId, 3)).toEqual({ status: 200 });
  });

  it('names the limit and the next midnight in its refusal', async () => {
    testServer.clock.setTime('2027-03-01T22:59:00Z');

    expect(await consumeQuota(randomUUID(), 4)).toMatchObject({
      code: 'DAILY_LIMIT_REACHED',
      details: { limit: 3, retryAfter: 60, retryAt: '2027-03-01T23:00:00.000Z' },
    });
  });

  it("restarts at midnight in the program's time zone", async () => {
    const subjectId = randomUUID();
    testServer.clock.setTime('2027-03-01T22:59:00Z');
    await consumeQuota(subjectId, 3);

    testServer.clock.advanceTime({ minutes: 1 });

    expect(await consumeQuota(subjectId, 3)).toEqual({ status: 200 });
  });
});
