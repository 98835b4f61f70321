import { beforeAll, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import { buildScan, sendScans } from '../../factories/scans.js';
import {
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

const EAN = '9521000000018';

useTestServer();
beforeAll(async () => {
  await createProduct({ ean: EAN });
});

function buildScans(count, fields) {
  return Array.from({ length: count }, () => buildScan(EAN, fields));
}

function sumPoints(results) {
  return results.reduce((sum, result) => sum + result.pointsAwarded, 0);
}

async function getCompanyPoints(user) {
  return (await createClient(user).get('/company').expect(200)).body.points;
}

it('awards a point only to a scan that identifies a product', async () => {
  const user = await createUser({ role: 'employee' });

  const results = await sendScans(user, [buildScan('UNKNOWN1'), buildScan(EAN)]);

  expect(results.map((result) => result.pointsAwarded)).toEqual([0, 1]);
  expect(
    await testServer.database.queryRows(
      'SELECT company_id, source, delta FROM points_entries WHERE user_id = $1',
      [user.id],
    ),
  ).toEqual([{ companyId: user.companyId, source: 'scan', delta: 1 }]);
});

it('awards 20 points to 50 concurrent scans', async () => {
  const user = await createUser();

  const results = await sendConcurrentRequests(50, () => sendScans(user, buildScans(1)));

  expect(sumPoints(results.flat())).toBe(20);
  expect(await getCompanyPoints(user)).toBe(20);
});

it('counts the cap per user', async () => {
  const owner = await createUser();
  const employee = await createUser({ role: 'employee', companyId: owner.companyId });

  await sendScans(owner, buildScans(25));
  await sendScans(employee, buildScans(25));

  expect(await getCompanyPoints(owner)).toBe(40);
});

it.each([
  ['winter', '2027-01-14T22:59:59Z'],
  ['summer', '2027-07-14T21:59:59Z'],
])('resets the cap at midnight in the program time zone in %s', async (season, lastSecond) => {
  testServer.clock.setTime(lastSecond);
  const user = await createUser();
  expect(sumPoints(await sendScans(user, buildScans(21)))).toBe(20);

  testServer.clock.advanceTime({ seconds: 1 });
  expect(sumPoints(await sendScans(user, buildScans(21)))).toBe(20);

  testServer.clock.advanceTime({ hours: 3 });
  expect(sumPoints(await sendScans(user, buildScans(1)))).toBe(0);
});

it('counts a scan on the day of receipt, whatever the phone clock says', async () => {
  const user = await createUser();
  await sendScans(user, buildScans(20));

  const results = await sendScans(user, buildScans(5, { at: '2020-03-01T10:00:00Z' }));

  expect(sumPoints(results)).toBe(0);
});

it('awards one point to concurrent repeats, and returns the first result to each', async () => {
  const user = await createUser();
  const scan = buildScan(EAN);

  const results = await sendConcurrentRequests(10, () => sendScans(user, [scan, scan]));

  expect(results.flat()).toEqual(Array(20).fill(results[0][0]));
  expect(await getCompanyPoints(user)).toBe(1);
});

it('changes neither the points nor the cap when scans are deleted', async () => {
  const user = await createUser();
  for (const { id } of await sendScans(user, buildScans(20))) {
    await createClient(user).delete(`/scans/${id}`).expect(204);
  }

  await sendScans(user, buildScans(1));

  expect(await getCompanyPoints(user)).toBe(20);
});

it('awards no second point to the repeat of a deleted scan', async () => {
  const user = await createUser();
  const scan = buildScan(EAN);
  await sendScans(user, [scan]);
  await createClient(user).delete(`/scans/${scan.id}`).expect(204);

  await sendScans(user, [scan]);

  expect(await getCompanyPoints(user)).toBe(1);
});
