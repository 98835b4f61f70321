import { apiClient } from '../api/apiClient';
import { createIdempotencyOptions } from '../api/idempotency';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProjectPage']>} */
export function listProjects({ signal, ...params }) {
  return apiClient.get('/projects', { params, signal });
}

/** @returns {Promise<Schemas['Project']>} */
export function getProject(projectId, signal) {
  return apiClient.get(`/projects/${projectId}`, { signal });
}

/** @returns {Promise<Schemas['Project']>} */
export function createProject(input) {
  return apiClient.post('/projects', input);
}

/** @returns {Promise<Schemas['Project']>} */
export function updateProject(projectId, changes, idempotencyKey) {
  return apiClient.patch(
    `/projects/${projectId}`,
    changes,
    createIdempotencyOptions(idempotencyKey),
  );
}

export async function deleteProject(projectId) {
  await apiClient.delete(`/projects/${projectId}`);
}

/** @returns {Promise<Schemas['InstallationRecord']>} */
export function getRecord(recordId) {
  return apiClient.get(`/installation-records/${recordId}`);
}

/** @returns {Promise<Schemas['InstallationRecord']>} */
export function createRecord(input) {
  return apiClient.post('/installation-records', input);
}

/** @returns {Promise<Schemas['InstallationRecord']>} */
export function updateRecord(recordId, changes, idempotencyKey) {
  return apiClient.patch(
    `/installation-records/${recordId}`,
    changes,
    createIdempotencyOptions(idempotencyKey),
  );
}

export async function deleteRecord(recordId) {
  await apiClient.delete(`/installation-records/${recordId}`);
}
