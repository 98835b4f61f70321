import { findPhoneNumbersInText, parseDigits } from 'libphonenumber-js';

const PLACEHOLDER = '[…]';
const EMAIL_PATTERN = /[\p{L}\p{N}._%+-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+/gu;
// A date or a material number with a leading zero has up to 8 digits.
const MIN_PHONE_DIGIT_COUNT = 9;
const WORD_PATTERN = /\p{L}{2,}/gu;
const HOUSE_NUMBER = '\\d+\\p{L}?';
// These identify nobody, and most are also ordinary words of a description.
const TITLE_OR_PARTICLE_PATTERN =
  /^(herr|frau|familie|mr|mrs|ms|dr|und|and|von|vom|van|zu|zum|zur|de|den|der)$/i;
// Ignores case and accents, and equates "ü" with "ue" and "ß" with "ss".
const nameCollator = new Intl.Collator('de', { collation: 'phonebk', sensitivity: 'base' });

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

/** Matches the words of `phrase` in order, with any punctuation and an optional house number. */
function redactStreetPhrase(text, phrase) {
  const words = phrase?.match(/\p{L}+|\d+/gu);
  if (!words) {
    return text;
  }
  const phrasePattern = words
    .map((word) => word.replace(/str(aße|asse)?$/i, 'str(aße|asse)?'))
    .join('[^\\p{L}\\d]*');
  const pattern = `(?<![\\p{L}\\d])(${HOUSE_NUMBER} +)?${phrasePattern}(\\.? *${HOUSE_NUMBER})?(?!\\p{L})`;
  return text.replace(new RegExp(pattern, 'giu'), PLACEHOLDER);
}

function redactStreet(text, street) {
  // From the first word to the house number or a comma.
  const streetName = street?.match(/(?<!\d)\p{L}[^\d,]*/u)?.[0];
  return redactStreetPhrase(redactStreetPhrase(text, street), streetName);
}

/** Matches each word of `name` separately, also with a genitive "s". */
function redactName(text, name) {
  const nameForms = (name.match(WORD_PATTERN) ?? [])
    .filter((word) => !TITLE_OR_PARTICLE_PATTERN.test(word))
    .flatMap((word) => [word, `${word}s`]);
  return text.replace(WORD_PATTERN, (word) =>
    nameForms.some((nameForm) => nameCollator.compare(word, nameForm) === 0) ? PLACEHOLDER : word,
  );
}

function mergePlaceholders(text) {
  return text.replace(/\[…\]([ -]*\[…\])+/g, PLACEHOLDER);
}

/** Returns `description` without e-mail addresses, phone numbers and the consumer's name and street. */
export function redactDescription({ description, country, consumerContact }) {
  const { name, street, phone } = consumerContact;
  const text = redactPhoneNumbers(description.replace(EMAIL_PATTERN, PLACEHOLDER), country, phone);
  return mergePlaceholders(redactName(redactStreet(text, street), name));
}
