import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CertificationPage']>} */
export function listCertifications({ cursor, signal }) {
  return apiClient.get('/certifications', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['ProductLineCertification']>} */
export function getCertification(productLineId) {
  return apiClient.get(`/product-lines/${productLineId}/certification`);
}

/** @returns {Promise<Schemas['Certification']>} */
export function submitApplication(productLine) {
  return apiClient.post('/certifications', { productLine });
}
