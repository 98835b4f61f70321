import { ConflictError } from '../common/errors.js';

// SQLSTATEs foreign_key_violation and restrict_violation.
const REFERENCE_VIOLATION_CODES = ['23503', '23001'];

/** Awaits `deletion`, and turns a refusal by any foreign key into a 409 that names its table. */
export async function requireUnreferenced(deletion, description) {
  try {
    return await deletion;
  } catch (error) {
    if (!REFERENCE_VIOLATION_CODES.includes(error.code)) {
      throw error;
    }
    throw new ConflictError(
      'RECORD_IN_USE',
      `${description} cannot be deleted, because ${error.table.replaceAll('_', ' ')} refer to it`,
    );
  }
}
