import { domainToASCII, domainToUnicode } from 'node:url';
import { z } from 'zod';
import { cleanPastedText } from './pasted-text.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `Year must be between ${MIN_YEAR} and ${MAX_YEAR}`;
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;

function hasSupportedYear(isoText) {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function isEmailAddress(email) {
  return EMAIL_PATTERN.test(email) && domainToASCII(email.split('@')[1]) !== '';
}

/** Browsers submit `müller.de` as Punycode and phones do not; both must name one account. */
function decodeEmailDomain(email) {
  const [localPart, domain] = email.split('@');
  return `${localPart}@${domainToUnicode(domain)}`;
}

export const idSchema = z.guid().toLowerCase();
export const languageSchema = z.enum(['en', 'de']);
export const roleSchema = z.enum(['owner', 'employee']);
export const statusSchema = z.enum(['Bronze', 'Silver', 'Gold']);

// Response fields. The database driver already returns both as ISO strings.
export const timestampSchema = z.string().meta({ format: 'date-time' });
export const dateSchema = z.string().meta({ format: 'date' });

// Request fields.
export const dateInputSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .transform((timestamp) => new Date(timestamp).toISOString());
export const emailInputSchema = z
  .string()
  .overwrite(cleanPastedText)
  .toLowerCase()
  .max(254, { abort: true })
  .normalize()
  .refine(isEmailAddress, 'Invalid e-mail address')
  .transform(decodeEmailDomain);

/** Checks `maxLength` first, since normalizing a run of combining marks takes quadratic time. */
export function createTextSchema(maxLength, minLength = 1) {
  return z.string().trim().max(maxLength, { abort: true }).normalize().min(minLength);
}

/** Accepts a missing, null or blank value. Blank becomes null, and missing stays undefined. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength, 0)
    .transform((text) => text || null)
    .nullish();
}
