import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User']>} */
export function getProfile() {
  return apiClient.get('/me');
}

/**
 * @param {Schemas['ProfileChanges']} changes
 * @returns {Promise<Schemas['User']>}
 */
export function updateProfile(changes) {
  return apiClient.patch('/me', changes);
}

/** @returns {Promise<void>} */
export function deleteAccount({ closeCompany }) {
  return apiClient.delete('/me', { params: { closeCompany } });
}

/** Calls `listener` when any request answers `OWNER_ONLY`. Returns the function that unsubscribes. */
export function subscribeToOwnerOnlyErrors(listener) {
  const interceptorId = apiClient.interceptors.response.use(null, (error) => {
    if (error.code === 'OWNER_ONLY') {
      listener();
    }
    throw error;
  });
  return () => apiClient.interceptors.response.eject(interceptorId);
}
