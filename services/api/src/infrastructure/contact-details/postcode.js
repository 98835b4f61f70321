import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import { cleanPastedText } from '../common/pasted-text.js';

// People prefix a postcode with the ISO code or, in these countries, the vehicle registration code.
const VEHICLE_CODES = {
  AT: 'A',
  BE: 'B',
  DE: 'D',
  ES: 'E',
  FI: 'FIN',
  FR: 'F',
  HU: 'H',
  IT: 'I',
  LI: 'FL',
  LU: 'L',
  NO: 'N',
  PT: 'P',
  SE: 'S',
};

// The national format of these countries has a separator at an index, from the end if negative.
const SEPARATORS = {
  CA: [' ', 3],
  CZ: [' ', 3],
  GB: [' ', -3],
  GR: [' ', 3],
  IE: [' ', 3],
  MT: [' ', 3],
  NL: [' ', 4],
  PL: ['-', 2],
  PT: ['-', 4],
  SE: [' ', 3],
  SK: [' ', 3],
};

function formatPostcode(postcode, country) {
  const compactPostcode = postcode.replace(/[\s\p{Dash}]/gu, '');
  const [separator, index] = SEPARATORS[country] ?? ['', 0];
  return compactPostcode.slice(0, index) + separator + compactPostcode.slice(index);
}

function isValidPostcode(postcode, country) {
  if (!postcodeValidatorExistsForCountry(country)) {
    return /^[A-Z0-9]{2,10}$/.test(postcode);
  }
  return (
    postcodeValidator(postcode, country) || postcodeValidator(`${country}-${postcode}`, country)
  );
}

/** Returns the postcode in its national format and without country prefix, or null if invalid. */
export function normalizePostcode(postcode, country) {
  const uppercasePostcode = cleanPastedText(postcode).toUpperCase();
  const prefixPattern = new RegExp(`^(${country}|${VEHICLE_CODES[country] ?? country})`);
  const candidates = [uppercasePostcode.replace(prefixPattern, ''), uppercasePostcode].map(
    (candidate) => formatPostcode(candidate, country),
  );
  return candidates.find((candidate) => isValidPostcode(candidate, country)) ?? null;
}
