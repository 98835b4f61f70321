import { findPhoneNumbersInText, parseDigits } from 'libphonenumber-js';

const PLACEHOLDER = '[…]';
const EMAIL_PATTERN = /[\p{L}\p{N}._%+-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+/gu;
// A date or a material number with a leading zero has up to 8 digits.
const MIN_PHONE_DIGIT_COUNT = 9;

/** Excludes serials and EANs, which only become phone numbers once a prefix is added. */
function isDialableAsWritten(writtenNumber, phoneNumber) {
  const digits = parseDigits(writtenNumber);
  return (
    digits.length >= MIN_PHONE_DIGIT_COUNT &&
    (/^\(?(\+|00)/.test(writtenNumber) || digits === parseDigits(phoneNumber.formatNational()))
  );
}

function redactPhoneNumbers(text, country, consumerPhone) {
  return findPhoneNumbersInText(text, country)
    .filter(
      ({ number, startsAt, endsAt }) =>
        number.number === consumerPhone ||
        isDialableAsWritten(text.slice(startsAt, endsAt), number),
    )
    .reduceRight(
      (result, { startsAt, endsAt }) =>
        result.slice(0, startsAt) + PLACEHOLDER + result.slice(endsAt),
      text,
    );
}

/** Matches the words of `phrase` in order, whatever their case and punctuation. */
function redactPhrase(text, phrase) {
  const words = phrase?.match(/[\p{L}\p{N}]+/gu);
  if (!words) {
    return text;
  }
  const pattern = `(?<![\\p{L}\\p{N}])${words.join('[^\\p{L}\\p{N}]*')}(?![\\p{L}\\p{N}])`;
  return text.replace(new RegExp(pattern, 'giu'), PLACEHOLDER);
}

/** Returns `description` without e-mail addresses, phone numbers and the consumer's name and street. */
export function redactDescription({ description, country, consumerContact }) {
  const { name, street, phone } = consumerContact;
  const text = redactPhoneNumbers(description.replace(EMAIL_PATTERN, PLACEHOLDER), country, phone);
  return redactPhrase(redactPhrase(text, street), name);
}
