import { apiClient } from '../api/apiClient';

/** @returns {Promise<import('../api/schema').components['schemas']['Home']>} */
export function getHome() {
  return apiClient.get('/home');
}
