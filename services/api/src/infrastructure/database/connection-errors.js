import pg from 'pg';
import { ServiceUnavailableError } from '../common/errors.js';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

export class DatabaseUnavailableError extends ServiceUnavailableError {
  constructor(cause) {
    super('Database is unavailable');
    this.cause = cause;
  }
}

function isConnectionError(error) {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(error.code);
  }
  // pg reports socket failures and pool timeouts as plain errors, and misuse as TypeError.
  return !(error instanceof TypeError);
}

/** Whether `error` comes from a query that PostgreSQL never answered. */
export function isUnansweredQueryError(error) {
  return error instanceof DatabaseUnavailableError && !(error.cause instanceof pg.DatabaseError);
}

/** Returns a 503 error for a driver error that a retry can resolve, and any other one unchanged. */
export function translateConnectionError(error) {
  return isConnectionError(error) ? new DatabaseUnavailableError(error) : error;
}
