import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Company']>} */
export function getCompany() {
  return apiClient.get('/company');
}
