import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

// Allows for a few megabytes on a weak signal.
const SNAPSHOT_TIMEOUT_MS = 10 * 60_000;

/** @returns {Promise<Schemas['ProductSeriesPage']>} */
export function listSeries({ signal, ...params }) {
  return apiClient.get('/product-series', { params, signal });
}

/** @returns {Promise<Schemas['ProductCategoryPage']>} */
export function listCategories({ cursor, signal }) {
  return apiClient.get('/product-categories', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['SparePart']>} */
export function getSparePart(partNumber) {
  return apiClient.get(`/spare-parts/${encodeURIComponent(partNumber)}`);
}

/** @returns {Promise<Schemas['FittingProductPage']>} */
export function listFittingProducts(partNumber, { cursor, signal }) {
  return apiClient.get(`/spare-parts/${encodeURIComponent(partNumber)}/products`, {
    params: { cursor },
    signal,
  });
}

/** axios also passes error responses through this, whose `code` and `reason` must stay readable. */
function transformSnapshotResponse(text, headers, status) {
  if (status < 400) {
    return { isModified: status !== 304, etag: headers.get('etag') ?? null, text };
  }
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/**
 * `text` is the JSON of `Schemas['CatalogSnapshot']`, unless the server still has `storedEtag`.
 * @returns {Promise<{isModified: boolean, etag: string | null, text: string}>}
 */
export function getSnapshotText(storedEtag, signal) {
  return apiClient.get('/catalog-snapshot', {
    headers: { 'If-None-Match': storedEtag },
    responseType: 'text',
    transformResponse: transformSnapshotResponse,
    validateStatus: (status) => status === 200 || status === 304,
    timeout: SNAPSHOT_TIMEOUT_MS,
    signal,
  });
}
