import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { normalizePhoneNumber } from './phone-number.js';
import { normalizePostcode } from './postcode.js';
import { normalizeVatId } from './vat-id.js';

const NORMALIZERS_BY_FIELD = {
  vatId: normalizeVatId,
  postcode: normalizePostcode,
  phone: normalizePhoneNumber,
};

const FIELD_LABELS = { vatId: 'VAT ID', postcode: 'postcode', phone: 'phone number' };

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((country) => isSupportedCountry(country), 'Must be an ISO 3166-1 alpha-2 country code');

/** A zod transform that normalizes `vatId`, `postcode` and `phone`, where present, by `country`. */
export function normalizeCountryFields(fields, context) {
  const normalizedFields = { ...fields };
  for (const [fieldName, normalizeValue] of Object.entries(NORMALIZERS_BY_FIELD)) {
    if (fields[fieldName]) {
      normalizedFields[fieldName] = normalizeValue(fields[fieldName], fields.country);
      if (normalizedFields[fieldName] === null) {
        context.addIssue({
          code: 'custom',
          path: [fieldName],
          message: `Invalid ${FIELD_LABELS[fieldName]} for country ${fields.country}`,
        });
      }
    }
  }
  return normalizedFields;
}
