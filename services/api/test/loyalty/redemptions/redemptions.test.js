import { expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createReward, redeemReward } from '../../factories/rewards.js';
import { getStatusSummary } from '../status/status-queries.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

it('deducts the cost and records the redemption in the points history', async () => {
  const owner = await createUser({ company: { points: 100 } });

  const response = await redeemReward(owner, await createReward({ title: 'Jacket' })).expect(201);

  expect(response.body).toMatchObject({ state: 'requested', costPoints: 100, companyPoints: 0 });
  expect((await createClient(owner).get('/points-entries')).body.items).toMatchObject([
    { source: 'redemption', delta: -100, description: 'Jacket', userId: owner.id },
  ]);
});

it.each([
  ['OWNER_ONLY', { role: 'employee' }],
  ['INSUFFICIENT_POINTS', { reward: { costPoints: 501 } }],
  ['INSUFFICIENT_STATUS', { reward: { minStatus: 'Silver' } }],
  ['REWARD_COST_CHANGED', { body: { expectedCostPoints: 90 } }],
])('refuses with %s and keeps the balance', async (code, { role, reward, body }) => {
  const user = await createUser({ role, company: { points: 500 } });

  const response = await redeemReward(user, await createReward(reward)).send(body);

  expect(response.body.code).toBe(code);
  expect((await getStatusSummary(user.companyId)).points).toBe(500);
});

it('never overdraws the balance under concurrent redemptions', async () => {
  const owner = await createUser({ company: { points: 350 } });
  const reward = await createReward({ costPoints: 100 });

  const responses = await sendConcurrentRequests(20, () => redeemReward(owner, reward));

  expect(countStatuses(responses)).toEqual({ 201: 3, 409: 17 });
  expect((await getStatusSummary(owner.companyId)).points).toBe(50);
});

it('returns the first redemption for a repeated Idempotency-Key', async () => {
  const owner = await createUser({ company: { points: 100 } });
  const reward = await createReward();

  const responses = await sendConcurrentRequests(5, () =>
    redeemReward(owner, reward).set('Idempotency-Key', 'redemption'),
  );

  expect(countStatuses(responses)).toEqual({ 201: 5 });
  expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
});

it("does not list another company's redemptions", async () => {
  await redeemReward(await createUser({ company: { points: 100 } }), await createReward()).expect(
    201,
  );

  const response = await createClient(await createUser()).get('/redemptions');

  expect(response.body).toEqual({ items: [], nextCursor: null });
});
