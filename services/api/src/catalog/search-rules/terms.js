import { extractNumbers } from './numbers.js';
import { correctSpelling } from './spelling.js';
import { createWholeNumber, isNumeric, listNumberGroups, listWords } from './words.js';

/**
 * @typedef {object} SearchTerm
 * @property {string[][]} alternatives A row matches if it or its context has each pattern of one.
 * @property {string[]} patterns One for each alternative, to look for in the row's own words.
 * @property {string[]} wordEndPatterns The same, at the end of a word.
 * @property {string} typedPattern The word as it was typed, at the start of a word.
 */

// Limits the cost of a query, since each correction compares hundreds of words.
const MAX_CORRECTION_COUNT = 3;
export const MAX_PHRASE_LENGTH = 4;
const NUMBER_RUN_PATTERN = /\S*\d\S*(?: \S*\d\S*)*/g;
const TYPED_WORD_PATTERN = /[\p{L}\p{M}\p{Cf}]+/gu;

function createTerm(allAlternatives, typedPattern) {
  const alternativesByPattern = new Map(
    allAlternatives.map((patterns) => [patterns.join(' ').replace(/ +/g, ' '), patterns]),
  );
  const patterns = [...alternativesByPattern.keys()];
  return {
    alternatives: [...alternativesByPattern.values()],
    patterns,
    wordEndPatterns: patterns.map((pattern) => `${pattern.trimEnd()} `),
    typedPattern,
  };
}

/** `1500` and `DN50` can be words of a name as well as the start of a number. */
function createNumberTerm({ text, prefixes }, dictionary) {
  const words = listWords(text);
  const isNameText = words.length === 1 || !words.every(isNumeric);
  const wholePattern = ` ${createWholeNumber(listNumberGroups(text))}`;
  const term = createTerm(
    [
      ...prefixes.map((prefix) => [` ${prefix}`]),
      ...(isNameText ? dictionary.listAlternatives(words.join(' ')) : []),
    ],
    wholePattern,
  );
  return { ...term, wordEndPatterns: [...term.wordEndPatterns, wholePattern] };
}

/** Joins adjacent words that form a synonym, such as `fill valve`. */
function listPhrases(words, dictionary) {
  const phrases = [];
  for (let start = 0; start < words.length;) {
    let end = Math.min(start + MAX_PHRASE_LENGTH, words.length);
    while (end > start + 1 && !dictionary.isSynonym(words.slice(start, end).join(' '))) {
      end -= 1;
    }
    phrases.push(words.slice(start, end).join(' '));
    start = end;
  }
  return [...new Set(phrases)];
}

/** Returns one term for each of `pieces`, or none if the catalog lacks one of them. */
function createPhraseTerms(phrase, pieces, dictionary) {
  const wholeAlternatives = pieces.length > 1 ? dictionary.listAlternatives(phrase) : [];
  const terms = pieces
    .filter(([spelling]) => pieces.length === 1 || !dictionary.isFillerWord(spelling))
    .map((spellings) => spellings.flatMap((spelling) => dictionary.listAlternatives(spelling)))
    .map((alternatives) => createTerm([...alternatives, ...wholeAlternatives], ` ${phrase}`));
  return terms.every((term) => term.alternatives.length > 0) ? terms : [];
}

/** Returns the words of `text` that were normalized to `phrase`. */
function getTypedText(text, phrase) {
  const typedWords = text.match(TYPED_WORD_PATTERN) ?? [];
  return phrase
    .split(' ')
    .map((word) => typedWords.find((typedWord) => listWords(typedWord)[0] === word) ?? word)
    .join(' ');
}

/** A number with an unknown group is left out whole: its other groups would match dimensions. */
function removeUnknownNumbers(text, dictionary) {
  const unknownNumbers = [];
  const knownText = text.replace(NUMBER_RUN_PATTERN, (run) => {
    if (listWords(run).every((word) => !isNumeric(word) || dictionary.isKnownWord(word))) {
      return run;
    }
    unknownNumbers.push(run);
    return '';
  });
  return { knownText, unknownNumbers };
}

/**
 * Returns the `terms` that a row must all match, the `wholeNumberTerm` that ranks it first, the
 * `ignoredWords` that match nothing, and `isSpellingCorrected`.
 * @param {object} tokenizedQuery The result of `tokenizeQuery`.
 * @param {string[]} knownPrefixes Those of its `numberPrefixes` with which an indexed number starts.
 */
export function createSearch(tokenizedQuery, knownPrefixes, dictionary) {
  const { numbers, otherText } = extractNumbers(tokenizedQuery, knownPrefixes);
  const { knownText, unknownNumbers } = removeUnknownNumbers(otherText, dictionary);
  const terms = numbers.map((number) => createNumberTerm(number, dictionary));
  const search = {
    terms,
    wholeNumberTerm: createTerm(terms.map((term) => [term.typedPattern])),
    ignoredWords: unknownNumbers,
    isSpellingCorrected: false,
  };

  const allPhrases = listPhrases(listWords(knownText), dictionary);
  const phrases = allPhrases.filter((phrase) => !dictionary.isFillerWord(phrase));
  const hasOnlyFillerWords = phrases.length + numbers.length + unknownNumbers.length === 0;
  let correctionCount = 0;
  for (const phrase of hasOnlyFillerWords ? allPhrases : phrases) {
    let pieces = dictionary.splitCompound(phrase)?.map((piece) => [piece]);
    const isMisspelled = !pieces;
    if (isMisspelled) {
      correctionCount += 1;
      pieces = correctionCount <= MAX_CORRECTION_COUNT ? correctSpelling(phrase, dictionary) : [];
    }

    const phraseTerms = createPhraseTerms(phrase, pieces, dictionary);
    terms.push(...phraseTerms);
    if (phraseTerms.length === 0) {
      search.ignoredWords.push(getTypedText(knownText, phrase));
    } else if (isMisspelled) {
      search.isSpellingCorrected = true;
    }
  }
  return search;
}
