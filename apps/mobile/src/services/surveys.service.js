import { apiClient } from '../api/apiClient';
import { createIdempotencyOptions } from '../api/idempotency';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SurveyPage']>} */
export function listSurveys({ cursor, signal }) {
  return apiClient.get('/surveys', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['Survey']>} */
export function getSurvey(surveyId) {
  return apiClient.get(`/surveys/${surveyId}`);
}

/** @returns {Promise<Schemas['SurveyAttemptResult']>} */
export function submitAttempt({ id, revision }, answers, idempotencyKey) {
  return apiClient.post(
    `/surveys/${id}/attempts`,
    { answers, revision },
    createIdempotencyOptions(idempotencyKey),
  );
}
