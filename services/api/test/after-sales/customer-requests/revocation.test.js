import { describe, expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import {
  acceptOffer,
  CONSUMER_CONTACT,
  createCustomerRequest,
  createGoldOwner,
  createOfferedRequest,
  declineOffer,
  getAdminRequest,
  getOffer,
  listOffers,
  sendAdminRequest,
  sendCompanyAction,
} from '../../factories/customer-requests.js';
import { listNotifications } from '../../factories/notifications.js';
import { createReward, redeemReward } from '../../factories/rewards.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

async function createAcceptedRequest(fields) {
  const offeredRequest = await createOfferedRequest(fields);
  await acceptOffer(offeredRequest.owner, offeredRequest.request).expect(200);
  return offeredRequest;
}

function reopenRequest(request) {
  return sendAdminRequest('post', `/customer-requests/${request.id}/reopen`);
}

describe('a suspended company', () => {
  it('gets the contact of an accepted request from no route', async () => {
    const { request, owner } = await createAcceptedRequest();

    await sendCompanyAction(owner, 'suspend');

    expect(await listOffers(owner)).toEqual([]);
    expect((await getOffer(owner, request)).status).toBe(404);
    expect((await declineOffer(owner, request)).status).toBe(404);
    expect((await acceptOffer(owner, request)).body.code).toBe('COMPANY_SUSPENDED');
  });

  it('loses its open offers, and gets no new one', async () => {
    const { request, owner } = await createOfferedRequest();

    await sendCompanyAction(owner, 'suspend');

    expect((await getAdminRequest(request)).state).toBe('open');
    expect((await createCustomerRequest({ postcode: request.postcode })).state).toBe('open');
  });

  it('cannot redeem a reward', async () => {
    const owner = await createGoldOwner();

    await sendCompanyAction(owner, 'suspend');

    expect((await redeemReward(owner, await createReward())).body.code).toBe('COMPANY_SUSPENDED');
  });

  it('is notified, and keeps its points without any benefit', async () => {
    const owner = await createGoldOwner();

    await sendCompanyAction(owner, 'suspend');

    expect(await listNotifications(owner)).toMatchObject([{ type: 'companySuspended' }]);
    expect((await createClient(owner).get('/level')).body).toMatchObject({
      points: 3000,
      isSuspended: true,
      benefits: Array(3).fill({ isUnlocked: false }),
    });
  });

  it.each([
    ['verify', {}],
    ['status-corrections', { status: 'Gold' }],
    ['points-adjustments', { delta: 3000, reason: 'Transfer' }],
  ])('stays suspended after the staff action %s', async (action, body) => {
    const { owner } = await createOfferedRequest();
    await sendCompanyAction(owner, 'suspend');

    await sendCompanyAction(owner, action, body);

    expect(await listOffers(owner)).toEqual([]);
  });

  it('gets offers and its accepted requests again once it is reinstated', async () => {
    const { request, owner } = await createAcceptedRequest();
    await sendCompanyAction(owner, 'suspend');
    await createCustomerRequest({ postcode: request.postcode });

    await sendCompanyAction(owner, 'reinstate');

    expect(await listOffers(owner)).toMatchObject([
      { state: 'offered' },
      { consumerContact: CONSUMER_CONTACT },
    ]);
  });
});

describe('reopening a request', () => {
  it('hides the contact from the previous company, and notifies its owners', async () => {
    const { request, owner } = await createAcceptedRequest({ description: 'Ring at Lindqvist.' });

    await reopenRequest(request);

    expect((await getOffer(owner, request)).body).toMatchObject({
      state: 'revoked',
      consumerContact: null,
      description: 'Ring at […].',
    });
    expect((await listNotifications(owner))[0].type).toBe('customerRequestRevoked');
  });

  it('gives the other companies a new offer, also after 30 days', async () => {
    const { request, owners } = await createAcceptedRequest({ companyCount: 2 });
    testServer.clock.advanceTime({ days: 31 });

    const response = await reopenRequest(request);

    expect(response.body).toMatchObject({ state: 'offered', assignedCompanyId: null });
    expect(await listOffers(owners[1])).toMatchObject([{ id: request.id, state: 'offered' }]);
  });

  it('leaves it open if the other companies had declined', async () => {
    const { request, owners } = await createOfferedRequest({ companyCount: 2 });
    await declineOffer(owners[1], request);
    await acceptOffer(owners[0], request);

    expect((await reopenRequest(request)).body.state).toBe('open');
  });

  it('never offers it to the previous company again', async () => {
    const { request, owner } = await createAcceptedRequest();
    await reopenRequest(request);

    await sendCompanyAction(owner, 'suspend');
    await sendCompanyAction(owner, 'reinstate');

    expect((await acceptOffer(owner, request)).body.code).toBe('OFFER_EXPIRED');
  });

  it('keeps the next company assigned when it is retried', async () => {
    const { request, owners } = await createAcceptedRequest({ companyCount: 2 });
    const client = createClient(await createAdministrator()).set('Idempotency-Key', 'attempt-1');
    await client.post(`/admin/customer-requests/${request.id}/reopen`);
    await acceptOffer(owners[1], request);

    const response = await client.post(`/admin/customer-requests/${request.id}/reopen`);

    expect(response.body.assignedCompanyId).toBe(owners[1].companyId);
  });

  it('is refused unless the request is accepted', async () => {
    const { request } = await createOfferedRequest();

    expect((await reopenRequest(request)).body.code).toBe('REQUEST_NOT_ACCEPTED');
  });
});

it('lists the requests that one company has accepted', async () => {
  const { request, owner } = await createAcceptedRequest();
  await createAcceptedRequest();

  const response = await sendAdminRequest(
    'get',
    `/customer-requests?assignedCompanyId=${owner.companyId}`,
  );

  expect(response.body.items).toMatchObject([{ id: request.id }]);
});
