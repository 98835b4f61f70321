import pg from 'pg';
import { ServiceUnavailableError } from '../common/errors.js';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

function isConnectionError(error) {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(error.code);
  }
  // pg reports socket failures and pool timeouts as plain errors, and misuse as TypeError.
  return !(error instanceof TypeError);
}

/** Returns a 503 error for a driver error that a retry can resolve, and any other one unchanged. */
export function translateConnectionError(error) {
  if (!isConnectionError(error)) {
    return error;
  }
  return Object.assign(new ServiceUnavailableError('Database is unavailable'), { cause: error });
}
