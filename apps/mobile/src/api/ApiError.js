const PROXY_ERROR_CODES = { 413: 'PAYLOAD_TOO_LARGE' };

/** A failed request. `code` is the server's, or `TIMEOUT` or `NETWORK_ERROR` without a response. */
export class ApiError extends Error {
  constructor({ status = null, code, message, ...details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    /** The other fields of the response, such as `fieldErrors`, `retryAfter` and `retryAt`. */
    this.details = details;
  }

  get isUnreachable() {
    return this.status === null;
  }

  get isUnavailable() {
    return this.status === 403 || this.status === 404;
  }

  /** The server answers too many concurrent requests with a `retryAfter` of one second. */
  get isRetryable() {
    return this.isUnreachable || this.status >= 500 || this.details.retryAfter === 1;
  }
}

export function convertAxiosError({ response, code, message }) {
  if (!response?.status) {
    return new ApiError({ code: code === 'ETIMEDOUT' ? 'TIMEOUT' : 'NETWORK_ERROR', message });
  }
  // A proxy in front of the API answers with its own error page.
  const proxyCode = PROXY_ERROR_CODES[response.status] ?? 'SERVICE_UNAVAILABLE';
  const body = response.data?.code ? response.data : { code: proxyCode, message };
  return new ApiError({ ...body, status: response.status });
}
