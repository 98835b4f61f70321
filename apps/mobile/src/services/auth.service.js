import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['CodeRequest']} body
 * @returns {Promise<Schemas['CodeResult']>}
 */
export function requestCode(body) {
  return apiClient.post('/auth/code', body);
}

/**
 * @param {Schemas['VerificationRequest']} body
 * @returns {Promise<Schemas['VerificationResult']>}
 */
export function verifyCode(body) {
  return apiClient.post('/auth/verify', body);
}

/**
 * @param {Schemas['RegistrationRequest']} body
 * @returns {Promise<Schemas['Session']>}
 */
export function registerUser(body) {
  return apiClient.post('/auth/register', body);
}

/**
 * @param {Schemas['AccountDeletionRequest']} body
 * @returns {Promise<void>}
 */
export function deleteInactiveAccount(body) {
  return apiClient.post('/auth/delete-account', body);
}

/** @returns {Promise<void>} */
export function revokeSession() {
  return apiClient.post('/auth/sign-out');
}
