import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createCompany, createUser } from '../../factories/accounts.js';
import { listNotifications } from '../../factories/notifications.js';
import { getStatusSummary } from '../status/status-queries.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

let administrator;
beforeEach(async () => {
  administrator = await createAdministrator();
});

function adjustPoints(companyId, fields) {
  return createClient(administrator)
    .post(`/admin/companies/${companyId}/points-adjustments`)
    .send({ delta: 100, reason: 'Trade fair bonus', ...fields });
}

it('returns the entry with the new balance and status', async () => {
  const company = await createCompany({ points: 900 });

  const response = await adjustPoints(company.id).expect(201);

  expect(response.body).toMatchObject({
    source: 'adjustment',
    delta: 100,
    description: 'Trade fair bonus',
    companyPoints: 1000,
    status: 'Silver',
  });
});

it.each([
  [40, 'pointsCredited'],
  [-40, 'pointsDeducted'],
])('notifies the owner of a delta of %i', async (delta, type) => {
  const owner = await createUser({ company: { points: 100 } });

  await adjustPoints(owner.companyId, { delta });

  expect(await listNotifications(owner)).toMatchObject([{ type, params: { points: 40 } }]);
});

it('applies concurrent requests with one Idempotency-Key once', async () => {
  const company = await createCompany();

  const responses = await sendConcurrentRequests(5, () =>
    adjustPoints(company.id).set('Idempotency-Key', 'adjustment'),
  );

  expect(countStatuses(responses)).toEqual({ 201: 5 });
  expect((await getStatusSummary(company.id)).points).toBe(100);
});

it('refuses a deduction that exceeds the balance', async () => {
  const company = await createCompany({ points: 10 });

  expect((await adjustPoints(company.id, { delta: -11 })).body.code).toBe('INSUFFICIENT_POINTS');
});

it('refuses to raise a balance past its limit', async () => {
  const company = await createCompany({ points: 1_000_000_000 });

  await adjustPoints(company.id).expect(400);

  expect((await getStatusSummary(company.id)).points).toBe(1_000_000_000);
});

it.each([{ delta: 0 }, { delta: 1.5 }, { delta: 2 ** 31 }, { reason: ' ' }])(
  'refuses %o',
  async (fields) => {
    const response = await adjustPoints((await createCompany()).id, fields);

    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(fields));
  },
);

it('returns 404 for an unknown company', async () => {
  expect((await adjustPoints(randomUUID())).status).toBe(404);
});
