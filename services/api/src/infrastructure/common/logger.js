import { pino } from 'pino';

/** Injection token of the pino logger. */
export const LOGGER = Symbol('LOGGER');

/** Omits properties such as a PostgreSQL error's `detail`, which can quote personal data. */
function serializeError(error) {
  return { type: error.name, code: error.code, stack: error.stack };
}

export function createLogger(level, destination = pino.destination({ sync: false })) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
