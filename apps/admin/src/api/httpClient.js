import { create } from 'axios';
import { HttpError } from 'react-admin';
import { getSessionToken } from './sessionToken';

/** Sends requests below `/admin`. Resolves to the response body, and rejects with `HttpError`. */
export const httpClient = create({ baseURL: '/admin' });

function addAuthorization(config) {
  const token = getSessionToken();
  if (token) {
    config.headers.Authorization = `Bearer ${token}`;
  }
  return config;
}

/** react-admin shows `body.errors` at the form fields of the same path. */
function throwHttpError({ response }) {
  if (!response) {
    throw new HttpError('The server cannot be reached. Please try again.', 0, {});
  }
  const {
    code,
    message = `The server answered with status ${response.status}`,
    fieldErrors,
  } = response.data;
  const errors = fieldErrors && { ...fieldErrors, root: { serverError: message } };
  throw new HttpError(message, response.status, { code, errors });
}

httpClient.interceptors.request.use(addAuthorization);
httpClient.interceptors.response.use((response) => response.data, throwHttpError);
