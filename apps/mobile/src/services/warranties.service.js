import { apiClient } from '../api/apiClient';
import { createIdempotencyOptions } from '../api/idempotency';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WarrantyExtensionPage']>} */
export function listWarranties({ cursor, signal }) {
  return apiClient.get('/warranty-extensions', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['WarrantyExtension']>} */
export function getWarranty(warrantyId) {
  return apiClient.get(`/warranty-extensions/${warrantyId}`);
}

/** @returns {Promise<Schemas['WarrantySerialLookup']>} */
export function lookUpSerial(serial, signal) {
  return apiClient.get('/warranty-extensions/serial-lookup', { params: { serial }, signal });
}

/** @returns {Promise<Schemas['WarrantyExtension']>} */
export function grantWarranty(input, idempotencyKey) {
  return apiClient.post('/warranty-extensions', input, createIdempotencyOptions(idempotencyKey));
}

/** @returns {Promise<Schemas['ProjectWarrantyExtensions']>} */
export function grantProjectWarranties(projectId, input, idempotencyKey) {
  return apiClient.post(
    `/projects/${projectId}/warranty-extensions`,
    input,
    createIdempotencyOptions(idempotencyKey),
  );
}

/** @returns {Promise<Schemas['WarrantyExtension']>} */
export function resendConfirmation(warrantyId, input, idempotencyKey) {
  return apiClient.post(
    `/warranty-extensions/${warrantyId}/resend`,
    input,
    createIdempotencyOptions(idempotencyKey),
  );
}
