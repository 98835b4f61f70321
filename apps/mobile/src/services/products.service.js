import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */
/** @typedef {import('../api/schema').paths} Paths */

/**
 * @param {Paths['/products/lookup']['get']['parameters']['query']} params
 * @param {import('axios').AxiosRequestConfig} [requestOptions]
 * @returns {Promise<Schemas['LookupResult']>}
 */
export function lookUpProduct(params, requestOptions) {
  return apiClient.get('/products/lookup', { params, ...requestOptions });
}

/**
 * @param {string} materialNumber
 * @returns {Promise<Schemas['Product']>}
 */
export function getProduct(materialNumber) {
  return apiClient.get(`/products/${encodeURIComponent(materialNumber)}`);
}
