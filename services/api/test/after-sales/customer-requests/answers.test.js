import { addHours, subMilliseconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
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
} from '../../factories/customer-requests.js';
import { addPoints } from '../../factories/points-ledger.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

describe('accepting', () => {
  it('returns the contact details', async () => {
    const { request, owner } = await createOfferedRequest();

    const response = await acceptOffer(owner, request).expect(200);

    expect(response.body).toMatchObject({
      state: 'accepted',
      consumerContact: CONSUMER_CONTACT,
      formattedPhone: '+49 30 23125777',
    });
  });

  it('assigns the request to one of 10 concurrent companies', async () => {
    const { request, owners } = await createOfferedRequest({ companyCount: 10 });

    const responses = await sendConcurrentRequests(10, (index) =>
      acceptOffer(owners[index], request),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toEqual(
      Array(9).fill({ code: 'REQUEST_ALREADY_ASSIGNED', message: 'Already taken' }),
    );
    expect(await getAdminRequest(request)).toMatchObject({
      state: 'accepted',
      assignedCompanyId: owners[responses.findIndex(({ ok }) => ok)].companyId,
    });
  });

  it('succeeds again for the assigned company, also after 72 hours', async () => {
    const { request, owner } = await createOfferedRequest();
    const firstResponse = await acceptOffer(owner, request);
    testServer.clock.advanceTime({ hours: 73 });

    expect((await acceptOffer(owner, request).expect(200)).body).toEqual(firstResponse.body);
  });

  it('is refused after a relocation out of the area', async () => {
    const { request, owner } = await createOfferedRequest();
    await createClient(owner).patch('/company').send({ postcode: '01067' }).expect(200);

    expect((await acceptOffer(owner, request).expect(409)).body.code).toBe('OUTSIDE_REQUEST_AREA');
  });

  it('is refused once the status has restarted below Gold on 1 January', async () => {
    testServer.clock.setTime('2027-12-31T23:59:00+01:00');
    const { request, owner } = await createOfferedRequest();
    await addPoints(owner.companyId, -1);
    expect(await listOffers(owner)).toHaveLength(1);

    testServer.clock.advanceTime({ minutes: 1 });

    expect((await acceptOffer(owner, request).expect(409)).body.code).toBe('INSUFFICIENT_STATUS');
    expect(await listOffers(owner)).toEqual([]);
  });

  it('excludes a concurrent decline by the same company', async () => {
    const { request, owner } = await createOfferedRequest();

    const responses = await Promise.all([
      acceptOffer(owner, request),
      declineOffer(owner, request),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
    expect((await getAdminRequest(request)).state).toBe(responses.find(({ ok }) => ok).body.state);
  });
});

describe('expiry without any job', () => {
  it('allows an accept in the last millisecond of 72 hours', async () => {
    testServer.clock.setTime('2027-03-27T12:00:00Z');
    const { request, owner } = await createOfferedRequest();
    testServer.clock.setTime(subMilliseconds(addHours(request.createdAt, 72), 1));

    expect((await acceptOffer(owner, request)).status).toBe(200);
  });

  it('ends the offer and the request at exactly 72 hours', async () => {
    testServer.clock.setTime('2027-10-30T12:00:00Z');
    const { request, owner } = await createOfferedRequest();
    testServer.clock.advanceTime({ hours: 72 });

    expect((await acceptOffer(owner, request).expect(409)).body.code).toBe('OFFER_EXPIRED');
    expect(await listOffers(owner)).toEqual([]);
    expect((await getAdminRequest(request)).state).toBe('expired');
  });

  it('marks a request as expired if only some offers were declined', async () => {
    const { request, owner } = await createOfferedRequest({ companyCount: 2 });
    await declineOffer(owner, request);
    testServer.clock.advanceTime({ hours: 72 });

    expect((await getAdminRequest(request)).state).toBe('expired');
  });
});

describe('declining', () => {
  it('ends only the offer of that company', async () => {
    const { request, owners } = await createOfferedRequest({ companyCount: 2 });

    await declineOffer(owners[0], request).expect(200);

    expect((await getAdminRequest(request)).state).toBe('offered');
    expect((await acceptOffer(owners[0], request)).body.code).toBe('OFFER_EXPIRED');
    expect((await acceptOffer(owners[1], request)).status).toBe(200);
  });

  it('marks the request as declined once every company has declined', async () => {
    const { request, owners } = await createOfferedRequest({ companyCount: 3 });

    await sendConcurrentRequests(3, (index) => declineOffer(owners[index], request));

    expect((await getAdminRequest(request)).state).toBe('declined');
  });

  it('can be repeated', async () => {
    const { request, owner } = await createOfferedRequest();
    await declineOffer(owner, request);

    expect((await declineOffer(owner, request)).body.state).toBe('declined');
  });
});

describe('the list', () => {
  async function createMixedOffers() {
    const { request: acceptedRequest, owner } = await createOfferedRequest();
    const offeredRequest = await createCustomerRequest({ postcode: acceptedRequest.postcode });
    await acceptOffer(owner, acceptedRequest);
    return { owner, ids: { accepted: acceptedRequest.id, offered: offeredRequest.id } };
  }

  it('pages through open offers and then accepted requests', async () => {
    const { owner, ids } = await createMixedOffers();

    const { body } = await createClient(owner).get('/customer-requests').query({ limit: 1 });

    expect(body.items).toMatchObject([{ id: ids.offered }]);
    expect(await listOffers(owner, { cursor: body.nextCursor })).toMatchObject([
      { id: ids.accepted },
    ]);
  });

  it.each(['offered', 'accepted'])('filters by state %s', async (state) => {
    const { owner, ids } = await createMixedOffers();

    expect(await listOffers(owner, { state })).toMatchObject([{ id: ids[state], state }]);
  });

  it('keeps an accepted request after the company has lost Gold', async () => {
    const { request, owner } = await createOfferedRequest();
    await acceptOffer(owner, request);
    await addPoints(owner.companyId, -1);
    testServer.clock.advanceTime({ days: 366 });

    expect(await listOffers(owner)).toMatchObject([{ consumerContact: CONSUMER_CONTACT }]);
  });
});

it.each([
  ['reads', getOffer],
  ['accepts', acceptOffer],
  ['declines', declineOffer],
])('returns 404 when a company without an offer %s a request', async (action, sendRequest) => {
  const { request } = await createOfferedRequest();

  expect((await sendRequest(await createGoldOwner(), request)).status).toBe(404);
});
