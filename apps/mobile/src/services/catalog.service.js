import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

// Shorter than the default, because these requests fall back to the data on the phone.
const FALLBACK_TIMEOUT_MS = 8000;

/** @returns {Promise<Schemas['SparePartSearchPage']>} */
export function searchSpareParts({ signal, ...params }) {
  return apiClient.get('/spare-parts', { params, signal, timeout: FALLBACK_TIMEOUT_MS });
}

/** @returns {Promise<Schemas['ProductSearchPage']>} */
export function searchProducts({ signal, ...params }) {
  return apiClient.get('/products', { params, signal, timeout: FALLBACK_TIMEOUT_MS });
}

/** @returns {Promise<Schemas['ProductCategoryPage']>} */
export function listCategories({ cursor, signal }) {
  return apiClient.get('/product-categories', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['SparePart']>} */
export function getSparePart(partNumber) {
  return apiClient.get(`/spare-parts/${encodeURIComponent(partNumber)}`, {
    timeout: FALLBACK_TIMEOUT_MS,
  });
}

/** @returns {Promise<Schemas['FittingProductPage']>} */
export function listFittingProducts(partNumber, { cursor, signal }) {
  return apiClient.get(`/spare-parts/${encodeURIComponent(partNumber)}/products`, {
    params: { cursor },
    signal,
  });
}
