import { create } from 'axios';
import { HttpError } from 'react-admin';
import { beginAttempt, endAttempt } from './attempts';
import { setSessionExpired } from './sessionExpiry';
import { getSessionToken } from './sessionToken';

const MESSAGES_BY_CODE = {
  UNAUTHENTICATED: 'Your session had ended. Please try again after signing in.',
  NOT_FOUND: 'This record no longer exists.',
  IDEMPOTENCY_KEY_REUSED: 'Your earlier version did arrive. Send again only to add this one too.',
};

/**
 * Sends requests below `/admin`, and each JSON write with an idempotency key.
 * Resolves to the response body, and rejects with `HttpError`.
 */
export const httpClient = create({ baseURL: '/admin' });

function prepareRequest(config) {
  config.sessionToken = getSessionToken();
  if (config.sessionToken) {
    config.headers.Authorization = `Bearer ${config.sessionToken}`;
  }
  if (config.method !== 'get' && config.headers.getContentType() !== 'multipart/form-data') {
    config.attempt = beginAttempt(`${config.method} ${config.url}`);
    config.headers['Idempotency-Key'] = config.attempt.idempotencyKey;
  }
  return config;
}

function handleSuccess({ config, data }) {
  if (config.attempt) {
    endAttempt(config.attempt);
  }
  return data;
}

/** react-admin shows `body.errors` at the form fields of the same path. */
function createHttpError({ status, data }) {
  const { code, fieldErrors } = data;
  const message = fieldErrors
    ? [...new Set(Object.values(fieldErrors))].join('; ')
    : (MESSAGES_BY_CODE[code] ?? data.message ?? 'The server is not available. Please try again.');
  const errors = fieldErrors && { ...fieldErrors, root: { serverError: message } };
  return new HttpError(message, status, { code, errors });
}

function handleFailure({ config, response }) {
  if (!response) {
    throw new HttpError('The server cannot be reached. Please try again.', 0, {});
  }
  const { attempt, method, sessionToken } = config;
  if (response.status === 401 && sessionToken === getSessionToken()) {
    setSessionExpired(true);
  }
  // A 401 says nothing about an earlier request of this attempt.
  if (attempt && response.status < 500 && response.status !== 401) {
    endAttempt(attempt);
  }
  const wasDeletedByAttempt = method === 'delete' && response.status === 404 && attempt.isRetry;
  if (!wasDeletedByAttempt) {
    throw createHttpError(response);
  }
}

httpClient.interceptors.request.use(prepareRequest);
httpClient.interceptors.response.use(handleSuccess, handleFailure);
