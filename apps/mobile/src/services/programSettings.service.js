import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProgramSettings']>} */
export function getProgramSettings() {
  return apiClient.get('/program-settings');
}
