import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';

// libphonenumber's text search is not used, since it skips every number that it cannot parse.

// Six or more digits with no letter between them, including a leading "+" or an area code's "(".
const DIGIT_RUN_PATTERN = /(\((?=\+?\p{N}{1,5}\)))?\+?\p{N}([^\p{L}\p{N}]*\p{N}){5,}/gu;
// The part of a run between list separators or sentence ends, such as "0171 / 234 56-78".
const NUMBER_PATTERN = /\p{N}((?![.!?]\s)[^\p{L}\p{N},;\n]*\p{N})*/gu;

const DAY = '(0?[1-9]|[12]\\d|3[01])';
const MONTH = '(0?[1-9]|1[0-2])';
const MONTH_NAME = '\\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\\.?';
const YEAR = '(19|20)\\d\\d';
const TIME = '([01]?\\d|2[0-4]):[0-5]\\d';
const LONG_DATE_PATTERN = createDatePattern([
  `${DAY}\\. ?${MONTH}\\. ?${YEAR}`,
  `(${DAY}[/-]${MONTH}|${MONTH}[/-]${DAY})[/-]${YEAR}`,
  `${YEAR}[/-]${MONTH}[/-]${DAY}`,
  `${MONTH_NAME} ${DAY},? ${YEAR}`,
]);
const SHORT_DATE_PATTERN = createDatePattern([
  `${DAY}\\.${MONTH}\\.(\\d\\d)?`,
  `(${DAY}/${MONTH}|${MONTH}/${DAY})/\\d\\d`,
  `${MONTH}[./]${YEAR}`,
]);
const HOUR_PATTERN = /(?<=\s)(1[0-2]|[1-9])[ap]m\b/gi;

const IDENTIFIER_GROUP_PATTERN = /[\p{L}\p{N}]+/gu;
const MAX_IDENTIFIER_GROUP_COUNT = 6;
// A shorter catalog number can equal one digit group of a phone number by chance.
const MIN_IDENTIFIER_DIGIT_COUNT = 5;
const MAX_QUANTITY_DIGIT_COUNT = 2;
const PHONE_SUFFIX_LENGTH = 6;

/** Matches a date or date range with optional times, unless it continues another number. */
function createDatePattern(formats) {
  const date = `(${formats.join('|')})`;
  const times = `(,? +${TIME}( ?[-–] ?${TIME})?)?`;
  return new RegExp(`(?<!\\d[./-]?)${date}(-${date})?${times}(?![./-]?\\d)`, 'g');
}

function extractDigits(text) {
  return text.replace(/\P{N}/gu, '');
}

/** A mask is a copy of a text with letters in place of exempt ranges, so indexes stay the same. */
function maskRange(mask, { start, end }) {
  return mask.slice(0, start) + 'x'.repeat(end - start) + mask.slice(end);
}

function maskMatches(mask, pattern) {
  return mask.replace(pattern, (match) => 'x'.repeat(match.length));
}

/** Returns `{key, start, end}` for each range of `text` that could be a number of the catalog. */
export function listCatalogCandidates(text) {
  const groups = Array.from(text.matchAll(IDENTIFIER_GROUP_PATTERN));
  return groups
    .flatMap(({ index: start }, groupIndex) =>
      groups.slice(groupIndex, groupIndex + MAX_IDENTIFIER_GROUP_COUNT).map((lastGroup) => {
        const end = lastGroup.index + lastGroup[0].length;
        return { key: normalizeIdentifier(text.slice(start, end)), start, end };
      }),
    )
    .filter(({ key }) => extractDigits(key).length >= MIN_IDENTIFIER_DIGIT_COUNT);
}

/**
 * Masks dates and catalog numbers. Part of a phone number can equal a catalog number or a short
 * date, so these are exempt only if their number has no further digits than a quantity.
 */
function maskExemptNumbers(text, catalogKeys, consumerPhone) {
  const mask = [LONG_DATE_PATTERN, HOUR_PATTERN].reduce(maskMatches, text);
  const candidateMask = listCatalogCandidates(text)
    .filter(({ key }) => catalogKeys.includes(key))
    .reduce(maskRange, maskMatches(mask, SHORT_DATE_PATTERN));
  const phoneSuffix = consumerPhone?.slice(-PHONE_SUFFIX_LENGTH);

  return mask.replace(NUMBER_PATTERN, (number, lastGroup, index) => {
    const maskedNumber = candidateMask.slice(index, index + number.length);
    const isConsumerPhone = phoneSuffix && extractDigits(number).includes(phoneSuffix);
    const hasOtherDigits = extractDigits(maskedNumber).length > MAX_QUANTITY_DIGIT_COUNT;
    return isConsumerPhone || hasOtherDigits ? number : maskedNumber;
  });
}

/** Returns `{start, end}` of each run of six or more digits that is no date or catalog number. */
export function findPrivateNumbers(text, catalogKeys, consumerPhone) {
  return Array.from(
    maskExemptNumbers(text, catalogKeys, consumerPhone).matchAll(DIGIT_RUN_PATTERN),
    ({ 0: run, index }) => ({ start: index, end: index + run.length }),
  );
}
