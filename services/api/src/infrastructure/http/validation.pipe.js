import { z } from 'zod';
import { ValidationError } from '../common/errors.js';
import { findUnstorableText } from '../common/unstorable-text.js';
import { describeIssue } from './validation-messages.js';

const MAX_FIELD_ERROR_COUNT = 50;

z.config({ customError: describeIssue });

function createValidationError(issues, { data: parameterName, type: parameterType }) {
  const fieldErrors = new Map();
  for (const { path = [], message } of issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
    const field = (parameterName ? [parameterName, ...path] : path).join('.') || parameterType;
    fieldErrors.set(field, fieldErrors.get(field) ?? message);
  }
  return new ValidationError(Object.fromEntries(fieldErrors));
}

/** Validates a parameter against its zod schema, and reports each error under its field path. */
export class ValidationPipe {
  transform(value, metadata) {
    if (!metadata.schema) {
      return value;
    }
    const result = metadata.schema.safeParse(value);
    if (!result.success) {
      throw createValidationError(result.error.issues, metadata);
    }
    const path = findUnstorableText(result.data);
    if (path) {
      throw createValidationError(
        [{ path, message: 'Must not contain NUL characters or unpaired surrogates' }],
        metadata,
      );
    }
    return result.data;
  }
}

/** Validates `fields` as a request body, such as a stored record with a request's changes. */
export function parseBody(schema, fields) {
  return new ValidationPipe().transform(fields, { type: 'body', schema });
}
