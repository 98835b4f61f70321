import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';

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

// The national format of these countries has a hyphen at this index.
const HYPHEN_INDEXES = { PL: 2, PT: 4 };

function formatPostcode(postcode, country) {
  const compactPostcode = postcode.replace(/[\s\p{Dash}]/gu, '');
  const hyphenIndex = HYPHEN_INDEXES[country];
  return hyphenIndex
    ? `${compactPostcode.slice(0, hyphenIndex)}-${compactPostcode.slice(hyphenIndex)}`
    : compactPostcode;
}

function isValidPostcode(postcode, country) {
  if (!postcodeValidatorExistsForCountry(country)) {
    return /^[A-Z0-9]{2,10}$/.test(postcode);
  }
  return (
    postcodeValidator(postcode, country) || postcodeValidator(`${country}-${postcode}`, country)
  );
}

/** Returns the postcode in uppercase, without country prefix and spaces, or null if invalid. */
export function normalizePostcode(postcode, country) {
  const uppercasePostcode = postcode.toUpperCase();
  const prefixPattern = new RegExp(`^(${country}|${VEHICLE_CODES[country] ?? country})`);
  const candidates = [uppercasePostcode.replace(prefixPattern, ''), uppercasePostcode].map(
    (candidate) => formatPostcode(candidate, country),
  );
  return candidates.find((candidate) => isValidPostcode(candidate, country)) ?? null;
}
