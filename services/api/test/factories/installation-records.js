import { randomUUID } from 'node:crypto';
import { formatISO, parseISO, subDays } from 'date-fns';
import { createClient, testServer } from '../support/test-server.js';
import { createEmailAddress } from './accounts.js';
import { createWarrantyInput } from './warranties.js';

export function getPastDate(dayCount) {
  const currentDate = parseISO(testServer.clock.getCurrentDate());
  return formatISO(subDays(currentDate, dayCount), { representation: 'date' });
}

export function createProjectInput(fields) {
  return {
    id: randomUUID(),
    consumerName: 'Eva Lang',
    consumerEmail: createEmailAddress(),
    address: 'Lindenweg 4, 10115 Berlin',
    note: 'Guest bathroom',
    ...fields,
  };
}

/** Returns the unsent request. */
export function postProject(user, input) {
  return createClient(user).post('/projects').send(input);
}

/** Returns the unsent request. */
export function patchProject(user, { id }, changes) {
  return createClient(user).patch(`/projects/${id}`).send(changes);
}

/** Returns the unsent request. */
export function deleteProject(user, { id }) {
  return createClient(user).delete(`/projects/${id}`);
}

export async function createProject(user, fields) {
  return (await postProject(user, createProjectInput(fields)).expect(201)).body;
}

export async function listProjects(user, query = {}) {
  return (await createClient(user).get('/projects').query(query).expect(200)).body.items;
}

/** Returns the unsent request. All `records` belong to one project. */
export function postProjectWarranties(owner, records, fields) {
  return createClient(owner)
    .post(`/projects/${records[0].projectId}/warranty-extensions`)
    .send({ recordIds: records.map((record) => record.id), ...fields });
}

export async function createRecordInput(project, fields) {
  const { serial, installDate } = await createWarrantyInput(fields);
  return { id: randomUUID(), projectId: project.id, serial, installDate, ...fields };
}

/** Returns the unsent request. */
export function postRecord(user, input) {
  return createClient(user).post('/installation-records').send(input);
}

/** Returns the unsent request. */
export function patchRecord(user, { id }, changes) {
  return createClient(user).patch(`/installation-records/${id}`).send(changes);
}

/** Returns the unsent request. */
export function getRecord(user, { id }) {
  return createClient(user).get(`/installation-records/${id}`);
}

/** Returns the unsent request. */
export function deleteRecord(user, { id }) {
  return createClient(user).delete(`/installation-records/${id}`);
}

export async function addRecord(user, project, fields) {
  return (await postRecord(user, await createRecordInput(project, fields)).expect(201)).body;
}

/** Creates a record in a project of its own, which takes the fields in `project`. */
export async function createInstallationRecord(user, { project, ...fields } = {}) {
  return addRecord(user, await createProject(user, project), fields);
}

export async function fetchRecordPage(user, query = {}) {
  const { body } = await createClient(user).get('/installation-records').query(query).expect(200);
  return body;
}

export async function listRecords(user, query) {
  return (await fetchRecordPage(user, query)).items;
}
