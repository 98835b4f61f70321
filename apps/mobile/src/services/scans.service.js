import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {{id: string, code: string, gtin?: string, serial?: string, at: string, materialNumber?: string}[]} items
 * @returns {Promise<Schemas['ScanBatchResult']>}
 */
export function recordScans(items) {
  return apiClient.post('/scans', { items });
}

/**
 * @param {number} limit
 * @returns {Promise<Schemas['ScanPage']>}
 */
export function listScans(limit) {
  return apiClient.get('/scans', { params: { limit } });
}

/** @returns {Promise<void>} */
export function deleteScan(scanId) {
  return apiClient.delete(`/scans/${scanId}`);
}
