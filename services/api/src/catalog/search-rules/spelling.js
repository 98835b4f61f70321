import { findWords } from './dictionary.js';

const MIN_WORD_LENGTH = 4;
// Fuse.js, which finds the similar words on the phone, splits a longer pattern.
const MAX_WORD_LENGTH = 32;
const MIN_LENGTH_FOR_TWO_ERRORS = 8;
// Inside compounds, an edit of a shorter word would match almost anything.
const MIN_LENGTH_INSIDE_COMPOUNDS = 6;

/** `maxErrorCount` edits leave one of `maxErrorCount + 1` segments of `word` intact. */
function listCandidates(spellings, word, maxErrorCount) {
  const segmentLength = word.length / (maxErrorCount + 1);
  const segments = Array.from({ length: maxErrorCount + 1 }, (value, index) =>
    word.slice(Math.round(index * segmentLength), Math.round((index + 1) * segmentLength)),
  );
  return [...new Set(segments.flatMap((segment) => findWords(spellings, segment)))];
}

/** Two swapped letters count as one error. */
function findTransposedWords(spellings, word) {
  return Array.from({ length: word.length - 1 }, (value, index) =>
    [word.slice(0, index), word[index + 1], word[index], word.slice(index + 2)].join(''),
  ).flatMap((transposedWord) => findWords(spellings, transposedWord));
}

/** Returns the known words nearest to `word`, or else the compounds that contain it with one error. */
function findNearestWords(word, { spellings, findSimilarWords }) {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) {
    return [];
  }
  const maxErrorCount = word.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
  const maxLength = word.length < MIN_LENGTH_INSIDE_COMPOUNDS ? word.length + 1 : Infinity;
  const hasSimilarLength = ({ length }) =>
    length >= word.length - maxErrorCount && length <= maxLength;
  const candidates = listCandidates(spellings, word, maxErrorCount).filter(hasSimilarLength);
  const matches = [
    ...findSimilarWords(word, candidates, maxErrorCount),
    ...findTransposedWords(spellings, word)
      .filter(hasSimilarLength)
      .map((match) => ({ word: match, errorCount: 1 })),
  ];
  const errorCount = Math.min(...matches.map((match) => match.errorCount));
  const nearestWords = [
    ...new Set(
      matches.filter((match) => match.errorCount === errorCount).map((match) => match.word),
    ),
  ];
  const wholeWords = nearestWords.filter(({ length }) => length <= word.length + errorCount);
  return wholeWords.length > 0 || errorCount > 1 ? wholeWords : nearestWords;
}

/** Returns the possible spellings of each piece of an unknown `word`. A piece can have none. */
export function correctSpelling(word, dictionary) {
  const nearestWords = findNearestWords(word, dictionary);
  if (nearestWords.length === 1) {
    return dictionary.splitCompound(nearestWords[0]).map((piece) => [piece]);
  }
  const pieces = nearestWords.length === 0 && dictionary.splitAtSynonym(word);
  if (!pieces) {
    return [nearestWords];
  }
  return pieces.map((piece) =>
    dictionary.isKnownWord(piece) ? [piece] : findNearestWords(piece, dictionary),
  );
}
