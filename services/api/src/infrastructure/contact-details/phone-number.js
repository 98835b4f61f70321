import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the number in E.164 format, or null. `country` applies if it has no calling code. */
export function normalizePhoneNumber(phoneNumber, country) {
  const parsedNumber = parsePhoneNumberFromString(phoneNumber, country);
  return parsedNumber?.isPossible() ? parsedNumber.number : null;
}

/** Groups the digits of a number in E.164 format for display. */
export function formatPhoneNumber(phoneNumber) {
  return formatIncompletePhoneNumber(phoneNumber);
}
