import { createClient } from '../support/test-server.js';
import { createAdministrator, createSession, createUser } from './accounts.js';

export const CONSUMER_CONTACT = {
  name: 'Eva Lindqvist',
  email: 'eva.lindqvist@home.example',
  phone: '+493023125777',
  street: 'Kastanienallee 77',
};

let nextArea = 10;

/** Returns a German postcode in an area that no other test of the file uses. */
export function generatePostcode() {
  nextArea += 1;
  return `${nextArea}115`;
}

export function createGoldOwner(postcode = generatePostcode(), companyFields) {
  return createUser({ company: { points: 3000, postcode, ...companyFields } });
}

/** Signs in anew on each call, so that it also works after a test has moved the clock. */
export async function sendAdminRequest(method, path, body) {
  const client = createClient(await createAdministrator());
  return client[method](`/admin${path}`).send(body);
}

export function sendCompanyAction({ companyId }, action, body) {
  return sendAdminRequest('post', `/companies/${companyId}/${action}`, body);
}

export function createRequestInput(fields) {
  return {
    country: 'DE',
    postcode: fields?.postcode ?? generatePostcode(),
    description: 'The shower mixer drips.',
    consumerContact: CONSUMER_CONTACT,
    ...fields,
  };
}

export async function createCustomerRequest(fields) {
  return (await sendAdminRequest('post', '/customer-requests', createRequestInput(fields))).body;
}

/** Returns a request in an area of its own, and the owners of the companies that it is offered to. */
export async function createOfferedRequest({ companyCount = 1, ...fields } = {}) {
  const postcode = generatePostcode();
  const owners = await Promise.all(
    Array.from({ length: companyCount }, () => createGoldOwner(postcode)),
  );
  const request = await createCustomerRequest({ postcode, ...fields });
  return { request, owners, owner: owners[0] };
}

export async function getAdminRequest(request) {
  return (await sendAdminRequest('get', `/customer-requests/${request.id}`)).body;
}

export function acceptOffer(owner, request) {
  return createClient(owner).post(`/customer-requests/${request.id}/accept`);
}

export function declineOffer(owner, request) {
  return createClient(owner).post(`/customer-requests/${request.id}/decline`);
}

export function getOffer(owner, request) {
  return createClient(owner).get(`/customer-requests/${request.id}`);
}

export async function listOffers(owner, query = {}) {
  const client = createClient(await createSession(owner));
  return (await client.get('/customer-requests').query(query).expect(200)).body.items;
}
