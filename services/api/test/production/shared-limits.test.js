import { describe, expect, it } from 'vitest';
import { createEmailAddress, createUser } from '../factories/accounts.js';
import {
  acceptOffer,
  createOfferedRequest,
  getAdminRequest,
} from '../factories/customer-requests.js';
import { bookEvent, createEvent, getSeatsTaken } from '../factories/events.js';
import { addPoints } from '../factories/points-ledger.js';
import { createReward, redeemReward } from '../factories/rewards.js';
import { createSilverOwner, listWarranties, requestGrant } from '../factories/warranties.js';
import { useCluster } from '../support/cluster.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
} from '../support/test-server.js';

useCluster();

describe('two instances on one database', () => {
  it('give the last seat to one of 30 users', async () => {
    const event = await createEvent({ capacity: 1 });
    const users = await sendConcurrentRequests(30, () => createUser());

    const responses = await Promise.all(users.map((user) => bookEvent(user, event)));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 29 });
    expect(await getSeatsTaken(event)).toBe(1);
  });

  it('grant 10 of 15 warranty extensions to a Silver company', async () => {
    const owner = await createSilverOwner();

    const responses = await sendConcurrentRequests(15, () => requestGrant(owner));

    expect(countStatuses(responses)).toEqual({ 201: 10, 409: 5 });
    expect((await listWarranties(owner)).items).toHaveLength(10);
  });

  it('assign a customer request to one of 10 companies', async () => {
    const { request, owners } = await createOfferedRequest({ companyCount: 10 });

    const responses = await Promise.all(owners.map((owner) => acceptOffer(owner, request)));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
    const winner = owners[responses.findIndex(({ status }) => status === 200)];
    expect((await getAdminRequest(request)).assignedCompanyId).toBe(winner.companyId);
  });

  it('never overdraw a balance', async () => {
    const owner = await createUser();
    await addPoints(owner.companyId, 350);
    const reward = await createReward({ costPoints: 100 });

    const responses = await sendConcurrentRequests(10, () => redeemReward(owner, reward));

    expect(countStatuses(responses)).toEqual({ 201: 3, 409: 7 });
    expect((await createClient(owner).get('/company')).body.points).toBe(50);
  });

  it('check five wrong sign-in codes in total', async () => {
    const email = createEmailAddress();
    await createClient().post('/auth/code').send({ email });
    const code = testServer.inbox.getLatestCode(email) === '000000' ? '000001' : '000000';

    const responses = await sendConcurrentRequests(12, () =>
      createClient().post('/auth/verify').send({ email, code }),
    );

    expect(countStatuses(responses)).toEqual({ 400: 5, 429: 7 });
  });

  it('mail five unused sign-in codes in total', async () => {
    const email = createEmailAddress();

    const responses = await sendConcurrentRequests(12, () =>
      createClient().post('/auth/code').send({ email }),
    );

    expect(countStatuses(responses)[429]).toBe(7);
    expect(testServer.inbox.listMails(email)).toHaveLength(5);
  });
});
