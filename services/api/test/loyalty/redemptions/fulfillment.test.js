import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { listNotifications } from '../../factories/notifications.js';
import { createReward, redeemReward } from '../../factories/rewards.js';
import { getStatusSummary } from '../status/status-queries.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { downloadRows } from '../../support/workbooks.js';

useTestServer();

let adminClient;
beforeEach(async () => {
  adminClient = createClient(await createAdministrator());
});

async function createRedemption(companyName) {
  const owner = await createUser({ company: { name: companyName, points: 500 } });
  const { body } = await redeemReward(owner, await createReward({ title: 'Jacket' }));
  return { ...body, owner };
}

function resolveRedemption(redemption, state, note) {
  return adminClient.patch(`/admin/redemptions/${redemption.id}`).send({ state, note });
}

it('shows the owner a fulfilled redemption with its note', async () => {
  const redemption = await createRedemption();

  await resolveRedemption(redemption, 'fulfilled', 'Shipped today').expect(200);

  const response = await createClient(redemption.owner).get('/redemptions');
  expect(response.body.items).toMatchObject([{ state: 'fulfilled', note: 'Shipped today' }]);
  expect(await listNotifications(redemption.owner)).toMatchObject([
    { type: 'redemptionFulfilled', params: { rewardTitle: 'Jacket', points: 100 } },
  ]);
});

it('refunds and notifies once for concurrent cancellations', async () => {
  const redemption = await createRedemption();

  const responses = await sendConcurrentRequests(10, () =>
    resolveRedemption(redemption, 'cancelled'),
  );

  expect(countStatuses(responses)).toEqual({ 200: 10 });
  expect((await getStatusSummary(redemption.owner.companyId)).points).toBe(500);
  expect(await listNotifications(redemption.owner)).toMatchObject([
    { type: 'redemptionCancelled' },
  ]);
});

it('refunds the points that were paid after the cost changed', async () => {
  const redemption = await createRedemption();
  await adminClient
    .patch(`/admin/rewards/${redemption.rewardId}`)
    .send({ costPoints: 900 })
    .expect(200);

  await resolveRedemption(redemption, 'cancelled');

  expect((await getStatusSummary(redemption.owner.companyId)).points).toBe(500);
});

it.each([
  ['fulfilled', 'cancelled', 400],
  ['cancelled', 'fulfilled', 500],
])('does not let a %s redemption become %s', async (firstState, secondState, expectedPoints) => {
  const redemption = await createRedemption();
  await resolveRedemption(redemption, firstState);

  const response = await resolveRedemption(redemption, secondState);

  expect(response.body.code).toBe('REDEMPTION_ALREADY_RESOLVED');
  expect((await getStatusSummary(redemption.owner.companyId)).points).toBe(expectedPoints);
});

it('filters by company name and state', async () => {
  const { id } = await createRedemption('Nowak Badwerk');
  await resolveRedemption(await createRedemption('Nowak Heizung'), 'fulfilled');

  const response = await adminClient.get('/admin/redemptions?q=nowak&state=requested');

  expect(response.body).toMatchObject({ totalCount: 1, items: [{ id, street: 'Werkstr. 1' }] });
});

it('keeps a redemption without its erased user', async () => {
  const { id, owner } = await createRedemption();
  await testServer.database.executeStatement('DELETE FROM users WHERE id = $1', [owner.id]);

  const response = await adminClient.get(`/admin/redemptions/${id}`);

  expect(response.body).toMatchObject({ state: 'requested', userName: null, userEmail: null });
});

it('exports the filtered redemptions, with a formula as text', async () => {
  await createRedemption('=Export GmbH');

  const rows = await downloadRows(adminClient.get('/admin/redemptions/export?q=export'));

  expect(rows).toMatchObject([
    {
      Company: '=Export GmbH',
      Reward: 'Jacket',
      Points: 100,
      State: 'Requested',
      Verified: 'Yes',
      Postcode: '10115',
    },
  ]);
});
