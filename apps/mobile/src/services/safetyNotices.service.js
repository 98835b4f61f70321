import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AffectedSerialPage']>} */
export function listAffectedSerials(noticeId, { cursor, signal }) {
  return apiClient.get(`/safety-notices/${noticeId}/affected-serials`, {
    params: { cursor },
    signal,
  });
}
