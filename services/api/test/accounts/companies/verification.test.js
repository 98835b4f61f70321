import { describe, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import {
  acceptOffer,
  createCustomerRequest,
  createGoldOwner,
  createOfferedRequest,
  generatePostcode,
  listOffers,
  sendAdminRequest,
  sendCompanyAction,
} from '../../factories/customer-requests.js';
import { listNotifications } from '../../factories/notifications.js';
import { addPoints } from '../../factories/points-ledger.js';
import { createReward, redeemReward } from '../../factories/rewards.js';
import { createClient, useTestServer } from '../../support/test-server.js';

useTestServer();

function createUnverifiedOwner(points = 3000, postcode = generatePostcode()) {
  return createUser({ company: { points, postcode, isVerified: false } });
}

async function getStatusSummary(owner) {
  return (await createClient(owner).get('/level')).body;
}

function updateCompany(owner, changes) {
  return createClient(owner).patch('/company').send(changes).expect(200);
}

describe('a company that has earned Gold', () => {
  it('is pending, and gets no offer', async () => {
    const request = await createCustomerRequest();
    const owner = await createUnverifiedOwner(2999, request.postcode);

    await addPoints(owner.companyId, 1, { source: 'scan', userId: owner.id });

    expect((await getStatusSummary(owner)).isVerificationPending).toBe(true);
    expect((await acceptOffer(owner, request)).status).toBe(404);
  });

  it('is named by an unserved request of its area', async () => {
    const postcode = generatePostcode();
    const { companyId } = await createUnverifiedOwner(3000, postcode);
    await createUnverifiedOwner(2999, postcode);
    await createUnverifiedOwner();

    expect(await createCustomerRequest({ postcode })).toMatchObject({
      state: 'open',
      pendingCompanies: [{ id: companyId }],
    });
  });

  it('is listed for staff with the origin of its points', async () => {
    const owner = await createUser({ company: { name: 'Schnellgold', isVerified: false } });
    const { companyId } = owner;
    await createGoldOwner(generatePostcode(), { name: 'Schnellgold, verified' });
    const employee = await createUser({ companyId, role: 'employee' });
    await addPoints(companyId, 2900, { source: 'scan', userId: employee.id });
    await addPoints(companyId, 100, { source: 'quiz', userId: owner.id });
    await createClient(owner).delete(`/company/users/${employee.id}`);

    const response = await sendAdminRequest('get', '/companies/pending-verification?q=Schnellgold');

    expect(response.body.items).toMatchObject([
      {
        id: companyId,
        pointsBySource: [
          { source: 'scan', points: 2900 },
          { source: 'quiz', points: 100 },
        ],
        formerUserPoints: 2900,
      },
    ]);
  });

  it('is shown as unverified on its redemptions', async () => {
    await redeemReward(await createUnverifiedOwner(), await createReward({ title: 'Pipe cutter' }));

    const response = await sendAdminRequest('get', '/redemptions?q=Pipe');

    expect(response.body.items).toMatchObject([{ isCompanyVerified: false }]);
  });
});

describe('POST /admin/companies/:id/verify', () => {
  it('offers the open requests of the area', async () => {
    const request = await createCustomerRequest();
    const owner = await createUnverifiedOwner(3000, request.postcode);

    const response = await sendCompanyAction(owner, 'verify');

    expect(response.body).toMatchObject({ isVerified: true, verificationState: 'verified' });
    expect(await listOffers(owner)).toMatchObject([{ id: request.id }]);
  });

  it('notifies the owners once, also when it is repeated', async () => {
    const owner = await createUnverifiedOwner();

    await sendCompanyAction(owner, 'verify');
    await sendCompanyAction(owner, 'verify');

    expect(await listNotifications(owner)).toMatchObject([{ type: 'companyVerified' }]);
  });

  it('refuses a company that has left the area which staff checked', async () => {
    const owner = await createUnverifiedOwner();

    const response = await sendCompanyAction(owner, 'verify', { country: 'DE', postcode: '01067' });

    expect(response.body.code).toBe('COMPANY_RELOCATED');
  });
});

describe('granting Gold to a company with 2,000 points', () => {
  it.each([
    ['status-corrections', { status: 'Gold' }, true],
    ['points-adjustments', { delta: 3000, reason: 'Transfer' }, true],
    ['points-adjustments', { delta: 2999, reason: 'Goodwill' }, false],
    ['points-adjustments', { delta: 1000, reason: 'Goodwill', verifyCompany: true }, true],
  ])('through %s with %j verifies it: %s', async (action, body, isVerified) => {
    const request = await createCustomerRequest();
    const owner = await createUnverifiedOwner(2000, request.postcode);

    await sendCompanyAction(owner, action, body);

    expect(await getStatusSummary(owner)).toMatchObject({ status: 'Gold', isVerified });
    expect(await listOffers(owner)).toHaveLength(Number(isVerified));
  });
});

describe('a verification', () => {
  it.each([
    [{ postcode: '01069', street: 'Neue Str. 2' }, true],
    [{ postcode: '02625' }, false],
    [{ country: 'FR' }, false],
  ])('in DE 01067 remains after the change %j: %s', async (changes, isVerified) => {
    const owner = await createGoldOwner('01067');

    const response = await updateCompany(owner, changes);

    expect([response.body, await getStatusSummary(owner)]).toMatchObject([
      { isVerified },
      { isVerified },
    ]);
  });

  it('does not return when the company moves back', async () => {
    const { request, owner } = await createOfferedRequest();

    await updateCompany(owner, { postcode: generatePostcode() });
    await updateCompany(owner, { postcode: request.postcode });

    expect((await acceptOffer(owner, request)).body.code).toBe('COMPANY_NOT_VERIFIED');
  });

  it('also ends when the company moves while it is below Gold', async () => {
    const request = await createCustomerRequest();
    const owner = await createUser({ company: { points: 2999 } });

    await updateCompany(owner, { postcode: request.postcode });
    await addPoints(owner.companyId, 1);

    expect(await listOffers(owner)).toEqual([]);
  });

  it('does not return when the company earns Gold after staff have withdrawn it', async () => {
    const owner = await createUnverifiedOwner(2999);
    await sendCompanyAction(owner, 'status-corrections', { status: 'Gold' });
    await sendCompanyAction(owner, 'status-corrections', { status: 'Silver' });

    await addPoints(owner.companyId, 1);

    expect((await getStatusSummary(owner)).isVerificationPending).toBe(true);
  });
});
