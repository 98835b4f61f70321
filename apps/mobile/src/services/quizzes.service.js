import { apiClient } from '../api/apiClient';
import { createIdempotencyOptions } from '../api/idempotency';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['QuizPage']>} */
export function listQuizzes({ cursor, signal }) {
  return apiClient.get('/quizzes', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['Quiz']>} */
export function getQuiz(quizId) {
  return apiClient.get(`/quizzes/${quizId}`);
}

/** @returns {Promise<Schemas['QuizSolution']>} */
export function getSolution(quizId) {
  return apiClient.get(`/quizzes/${quizId}/solution`);
}

/** @returns {Promise<Schemas['QuizAttemptResult']>} */
export function submitAttempt({ id, revision }, answers, idempotencyKey) {
  return apiClient.post(
    `/quizzes/${id}/attempts`,
    { answers, revision },
    createIdempotencyOptions(idempotencyKey),
  );
}
