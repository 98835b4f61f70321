import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DailyQuotas } from '../../../src/infrastructure/quotas/daily-quotas.js';
import { createUser } from '../../factories/accounts.js';
import { createRequestInput } from '../../factories/customer-requests.js';
import { bookEvent, createEvent } from '../../factories/events.js';
import { createTicket, postReply, postTicket } from '../../factories/tickets.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

const WEBSITE_API_KEY = 'website-key-for-tests';
const QUOTA = { name: 'samples', limit: 3 };

useTestServer({ WEBSITE_API_KEY });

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

function setUsedCount(quotaName, usedCount) {
  return testServer.database.executeStatement(
    'UPDATE daily_quota_usage SET used_count = $2 WHERE quota_name = $1',
    [quotaName, usedCount],
  );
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

it.each([
  [300, 'bookings', async (owner) => bookEvent(owner, await createEvent())],
  [100, 'tickets', (owner) => postTicket(owner)],
  [200, 'ticket replies', async (owner) => postReply(owner, await createTicket(owner))],
  [100, 'invites', (owner) => createClient(owner).post('/company/invites')],
  [
    1000,
    'customer requests',
    () =>
      createClient({ token: WEBSITE_API_KEY })
        .post('/website/customer-requests')
        .send(createRequestInput()),
  ],
])('accepts %i %s a day', async (limit, quotaName, sendWrite) => {
  const owner = await createUser();
  await sendWrite(owner);
  await setUsedCount(quotaName, limit - 1);

  const responses = [await sendWrite(owner), await sendWrite(owner)];

  expect(responses).toMatchObject([
    { status: 201 },
    { status: 429, body: { code: 'DAILY_LIMIT_REACHED', limit } },
  ]);
});

it('answers a replayed request after the quota is used up', async () => {
  const user = await createUser();
  const ticket = await createTicket(user, { idempotencyKey: 'draft-1' });
  await setUsedCount('tickets', 100);

  const response = await postTicket(user, { idempotencyKey: 'draft-1' });

  expect(response).toMatchObject({ status: 201, body: { id: ticket.id } });
});
