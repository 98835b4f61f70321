import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { addRecord, createPage, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';
import { getCompany } from './company';

export function createAcceptedFields(contactFields) {
  return {
    state: 'accepted',
    acceptedAt: new Date().toISOString(),
    assignedCompanyId: getCompany().id,
    consumerContact: {
      name: 'Eva Lindqvist',
      email: 'eva@home.example',
      phone: '+493023125777',
      street: 'Kastanienallee 77',
      ...contactFields,
    },
    formattedPhone: '+49 30 23125777',
  };
}

export function addCustomerRequest(fields) {
  const currentTime = new Date();
  return addRecord('customerRequests', {
    id: randomUUID(),
    country: 'DE',
    postcode: '10435',
    description: 'The shower mixer drips.',
    state: 'offered',
    createdAt: currentTime.toISOString(),
    offeredAt: currentTime.toISOString(),
    expiresAt: addHours(currentTime, 72).toISOString(),
    acceptedAt: null,
    assignedCompanyId: null,
    consumerContact: null,
    formattedPhone: null,
    ...fields,
  });
}

function getRequest(requestId) {
  const request = getCollection('customerRequests').find(({ id }) => id === requestId);
  if (!request) {
    throw new FakeApiError(404, { code: 'NOT_FOUND' });
  }
  return request;
}

function answerOffer(requestId, changes) {
  const request = getRequest(requestId);
  if (!['offered', changes.state].includes(request.state)) {
    const code = request.state === 'taken' ? 'REQUEST_ALREADY_ASSIGNED' : 'OFFER_EXPIRED';
    throw new FakeApiError(409, { code });
  }
  return Object.assign(request, changes);
}

export const handlers = {
  'GET /customer-requests': ({ query }) =>
    createPage(
      getCollection('customerRequests').filter(({ state }) => state === query.state),
      query,
    ),
  'GET /customer-requests/{id}': ({ params }) => getRequest(params.id),
  'POST /customer-requests/{id}/accept': ({ params }) =>
    answerOffer(params.id, createAcceptedFields()),
  'POST /customer-requests/{id}/decline': ({ params }) =>
    answerOffer(params.id, { state: 'declined' }),
};
