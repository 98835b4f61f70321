// The app imports this directory for its offline search. Its modules therefore import nothing from
// outside it, and use no API that Hermes lacks.

/** Starts an indexed number, and also ends it if it is a whole material number, part number or EAN. */
export const NUMBER_MARK = '#';
/** Precedes the words that follow "for" or "with" in a name, which rank lower. */
export const DETAILS_MARK = '|';

const MIN_NUMBER_PART_LENGTH = 5;
const WORD_PATTERN = /\p{L}{1,100}|(?:\d\+)?\d+\/(?:[248]|16)(?!\d)|\d+(?:\.\d\d?(?![\d.]))?/gu;
const HYPHENATED_WORD_PATTERN = /[\p{L}\u00ad]+(?:-[\p{L}\u00ad]+)+/gu;
const DETAILS_START_PATTERN = / (?:für|mit|ohne|aus|for|with|without) /i;

/** Gives the singular and the plural of a German or English noun one spelling. */
export function getStem(word) {
  return word
    .replace(/(?<=bad|band|blatt|glas|loch|rad|schild|tuch)er$|(?<=.[^aiosu])s$/, '')
    .replace(/(?<=...)y$/, 'i')
    .replace(/(?<=..e[lr])n$|(?<=...)en?$/, '');
}

function foldText(text) {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[®™]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '');
}

/** Turns `Füllventile DN15, 1½"` and `fuellventil dn 15 1 1/2` into the same words. */
export function listWords(text) {
  const words = foldText(text)
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/\u2044/g, '/')
    .replace(/(?<![\d.,/])([1-9])[\s.-]*([1357]\/[248])(?!\d)/g, '$1+$2')
    .replace(/(?<![\d.,])([1-9])[.,](\d{3})(?![.,]?\d)/g, '$1$2')
    .replace(/(\d),(?=\d)/g, '$1.')
    .match(WORD_PATTERN);
  return (words ?? []).map((word) =>
    isNumeric(word) ? word.replace(/^0+(?=\d)/, '') : getStem(word),
  );
}

export function isNumeric(word) {
  return /^\d/.test(word);
}

/** Returns the substring of a row's words that `word` matches. A space stands for a word's start. */
export function createWordPattern(word) {
  if (isNumeric(word) || word.length < 3) {
    return ` ${word}`;
  }
  // Folding `ue` removes the first letter of `element` from `Einbauelement`.
  return word.length > 5 ? word.replace(/^e/, '') : word;
}

/** Returns the groups of letters and digits in a number such as `240.705.00.1`. */
export function listNumberGroups(text) {
  return foldText(text).match(/[\p{L}\d]+/gu) ?? [];
}

/** Reads the letter O as a zero, and removes leading zeros. In upper case, no word matches inside. */
export function createNumberPrefix(groups) {
  const characters = groups.join('').toUpperCase().replace(/O/g, '0');
  return NUMBER_MARK + characters.replace(/^0+(?=.)/, '');
}

export function createWholeNumber(groups) {
  return createNumberPrefix(groups) + NUMBER_MARK;
}

/** Whether some `groups` of a longer number are specific enough to stand for it. */
export function isNumberPart(groups) {
  return createNumberPrefix(groups).length > MIN_NUMBER_PART_LENGTH;
}

/** A number is also indexed from each later group, so that `705.00` finds `240.705.00.1`. */
function listNumberWords(number) {
  const groups = listNumberGroups(number ?? '');
  const tails = groups.slice(1).map((group, index) => groups.slice(index + 1));
  return groups.length > 0
    ? [createWholeNumber(groups), ...tails.filter(isNumberPart).map(createNumberPrefix)]
    : [];
}

/** `WC-Sitz` is also indexed as `WCSITZ`. In upper case, `sitz` does not match it a second time. */
function listNameWords(name) {
  const joinedWords = (name.match(HYPHENATED_WORD_PATTERN) ?? [])
    .flatMap((word) => listWords(word.replace(/-/g, '')))
    .map((word) => word.toUpperCase());
  return [...listWords(name), ...joinedWords];
}

/** Each word is between spaces, so that a pattern can address its start and its end. */
export function joinWords(words) {
  return ` ${words.join(' ')} `;
}

/** Returns the distinct words and numbers of a row's text, or of several concatenated ones. */
export function splitWords(text) {
  return [...new Set(text.split(' '))].filter((word) => word && word !== DETAILS_MARK);
}

function createOwnWords(name, otherWords) {
  const [subject, ...details] = name.split(DETAILS_START_PATTERN);
  return joinWords([
    ...listNameWords(subject),
    ...otherWords,
    DETAILS_MARK,
    ...details.flatMap(listNameWords),
  ]);
}

export function createProductWords({ name, series, finish, materialNumber, ean, modelNumber }) {
  const hasOwnModelNumber = modelNumber && !materialNumber.startsWith(modelNumber);
  return createOwnWords(name, [
    ...[series, finish].filter(Boolean).flatMap(listNameWords),
    ...[materialNumber, ean, hasOwnModelNumber ? modelNumber : null].flatMap(listNumberWords),
  ]);
}

export function createSparePartWords({ name, partNumber }) {
  return createOwnWords(name, listNumberWords(partNumber));
}

export function createCategoryWords({ category }) {
  return category ? joinWords(listNameWords(category)) : '';
}
