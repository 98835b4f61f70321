import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CustomerRequestPage']>} */
export function listCustomerRequests({ state, cursor, signal }) {
  return apiClient.get('/customer-requests', { params: { state, cursor }, signal });
}

/** @returns {Promise<Schemas['CustomerRequest']>} */
export function getCustomerRequest(requestId) {
  return apiClient.get(`/customer-requests/${requestId}`);
}

/**
 * @param {'accept' | 'decline'} answer
 * @returns {Promise<Schemas['CustomerRequest']>}
 */
export function answerOffer(requestId, answer) {
  return apiClient.post(`/customer-requests/${requestId}/${answer}`);
}
