import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['InstallationRecordPage']>} */
export function listRecords({ signal, ...params }) {
  return apiClient.get('/installation-records', { params, signal });
}

/** @returns {Promise<Schemas['InstallationRecord']>} */
export function getRecord(recordId) {
  return apiClient.get(`/installation-records/${recordId}`);
}

/** @returns {Promise<Schemas['InstallationRecord']>} */
export function createRecord(recordId, fields) {
  return apiClient.post('/installation-records', { id: recordId, ...fields });
}

/**
 * Also creates the record, if its first version never arrived.
 * @returns {Promise<Schemas['InstallationRecord']>}
 */
export function replaceRecord(recordId, fields) {
  return apiClient.put(`/installation-records/${recordId}`, fields);
}

export async function deleteRecord(recordId) {
  await apiClient.delete(`/installation-records/${recordId}`);
}
