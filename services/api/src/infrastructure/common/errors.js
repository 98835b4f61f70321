/** An error that is sent to the client as `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export class BadRequestError extends ApiError {
  constructor(code, message, details) {
    super(400, code, message, details);
  }
}

export class ValidationError extends BadRequestError {
  /** @param {Record<string, string>} fieldErrors Messages by field path, such as `company.vatId`. */
  constructor(fieldErrors) {
    const messages = Object.entries(fieldErrors).map(([field, message]) => `${field}: ${message}`);
    super('VALIDATION_FAILED', messages.join('; '), { fieldErrors });
  }
}

export class UnauthenticatedError extends ApiError {
  constructor(message = 'Bearer token is missing, invalid or expired', details) {
    super(401, 'UNAUTHENTICATED', message, details);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code, message) {
    super(403, code, message);
  }
}

export class OwnerOnlyError extends ForbiddenError {
  constructor() {
    super('OWNER_ONLY', 'Owner only');
  }
}

export class NotFoundError extends ApiError {
  constructor(message, code = 'NOT_FOUND') {
    super(404, code, message);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(message) {
    super(413, 'PAYLOAD_TOO_LARGE', message);
  }
}

export class RateLimitError extends ApiError {
  constructor(message, retryAfterSeconds) {
    super(429, 'RATE_LIMITED', message, { retryAfter: retryAfterSeconds });
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(message) {
    super(503, 'SERVICE_UNAVAILABLE', message);
  }
}

/** Returns `record`, or throws a 404 that names `description`, such as `bookingId 42`. */
export function requireFound(record, description) {
  if (!record) {
    throw new NotFoundError(`No record found for ${description}`);
  }
  return record;
}
