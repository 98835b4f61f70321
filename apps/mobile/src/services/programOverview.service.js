import { apiClient } from '../api/apiClient';

/** @returns {Promise<import('../api/schema').components['schemas']['ProgramOverview']>} */
export function getProgramOverview() {
  return apiClient.get('/program');
}
