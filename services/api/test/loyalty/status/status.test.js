import { describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { listNotifications } from '../../factories/notifications.js';
import { addPoints } from '../../factories/points-ledger.js';
import { createReward, redeemReward } from '../../factories/rewards.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';
import { getStatusSummary, getStatus } from './status-queries.js';

useTestServer();

it('returns the status summary to an employee', async () => {
  testServer.clock.setTime('2027-06-01T10:00:00Z');
  const employee = await createUser({ role: 'employee', company: { points: 1850 } });

  const response = await createClient(employee).get('/level');

  expect(response.body).toEqual({
    points: 1850,
    status: 'Silver',
    statusYear: 2027,
    thresholds: { silverMinPoints: 1000, goldMinPoints: 3000 },
    nextStatus: 'Gold',
    missingPoints: 1150,
    nextYearStatus: 'Silver',
    renewalMissingPoints: 0,
    isVerified: true,
    isVerificationPending: false,
    isSuspended: false,
    benefits: [
      {
        type: 'warrantyExtensions',
        minStatus: 'Silver',
        yearlyLimit: 10,
        extraYears: 1,
        isUnlocked: true,
        missingPoints: 0,
      },
      {
        type: 'warrantyExtensions',
        minStatus: 'Gold',
        yearlyLimit: 50,
        extraYears: 2,
        isUnlocked: false,
        missingPoints: 1150,
      },
      { type: 'customerRequests', minStatus: 'Gold', isUnlocked: false, missingPoints: 1150 },
    ],
  });
});

it('keeps the benefits and projects a lower status after the balance fell', async () => {
  const { companyId } = await createUser({ company: { points: 3000 } });
  await addPoints(companyId, -2500);

  const statusSummary = await getStatusSummary(companyId);

  expect(statusSummary).toMatchObject({
    status: 'Gold',
    nextStatus: null,
    nextYearStatus: 'Bronze',
    renewalMissingPoints: 2500,
  });
  expect(statusSummary.benefits.map((benefit) => benefit.isUnlocked)).toEqual([true, true, true]);
});

it("keeps Gold after a redemption on 31 December, until midnight in the program's time zone", async () => {
  testServer.clock.setTime('2027-12-31T23:59:59+01:00');
  const owner = await createUser({ company: { points: 3200 } });

  const redemption = await redeemReward(owner, await createReward({ costPoints: 2000 }));
  testServer.clock.advanceTime({ seconds: 1 });
  const company = await createClient(owner).get('/company');

  expect(redemption.body).toMatchObject({ companyPoints: 1200, status: 'Gold' });
  expect(company.body).toMatchObject({ points: 1200, status: 'Silver' });
});

it('keeps the status of 1 January when the first entry of the year is a redemption', async () => {
  testServer.clock.setTime('2027-12-30T12:00:00Z');
  const owner = await createUser({ company: { points: 3200 } });
  testServer.clock.advanceTime({ days: 5 });

  await redeemReward(owner, await createReward({ costPoints: 3000 })).expect(201);

  expect(await getStatus(owner.companyId)).toBe('Gold');
});

it('notifies employees too when the status rises', async () => {
  const employee = await createUser({ role: 'employee', company: { points: 990 } });

  await addPoints(employee.companyId, 20);
  await addPoints(employee.companyId, 20);

  expect(await listNotifications(employee)).toMatchObject([
    { type: 'statusRaised', params: { status: 'Silver' } },
  ]);
});

describe('status correction', () => {
  async function correctStatus(companyId, status) {
    return createClient(await createAdministrator())
      .post(`/admin/companies/${companyId}/status-corrections`)
      .send({ status });
  }

  it('lowers a status that mistaken points raised, and notifies the company', async () => {
    const owner = await createUser({ company: { points: 5000 } });
    await addPoints(owner.companyId, -4500);

    const response = await correctStatus(owner.companyId, 'Bronze');

    expect(response.body).toMatchObject({ points: 500, status: 'Bronze' });
    expect(await listNotifications(owner)).toMatchObject([
      { type: 'statusLowered', params: { status: 'Bronze' } },
    ]);
  });

  it('refuses a status below what the balance earns', async () => {
    const owner = await createUser({ company: { points: 1000 } });

    const response = await correctStatus(owner.companyId, 'Bronze');

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors.status).toContain('earns Silver');
  });
});
