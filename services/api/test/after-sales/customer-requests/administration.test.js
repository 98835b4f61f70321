import { describe, expect, it } from 'vitest';
import {
  acceptOffer,
  CONSUMER_CONTACT,
  createCustomerRequest,
  createGoldOwner,
  createOfferedRequest,
  generatePostcode,
  getAdminRequest,
  getOffer,
  listOffers,
  sendAdminRequest,
} from '../../factories/customer-requests.js';
import { countStatuses, useTestServer } from '../../support/test-server.js';

useTestServer();

function updateRequest(request, changes) {
  return sendAdminRequest('patch', `/customer-requests/${request.id}`, changes);
}

function withdrawRequest(request) {
  return sendAdminRequest('post', `/customer-requests/${request.id}/withdraw`);
}

async function listStates(query) {
  const { body } = await sendAdminRequest(
    'get',
    `/customer-requests?${new URLSearchParams(query)}`,
  );
  return body.items.map((request) => request.state);
}

describe('the list', () => {
  async function createRequestPerState(description) {
    await createCustomerRequest({ description });
    await createOfferedRequest({ description });
    const { request, owner } = await createOfferedRequest({ description });
    await acceptOffer(owner, request);
  }

  it('starts with open requests, even if they are older', async () => {
    await createRequestPerState('Bidet');

    expect(await listStates({ q: 'bidet' })).toEqual(['open', 'offered', 'accepted']);
  });

  it('filters by state', async () => {
    await createRequestPerState('Urinal');

    expect(await listStates({ q: 'urinal', state: 'open' })).toEqual(['open']);
  });

  it('sorts by creation time', async () => {
    await createRequestPerState('Bathtub');

    expect(await listStates({ q: 'bathtub', sort: 'createdAt' })).toEqual([
      'accepted',
      'offered',
      'open',
    ]);
  });
});

describe('editing', () => {
  it('offers an open request in its corrected area', async () => {
    const postcode = generatePostcode();
    const owner = await createGoldOwner(postcode);
    const request = await createCustomerRequest();

    await updateRequest(request, { postcode });

    expect(await listOffers(owner)).toMatchObject([{ id: request.id, postcode }]);
  });

  it('validates the stored postcode against a new country', async () => {
    const { body } = await updateRequest(await createCustomerRequest(), { country: 'AT' });

    expect(body.fieldErrors).toEqual({ postcode: 'Invalid postcode for country AT' });
  });

  it('refuses a new postcode after an offer', async () => {
    const { request } = await createOfferedRequest();

    const { body } = await updateRequest(request, { ...request, postcode: '01067' });

    expect(Object.keys(body.fieldErrors)).toEqual(['postcode']);
  });

  it('redacts a changed description', async () => {
    const { request, owner } = await createOfferedRequest();

    await updateRequest(request, { description: 'Ask Eva Lindqvist' });

    expect((await getOffer(owner, request)).body.description).toBe('Ask […]');
  });

  it('refuses a new description after acceptance', async () => {
    const { request, owner } = await createOfferedRequest();
    await acceptOffer(owner, request);

    const { body } = await updateRequest(request, { description: 'A whole bathroom' });

    expect(Object.keys(body.fieldErrors)).toEqual(['description']);
  });

  it('passes a corrected phone number to the accepting company', async () => {
    const { request, owner } = await createOfferedRequest();
    await acceptOffer(owner, request);

    await updateRequest(request, { consumerContact: { phone: '030 23125888' } });

    expect((await getOffer(owner, request)).body.consumerContact).toEqual({
      ...CONSUMER_CONTACT,
      phone: '+493023125888',
    });
  });
});

describe('withdrawing', () => {
  it('ends every offer', async () => {
    const { request, owner } = await createOfferedRequest();

    const { body } = await withdrawRequest(request);

    expect(body).toMatchObject({ state: 'withdrawn', offers: [{ state: 'withdrawn' }] });
    expect((await acceptOffer(owner, request)).body.code).toBe('OFFER_EXPIRED');
  });

  it('is refused after acceptance', async () => {
    const { request, owner } = await createOfferedRequest();
    await acceptOffer(owner, request);

    expect((await withdrawRequest(request)).body.code).toBe('REQUEST_ALREADY_ASSIGNED');
  });

  it('excludes a concurrent accept', async () => {
    const { request, owner } = await createOfferedRequest();

    const responses = await Promise.all([withdrawRequest(request), acceptOffer(owner, request)]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
    expect((await getAdminRequest(request)).state).toBe(responses.find(({ ok }) => ok).body.state);
  });
});
