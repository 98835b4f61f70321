import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createUser } from '../factories/accounts.js';
import { addPoints } from '../factories/points-ledger.js';
import { createReward, redeemReward } from '../factories/rewards.js';
import { createSilverOwner, createWarranty } from '../factories/warranties.js';
import { cluster, startDatabaseOutage, stopInstance, useCluster } from '../support/cluster.js';
import { runWithLockedCompany, waitForBlockedQueries } from '../support/locks.js';
import { createClient, sendConcurrentRequests, testServer } from '../support/test-server.js';

const CLIENT_COUNT = 8;
const WRITES_PER_CLIENT = 10;
const RETRY_OPTIONS = { timeout: 30_000, interval: 20 };

useCluster();

/** Redeems as the app does: after a lost connection or a 503, again with the same key. */
async function redeemWithRetries(owner, reward, failures) {
  const idempotencyKey = randomUUID();
  const response = await vi.waitUntil(async () => {
    const result = await redeemReward(owner, reward)
      .set('Idempotency-Key', idempotencyKey)
      .catch(() => ({ status: 'connectionLost' }));
    if (result.status === 'connectionLost' || result.status === 503) {
      failures.push(result.status);
      return null;
    }
    return result;
  }, RETRY_OPTIONS);
  expect(response.status).toBe(201);
  return response.body.id;
}

/** Each client spends half of its balance. `onWrite` receives the number of acknowledged writes. */
async function runWriteLoad(onWrite) {
  const reward = await createReward({ costPoints: 1 });
  const acknowledgedIds = [];
  const failures = [];
  await sendConcurrentRequests(CLIENT_COUNT, async () => {
    const owner = await createUser();
    await addPoints(owner.companyId, 2 * WRITES_PER_CLIENT);
    for (let index = 0; index < WRITES_PER_CLIENT; index += 1) {
      acknowledgedIds.push(await redeemWithRetries(owner, reward, failures));
      await onWrite(acknowledgedIds.length);
    }
  });
  const rows = await testServer.database.queryRows(
    `SELECT redemptions.id, companies.points
     FROM redemptions JOIN companies ON companies.id = redemptions.company_id
     WHERE reward_id = $1`,
    [reward.id],
  );
  return { acknowledgedIds, failures, rows };
}

function expectEachWriteStoredOnce({ acknowledgedIds, failures, rows }) {
  expect(failures).not.toEqual([]);
  expect(rows.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
  expect(new Set(rows.map(({ points }) => points))).toEqual(new Set([WRITES_PER_CLIENT]));
}

describe('a write', () => {
  it('is stored once when an instance is killed', async () => {
    const result = await runWriteLoad(
      (writeCount) => writeCount === 40 && stopInstance(cluster.instances[0], 'SIGKILL'),
    );

    expectEachWriteStoredOnce(result);
  });

  it('is stored once when the database connections are cut repeatedly', async () => {
    const result = await runWriteLoad(
      (writeCount) => writeCount % 25 === 0 && cluster.databaseProxy.destroyConnections(),
    );

    expectEachWriteStoredOnce(result);
  });
});

describe('a database outage', () => {
  it.each(['/health', '/home'])('makes %s answer 503', async (path) => {
    const user = await createUser();
    startDatabaseOutage();

    const response = await createClient(user).get(path);

    expect(response.status).toBe(503);
    expect(response.body.code).toBe('SERVICE_UNAVAILABLE');
  });

  it('ends without a restart for requests and queued mail', async () => {
    const owner = await createSilverOwner();
    startDatabaseOutage();
    await createClient(owner).get('/home').expect(503);

    cluster.databaseProxy.isAvailable = true;
    const { consumerEmail } = await createWarranty(owner);

    await expect.poll(() => testServer.inbox.listMails(consumerEmail)).toHaveLength(1);
  });
});

it('finishes a request in flight after SIGTERM', async () => {
  const [instance] = cluster.instances;
  const client = supertest(instance.url);
  const owner = await createUser({ company: { points: 100 } });
  const reward = await createReward({ costPoints: 100 });

  // The lock on the company keeps the request in flight until the instance has stopped listening.
  const pending = await runWithLockedCompany(owner.companyId, async () => {
    const response = Promise.resolve(
      client.post(`/rewards/${reward.id}/redemptions`).auth(owner.token, { type: 'bearer' }),
    );
    await waitForBlockedQueries(1);
    const exitCode = stopInstance(instance, 'SIGTERM');
    await expect
      .poll(() => client.get('/health').catch((error) => error.message))
      .toMatch('ECONNREFUSED');
    return { response, exitCode };
  });

  expect((await pending.response).status).toBe(201);
  expect(await pending.exitCode).toBe(0);
});
