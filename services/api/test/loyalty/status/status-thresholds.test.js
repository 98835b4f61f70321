import { beforeEach, describe, expect, it } from 'vitest';
import { PointsLedgerService } from '../../../src/loyalty/points/points-ledger.service.js';
import { createAdministrator, createCompany, createUser } from '../../factories/accounts.js';
import { listNotifications } from '../../factories/notifications.js';
import { addPoints } from '../../factories/points-ledger.js';
import { waitForBlockedQueries } from '../../support/locks.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { getStatusSummary, getStatus, resetProgram } from './status-queries.js';

const PATH = '/admin/status-thresholds';

useTestServer();

let client;
beforeEach(async () => {
  testServer.clock.setTime('2027-12-31T20:00:00Z');
  await resetProgram();
  client = createClient(await createAdministrator());
});

function startNewYear() {
  testServer.clock.advanceTime({ hours: 5 });
}

/** Returns the recorded change, after its notifications. */
async function changeThresholds(silverMinPoints, goldMinPoints) {
  await client.put(PATH).send({ silverMinPoints, goldMinPoints }).expect(200);
  await runQueuedJobs();
  testServer.clock.advanceTime({ minutes: 1 });
  return (await client.get(`${PATH}/changes`)).body.items[0];
}

function revertChange(change) {
  return client.post(`${PATH}/changes/${change.id}/revert`);
}

it('promotes and notifies the companies that reach a lowered threshold', async () => {
  const owner = await createUser({ company: { points: 800 } });

  const change = await changeThresholds(800, 3000);

  expect((await client.get(PATH)).body).toEqual({ silverMinPoints: 800, goldMinPoints: 3000 });
  expect(change).toMatchObject({ previousSilverMinPoints: 1000, promotedCount: 1 });
  expect(await listNotifications(owner)).toMatchObject([
    { type: 'statusRaised', params: { status: 'Silver' } },
  ]);
});

it('commits the promotions before it notifies anyone', async () => {
  const owner = await createUser({ company: { points: 800 } });

  await client.put(PATH).send({ silverMinPoints: 800, goldMinPoints: 3000 }).expect(200);

  expect(await getStatus(owner.companyId)).toBe('Silver');
  expect(await listNotifications(owner)).toEqual([]);
});

it('does not announce a promotion that a later one has superseded', async () => {
  const owner = await createUser({ company: { points: 800 } });
  await client.put(PATH).send({ silverMinPoints: 800, goldMinPoints: 3000 }).expect(200);
  await addPoints(owner.companyId, 2200);

  await runQueuedJobs();

  expect(await listNotifications(owner)).toMatchObject([{ params: { status: 'Gold' } }]);
});

it('previews the promotions without saving', async () => {
  const companies = await Promise.all(
    [499, 500, 1500, 2000, 3000].map((points) => createCompany({ points })),
  );

  const response = await client.get(`${PATH}/preview?silverMinPoints=500&goldMinPoints=2000`);

  expect(response.body).toEqual({
    promotedCount: 2,
    promotedToSilverCount: 1,
    promotedToGoldCount: 1,
  });
  expect(await getStatus(companies[1].id)).toBe('Bronze');
});

it('keeps the status of a company without an entry this year when thresholds rise', async () => {
  const owner = await createUser({ company: { points: 3000 } });
  await addPoints(owner.companyId, -1500);
  startNewYear();

  await changeThresholds(2000, 4000);

  expect(await getStatus(owner.companyId)).toBe('Silver');
  expect(await listNotifications(owner)).toEqual([]);
});

it('promotes a company whose points entry commits during the change', async () => {
  const owner = await createUser();
  let change;

  await testServer.database.runInTransaction(async (transaction) => {
    await testServer.application
      .get(PointsLedgerService)
      .addPointsEntry(transaction, { companyId: owner.companyId, source: 'quiz', delta: 600 });
    change = changeThresholds(500, 3000);
    await waitForBlockedQueries(1);
  });

  expect(await change).toMatchObject({ promotedCount: 1 });
  expect(await listNotifications(owner)).toHaveLength(1);
});

it.each([
  [{ silverMinPoints: 0, goldMinPoints: 10 }, 'silverMinPoints'],
  [{ silverMinPoints: 10, goldMinPoints: 10 }, 'goldMinPoints'],
  [{ silverMinPoints: 10, goldMinPoints: 2 ** 31 }, 'goldMinPoints'],
])('refuses %o', async (thresholds, field) => {
  const response = await client.put(PATH).send(thresholds);

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

describe('reverting a change', () => {
  it('restores the thresholds and statuses, also after a later change', async () => {
    const owner = await createUser({ company: { points: 400 } });
    const mistakenChange = await changeThresholds(100, 300);
    await changeThresholds(1100, 3100);

    await revertChange(mistakenChange).expect(200);
    await runQueuedJobs();

    expect(await getStatusSummary(owner.companyId)).toMatchObject({
      status: 'Bronze',
      thresholds: { silverMinPoints: 1000, goldMinPoints: 3000 },
    });
    expect((await listNotifications(owner))[0].type).toBe('statusLowered');
  });

  it('keeps a status that was held before the change', async () => {
    const company = await createCompany({ points: 1000 });
    await addPoints(company.id, -600);

    await revertChange(await changeThresholds(100, 300));

    expect(await getStatus(company.id)).toBe('Silver');
  });

  it('keeps the status that the highest balance since the change earns', async () => {
    const company = await createCompany();
    const change = await changeThresholds(100, 300);
    await addPoints(company.id, 1200);
    testServer.clock.advanceTime({ minutes: 1 });
    await addPoints(company.id, -1150);

    await revertChange(change);

    expect(await getStatus(company.id)).toBe('Silver');
  });

  it('has no effect when it is repeated', async () => {
    const change = await changeThresholds(100, 300);
    await revertChange(change);
    await changeThresholds(900, 2900);

    await revertChange(change).expect(200);

    expect((await client.get(PATH)).body.silverMinPoints).toBe(900);
  });

  it('is refused in a later year', async () => {
    const change = await changeThresholds(100, 300);
    startNewYear();

    expect((await revertChange(change)).body.code).toBe('CHANGE_NOT_REVERTIBLE');
  });
});
