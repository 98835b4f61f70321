import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PointsLedgerService } from '../../../src/loyalty/points/points-ledger.service.js';
import { createUser } from '../../factories/accounts.js';
import {
  acceptOffer,
  createCustomerRequest,
  createGoldOwner,
  createOfferedRequest,
  declineOffer,
  generatePostcode,
  getAdminRequest,
  listOffers,
  sendAdminRequest,
} from '../../factories/customer-requests.js';
import { listNotifications } from '../../factories/notifications.js';
import { addPoints } from '../../factories/points-ledger.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

function createSilverOwner(postcode, points = 2000) {
  return createUser({ company: { points, postcode } });
}

async function promoteNewCompany({ postcode }) {
  const owner = await createSilverOwner(postcode);
  await addPoints(owner.companyId, 1000);
  return owner;
}

describe('a new request', () => {
  it('is offered to the Gold companies with its country and first two postcode characters', async () => {
    const berlinOwner = await createGoldOwner('10405');
    await createSilverOwner('10115');
    await createGoldOwner('01067');
    await createGoldOwner('1010', { country: 'AT' });
    await createGoldOwner('1000', { country: 'BE' });

    const request = await createCustomerRequest({ postcode: 'D-10115' });

    expect(request).toMatchObject({
      state: 'offered',
      offers: [{ companyId: berlinOwner.companyId }],
    });
  });

  it('notifies and mails each owner in their language, and no employee', async () => {
    const postcode = generatePostcode();
    const { companyId, ...owner } = await createGoldOwner(postcode);
    const germanOwner = await createUser({ companyId, language: 'de' });
    const employee = await createUser({ companyId, role: 'employee' });

    const request = await createCustomerRequest({ postcode });
    await runQueuedJobs();

    const subjects = [owner, germanOwner, employee].map(({ email }) =>
      testServer.inbox.listMails(email).map((mail) => mail.subject),
    );
    expect(subjects).toEqual([
      [`New customer request in ${postcode}`],
      [`Neue Kundenanfrage in ${postcode}`],
      [],
    ]);
    expect(await listNotifications(owner)).toMatchObject([
      { type: 'customerRequestOffered', subjectId: request.id, params: { postcode } },
    ]);
    expect(await listNotifications(employee)).toEqual([]);
  });

  it('stays open without an eligible company', async () => {
    expect(await createCustomerRequest()).toMatchObject({ state: 'open', offers: [] });
  });

  it('waits for an uncommitted promotion, and is then offered to that company', async () => {
    const { application, database } = testServer;
    const postcode = generatePostcode();
    const { companyId } = await createSilverOwner(postcode);
    let pendingRequest;

    await database.runInTransaction(async (transaction) => {
      const entry = { companyId, delta: 1000, source: 'adjustment' };
      await application.get(PointsLedgerService).addPointsEntry(transaction, entry);
      pendingRequest = createCustomerRequest({ postcode });
      await vi.waitUntil(
        () =>
          database.queryRow(
            `SELECT FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event = 'advisory'`,
          ),
        { timeout: 10_000 },
      );
    });

    expect((await pendingRequest).offers).toMatchObject([{ companyId }]);
  });

  it('reaches every company when requests and promotions are concurrent', async () => {
    const postcode = generatePostcode();
    const owners = await Promise.all([1, 2, 3, 4].map(() => createSilverOwner(postcode)));

    await Promise.all(
      owners.flatMap(({ companyId }) => [
        createCustomerRequest({ postcode }),
        sendAdminRequest('post', `/companies/${companyId}/points-adjustments`, {
          delta: 1000,
          reason: 'Bonus',
        }),
      ]),
    );

    const offerLists = await Promise.all(owners.map((owner) => listOffers(owner)));
    expect(offerLists.map((offers) => offers.length)).toEqual([4, 4, 4, 4]);
  });
});

describe('a late offer', () => {
  it('is made until just before 30 days, and has its own 72 hours', async () => {
    testServer.clock.setTime('2027-05-01T12:00:00Z');
    const request = await createCustomerRequest();
    testServer.clock.setTime('2027-05-31T11:59:59Z');

    expect(await listOffers(await promoteNewCompany(request))).toMatchObject([
      { id: request.id, expiresAt: '2027-06-03T11:59:59.000Z' },
    ]);
  });

  it('is not made after 30 days, when the request has expired', async () => {
    const request = await createCustomerRequest();
    testServer.clock.advanceTime({ days: 30 });

    await promoteNewCompany(request);

    expect(await getAdminRequest(request)).toMatchObject({ state: 'expired', offers: [] });
  });

  it('reaches every company that a threshold change promotes', async () => {
    const request = await createCustomerRequest();
    await createSilverOwner(request.postcode, 2900);
    await createSilverOwner(request.postcode, 2950);
    function setGoldThreshold(goldMinPoints) {
      return sendAdminRequest('put', '/status-thresholds', {
        silverMinPoints: 1000,
        goldMinPoints,
      });
    }
    onTestFinished(() => setGoldThreshold(3000));

    await setGoldThreshold(2900);
    await runQueuedJobs();

    expect(await getAdminRequest(request)).toMatchObject({ state: 'offered', offerCount: 2 });
  });

  it('keeps the request offered after the first offer has expired', async () => {
    const { request } = await createOfferedRequest();
    testServer.clock.advanceTime({ hours: 48 });
    await promoteNewCompany(request);
    testServer.clock.advanceTime({ hours: 48 });

    expect(await getAdminRequest(request)).toMatchObject({
      state: 'offered',
      offers: [{ state: 'expired' }, { state: 'offered' }],
    });
  });

  it('is not made twice to a company that becomes eligible again', async () => {
    const { request, owner } = await createOfferedRequest();

    await createClient(owner).patch('/company').send({ postcode: generatePostcode() });
    await createClient(owner).patch('/company').send({ postcode: request.postcode });
    await sendAdminRequest('post', `/companies/${owner.companyId}/verify`);

    expect((await getAdminRequest(request)).offers).toEqual(request.offers);
  });

  it.each([
    ['accepted', acceptOffer],
    ['declined', declineOffer],
    ['expired', () => testServer.clock.advanceTime({ hours: 72 })],
    ['withdrawn', (owner, { id }) => sendAdminRequest('post', `/customer-requests/${id}/withdraw`)],
  ])('is not made for a request in state %s', async (state, endRequest) => {
    const { request, owner } = await createOfferedRequest();
    await endRequest(owner, request);

    await promoteNewCompany(request);

    expect(await getAdminRequest(request)).toMatchObject({ state, offerCount: 1 });
  });
});

describe('closing a company', () => {
  it('reopens a request that was offered to no other company', async () => {
    const { request, owner } = await createOfferedRequest();

    await createClient(owner).delete('/company');

    expect(await getAdminRequest(request)).toMatchObject({ state: 'open', offers: [] });
  });

  it('keeps a request that it has accepted', async () => {
    const { request, owner } = await createOfferedRequest();
    await acceptOffer(owner, request);

    await createClient(owner).delete('/company');

    expect((await getAdminRequest(request)).offers).toMatchObject([
      { state: 'accepted', isCompanyClosed: true },
    ]);
  });

  it('excludes it from new requests', async () => {
    const postcode = generatePostcode();
    await createClient(await createGoldOwner(postcode)).delete('/company');

    expect((await createCustomerRequest({ postcode })).state).toBe('open');
  });
});
