import { Catch, HttpException } from '@nestjs/common';
import {
  ApiError,
  NotFoundError,
  PayloadTooLargeError,
  ServiceUnavailableError,
} from '../common/errors.js';

export const MAX_JSON_BODY_MEGABYTES = 1;

// A disk that is full, read-only, failing or not mounted.
const STORAGE_ERROR_PATTERN = /^E(NOSPC|DQUOT|FBIG|ROFS|ACCES|PERM|IO|STALE|NOENT|NOTDIR)$/;

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (STORAGE_ERROR_PATTERN.test(error.code)) {
    return new ServiceUnavailableError('File storage is unavailable');
  }
  const status = error instanceof HttpException ? error.getStatus() : error.statusCode;
  if (status === 404) {
    return new NotFoundError('No route or file exists for this method and path');
  }
  if (status === 413) {
    return new PayloadTooLargeError(`Body exceeds the limit of ${MAX_JSON_BODY_MEGABYTES} MB`);
  }
  if (status >= 400 && status < 500) {
    return new ApiError(status, 'VALIDATION_FAILED', error.message);
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'Internal server error');
}

export function sendError(error, reply) {
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) {
    reply.log.error({ err: error.cause ?? error }, message);
  }
  if (details.retryAfter) {
    reply.header('Retry-After', details.retryAfter);
  }
  if (status === 413) {
    // Fastify would close the connection during the body, which a proxy reports as 502.
    reply.removeHeader('Connection');
  }
  reply
    .status(status)
    .type('application/json')
    .removeHeader('Content-Disposition')
    .send({ code, message, ...details });
}

@Catch()
export class ErrorFilter {
  catch(error, host) {
    sendError(error, host.switchToHttp().getResponse());
  }
}
