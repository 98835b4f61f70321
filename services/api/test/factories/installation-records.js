import { randomUUID } from 'node:crypto';
import { formatISO, parseISO, subDays } from 'date-fns';
import { createClient, testServer } from '../support/test-server.js';
import { createWarrantyInput } from './warranties.js';

export function getPastDate(dayCount) {
  const currentDate = parseISO(testServer.clock.getCurrentDate());
  return formatISO(subDays(currentDate, dayCount), { representation: 'date' });
}

export function createRecordInput(fields) {
  return createWarrantyInput({ id: randomUUID(), note: 'Guest bathroom', ...fields });
}

/** Returns the unsent request. */
export function postRecord(user, input) {
  return createClient(user).post('/installation-records').send(input);
}

/** Returns the unsent request. */
export function putRecord(user, input) {
  return createClient(user).put(`/installation-records/${input.id}`).send(input);
}

/** Returns the unsent request. */
export function getRecord(user, { id }) {
  return createClient(user).get(`/installation-records/${id}`);
}

/** Returns the unsent request. */
export function deleteRecord(user, { id }) {
  return createClient(user).delete(`/installation-records/${id}`);
}

export async function createInstallationRecord(user, fields) {
  const { body } = await postRecord(user, await createRecordInput(fields)).expect(201);
  return body;
}

export async function fetchRecordPage(user, query = {}) {
  const { body } = await createClient(user).get('/installation-records').query(query).expect(200);
  return body;
}

export async function listRecords(user, query) {
  return (await fetchRecordPage(user, query)).items;
}
