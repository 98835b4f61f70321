import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SparePartSearchPage']>} */
export function searchSpareParts({ signal, ...params }) {
  return apiClient.get('/spare-parts', { params, signal });
}

/** @returns {Promise<Schemas['ProductSearchPage']>} */
export function searchProducts({ signal, ...params }) {
  return apiClient.get('/products', { params, signal });
}
