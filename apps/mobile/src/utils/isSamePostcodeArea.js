import { normalizeIdentifier } from './normalizeIdentifier';

const AREA_PREFIX_LENGTH = 2;
const COUNTRY_PREFIX_PATTERN = /^[A-Z]{1,3}(?=\d{4,}$)/;

function getAreaKey({ country, postcode }) {
  const plainPostcode = normalizeIdentifier(postcode).replace(COUNTRY_PREFIX_PATTERN, '');
  return `${country} ${plainPostcode.slice(0, AREA_PREFIX_LENGTH)}`;
}

/** Compares two `{country, postcode}`, whose postcodes can be as typed, such as `D-01067`. */
export function isSamePostcodeArea(location, otherLocation) {
  return getAreaKey(location) === getAreaKey(otherLocation);
}
