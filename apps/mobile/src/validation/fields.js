import Joi from 'joi';
import { normalizeIdentifier } from '../utils/normalizeIdentifier';

// Every message of a schema is a translation key.

export function createTextSchema(maxLength, minLength = 1) {
  return Joi.string().trim().min(minLength).max(maxLength);
}

/** Ignores case, spaces, dots and hyphens, then requires `pattern`. */
export function createCodeSchema(pattern, messageKey) {
  return Joi.string().custom((text, helpers) => {
    const code = normalizeIdentifier(text);
    return pattern.test(code) ? code : helpers.message(messageKey);
  });
}

// Joi's own e-mail rule rejects internationalized domains on Hermes. The server decides.
export const emailSchema = createTextSchema(254)
  .replace(/\p{Cf}/gu, '')
  .replace(/^\s+|\s+$/g, '')
  .pattern(/^[^\s@]+@[^\s@]+\.[^\s@]+$/)
  .message('validation.email');

export const serialSchema = createCodeSchema(/^[A-Z0-9]{6,20}$/, 'validation.serial');

/** The length rule applies to typing only, so a `serial` that equals `scannedSerial` is exempt. */
export const serialFieldSchema = Joi.object({
  serial: Joi.string().when('.', { not: Joi.ref('scannedSerial'), then: serialSchema }),
});
