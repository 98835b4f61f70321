// A dot between digits does not end a word: 458.103.00.9 must not match product 458.103.
const WORD_PATTERN = /(?:[\p{L}\p{N}]|(?<=\d)\.(?=\d))+/gu;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;
// A copy is named "0711 (2)", which is not material number 07112.
const BRACKET_PATTERN = /[()[\]]/;
const MAX_WORD_COUNT = 8;
const MIN_EMBEDDED_KEY_LENGTH = 6;
// Cameras, scanners and messengers follow these words with a counter or a date.
const DEVICE_PREFIX_PATTERN =
  /^(img|dsc[fn]?|pxl|vid|mov|dji|scan|screenshot|bildschirmfoto|whatsapp|signal)(?!\p{L})/iu;
const YEAR_PATTERN = /^(19|20)\d\d$/;

function createCandidate(baseName, start, end) {
  const text = baseName.slice(start, end);
  return { start, end, text, key: text.replace(SEPARATOR_PATTERN, '').toUpperCase() };
}

/** The text from `firstWord` to `lastWord`, also without the letters in MA41010100 or 41010100de. */
function listRangeCandidates(baseName, firstWord, lastWord) {
  const start = firstWord.index;
  const end = lastWord.index + lastWord[0].length;
  const innerStart = start + (/^\p{L}+(?=\d)/u.exec(firstWord[0])?.[0].length ?? 0);
  const innerEnd = end - (/(?<=\d)\p{L}+$/u.exec(lastWord[0])?.[0].length ?? 0);
  const embeddedCandidates = [
    [innerStart, end],
    [start, innerEnd],
    [innerStart, innerEnd],
  ]
    .filter(([rangeStart, rangeEnd]) => rangeEnd - rangeStart < end - start)
    .map((range) => createCandidate(baseName, ...range))
    .filter(({ key }) => key.length >= MIN_EMBEDDED_KEY_LENGTH);
  return [createCandidate(baseName, start, end), ...embeddedCandidates];
}

/** Returns each `{start, end, text, key}` of `baseName` that could be a material number. */
export function listCandidates(baseName) {
  const words = [...baseName.matchAll(WORD_PATTERN)];
  return words
    .flatMap((firstWord, index) =>
      words
        .slice(index, index + MAX_WORD_COUNT)
        .flatMap((lastWord) => listRangeCandidates(baseName, firstWord, lastWord)),
    )
    .filter(({ text }) => !BRACKET_PATTERN.test(text));
}

/** Returns the number of letters and digits up to the end of each group: 3, 6 for 458-103. */
function listGroupOffsets(text) {
  let offset = 0;
  return text.split(SEPARATOR_PATTERN).map((group) => (offset += group.length));
}

/** False for 0711_2 as material number 07112: it can as well be the second file of 0711. */
function hasStoredGrouping({ text, product }) {
  const storedOffsets = listGroupOffsets(product.materialNumber);
  return listGroupOffsets(text).every((offset) => storedOffsets.includes(offset));
}

function containsMatch(outer, inner) {
  return outer.start <= inner.start && outer.end >= inner.end && outer.text !== inner.text;
}

/** Returns the candidates with their `product`, except those that are part of a longer number. */
export function selectMatches(candidates, productsByKey) {
  const matches = candidates.flatMap((candidate) =>
    (productsByKey.get(candidate.key) ?? []).map((product) => ({ ...candidate, product })),
  );
  const certainMatches = matches.filter(hasStoredGrouping);
  return matches.filter((match) => !certainMatches.some((outer) => containsMatch(outer, match)));
}

/** Whether `match` can as well be a counter or a year, as in IMG_2024 and "Price list 2024". */
export function isDoubtfulMatch({ key, start, end }, baseName) {
  if (end - start === baseName.length || /\D/.test(key)) {
    return false;
  }
  const isShort = key.length < MIN_EMBEDDED_KEY_LENGTH;
  return DEVICE_PREFIX_PATTERN.test(baseName) || YEAR_PATTERN.test(key) || (isShort && start > 0);
}
