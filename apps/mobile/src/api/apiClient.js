import { create, isCancel } from 'axios';
import { expireSession, useSessionStore } from '../auth/sessionStore';
import { getApiUrl } from '../config/apiUrl';
import { convertAxiosError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves to the response body, and rejects with an `ApiError`. */
export const apiClient = create({
  // Expo's fetch rejects the `{uri}` parts of a multipart upload.
  adapter: 'xhr',
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

function prepareRequest(config) {
  config.baseURL = getApiUrl();
  config.sessionToken = useSessionStore.getState().token;
  if (config.sessionToken) {
    config.headers.Authorization = `Bearer ${config.sessionToken}`;
  }
  return config;
}

function handleFailure(axiosError) {
  if (isCancel(axiosError)) {
    throw axiosError;
  }
  const error = convertAxiosError(axiosError);
  if (error.status === 401) {
    expireSession(axiosError.config.sessionToken, error.details.reason);
  }
  throw error;
}

// Synchronous, so that a request carries the token of the account that was signed in at the call.
apiClient.interceptors.request.use(prepareRequest, null, { synchronous: true });
apiClient.interceptors.response.use((response) => response.data, handleFailure);
