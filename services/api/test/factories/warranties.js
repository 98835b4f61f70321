import { createClient, testServer } from '../support/test-server.js';
import { createAdministrator, createEmailAddress, createUser } from './accounts.js';
import { createSerial } from './catalog.js';

export function createSilverOwner(fields) {
  return createUser({ company: { points: 1000 }, ...fields });
}

export async function createWarrantyInput(fields) {
  return {
    consumerName: 'Eva Lang',
    consumerEmail: createEmailAddress(),
    serial: fields?.serial ?? (await createSerial({ productionDate: '2020-01-01' })).serial,
    installDate: testServer.clock.getCurrentDate(),
    ...fields,
  };
}

/** Returns the unsent request. */
export function postWarranty(user, input) {
  return createClient(user).post('/warranty-extensions').send(input);
}

export async function requestGrant(user, fields) {
  return postWarranty(user, await createWarrantyInput(fields));
}

export async function createWarranty(owner, fields) {
  const { body } = await postWarranty(owner, await createWarrantyInput(fields)).expect(201);
  return body;
}

/** Returns the unsent request. */
export function requestResend(user, { id, consumerEmail }) {
  return createClient(user).post(`/warranty-extensions/${id}/resend`).send({ consumerEmail });
}

export async function voidWarranty({ id }, reason = 'Wrong serial number') {
  const client = createClient(await createAdministrator());
  return client.post(`/admin/warranty-extensions/${id}/void`).send({ reason });
}

export async function listWarranties(owner, query = {}) {
  const { body } = await createClient(owner).get('/warranty-extensions').query(query).expect(200);
  return body;
}
