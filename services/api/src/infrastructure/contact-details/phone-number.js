import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js';
import { cleanPastedText } from '../common/pasted-text.js';

/** libphonenumber reads the first digits of a local number such as `7654321` as its area code. */
function lacksAreaCode(text, parsedNumber) {
  return /^\D*0/.test(parsedNumber.formatNational()) && !/^\D*[+0]/.test(text);
}

/** Returns the number in E.164 format, or null. `country` applies if it has no calling code. */
export function normalizePhoneNumber(phoneNumber, country) {
  const text = cleanPastedText(phoneNumber);
  const parsedNumber = parsePhoneNumberFromString(text, country);
  return parsedNumber?.isPossible() && !lacksAreaCode(text, parsedNumber)
    ? parsedNumber.number
    : null;
}

/** Groups the digits of a number in E.164 format for display. */
export function formatPhoneNumber(phoneNumber) {
  return formatIncompletePhoneNumber(phoneNumber);
}
