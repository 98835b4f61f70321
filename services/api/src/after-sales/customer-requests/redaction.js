import { findPrivateNumbers } from './number-redaction.js';

const PLACEHOLDER = '[…]';
const EMAIL_PATTERN = /[\p{L}\p{N}._%+-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+/gu;
const WORD_PATTERN = /\p{L}{2,}/gu;
// Each street gets its own pattern, which would compile ten times slower with Unicode properties.
// Both classes include the combining accents of decomposed text.
const LETTER = '[a-z\\u00df-\\u036f]';
const STREET_SEPARATOR = '[\\s!-/:-@_\\u00ad\\u0300-\\u036f\\u2000-\\u206f]*';
const HOUSE_NUMBER = '\\d+[a-z]?';
// The units of a street name that have several spellings, and any other letter or digit.
const STREET_TOKEN_PATTERN = /(?<=s)tr(asse|eet)?(?!\p{L})|s([ -]*s)*|[aou]e?|[\p{L}\p{M}\d]/gu;
// These identify nobody, and most are also ordinary words of a description.
const TITLE_OR_PARTICLE_PATTERN =
  /^(herr|frau|familie|mr|mrs|ms|dr|und|and|von|vom|van|zu|zum|zur|de|den|der)$/i;
// Ignores case and accents, and equates "ü" with "ue" and "ß" with "ss".
const nameCollator = new Intl.Collator('de', { collation: 'phonebk', sensitivity: 'base' });

function redactNumbers(text, catalogKeys, consumerPhone) {
  return findPrivateNumbers(text, catalogKeys, consumerPhone).reduceRight(
    (result, { start, end }) => result.slice(0, start) + PLACEHOLDER + result.slice(end),
    text,
  );
}

function createStreetTokenPattern(token) {
  if (token.startsWith('tr')) {
    return 't(r(a[sß]+e|eet)?)?';
  }
  if (token.startsWith('s')) {
    return `[sß](${STREET_SEPARATOR}[sß])*`;
  }
  return /^[aou]/.test(token) ? `${token[0]}(${STREET_SEPARATOR}e)?` : token;
}

/**
 * Matches `phrase` with an optional house number, whatever its spaces, punctuation, umlaut spelling
 * and abbreviation of "Straße".
 */
function redactStreetPhrase(text, phrase) {
  const foldedPhrase = phrase
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  const tokens = foldedPhrase.replaceAll('ß', 'ss').match(STREET_TOKEN_PATTERN);
  if (!tokens) {
    return text;
  }
  const phrasePattern = tokens.map(createStreetTokenPattern).join(STREET_SEPARATOR);
  const pattern = `(?<!${LETTER}|\\d)(${HOUSE_NUMBER} +)?${phrasePattern}[\\u0300-\\u036f]*(\\.? *(Nr\\.? *)?${HOUSE_NUMBER})?(?!${LETTER})`;
  return text.normalize('NFD').replace(new RegExp(pattern, 'giu'), PLACEHOLDER).normalize();
}

function redactStreet(text, street) {
  // In each comma-separated part, from the first word to the house number.
  const streetNames = street.split(',').flatMap((part) => part.match(/(?<!\d)\p{L}\D*/u) ?? []);
  return [street, ...streetNames].reduce(redactStreetPhrase, text);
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

/**
 * Returns `description` without e-mail addresses, long numbers and the consumer's name and street.
 * @param {string[]} catalogKeys The normalized catalog numbers that the description contains.
 */
export function redactDescription({ description, consumerContact }, catalogKeys = []) {
  const { name, street, phone } = consumerContact;
  const textWithoutEmails = description.normalize().replace(EMAIL_PATTERN, PLACEHOLDER);
  const text = redactNumbers(textWithoutEmails, catalogKeys, phone);
  return mergePlaceholders(redactName(redactStreet(text, street ?? ''), name.normalize()));
}
