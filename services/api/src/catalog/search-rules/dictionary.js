import { createWordPattern, getStem, isNumeric, joinWords, listWords } from './words.js';

const MIN_PIECE_LENGTH = 3;
const FILLER_WORDS = `mm cm dn x Zoll inch für mit ohne aus und von der die das Nr Ersatz Ersatzteil
  for with without and of the spare part`;

/** Returns the words of `text`, a result of `joinWords`, that contain `pattern`. */
export function findWords(text, pattern) {
  const words = [];
  for (let index = text.indexOf(pattern); index >= 0;) {
    const endIndex = text.indexOf(' ', index + 1);
    words.push(text.slice(text.lastIndexOf(' ', index) + 1, endIndex));
    index = text.indexOf(pattern, endIndex);
  }
  return words;
}

/** Short words occur inside unrelated ones: `stem` in `system`. Only nouns form German compounds. */
function createSynonymPattern(word, isCapitalized) {
  if (word.length <= (isCapitalized ? 2 : 4) || isNumeric(word)) {
    return ` ${word} `;
  }
  return word.length === MIN_PIECE_LENGTH ? `${word} ` : word;
}

/** Maps each normalized phrase to the patterns of every phrase in its groups. */
function indexSynonyms(groups) {
  const synonymsByPhrase = new Map();
  for (const group of groups) {
    const entries = group.map((text) => ({ text, words: listWords(text) }));
    const alternatives = entries.map(({ text, words }) =>
      words.map((word) => createSynonymPattern(word, text !== text.toLowerCase())),
    );
    for (const { words } of entries) {
      for (const phrase of new Set([words.join(' '), words.join('')])) {
        synonymsByPhrase.set(phrase, [...(synonymsByPhrase.get(phrase) ?? []), ...alternatives]);
      }
    }
  }
  return synonymsByPhrase;
}

/**
 * The words that a catalog and its synonyms know. A pattern is a substring of a row's words, in
 * which a leading or trailing space stands for the start or the end of a word.
 */
export class Dictionary {
  /**
   * @param {{vocabulary: string, synonyms: string[][], manufacturerName: string}} catalog
   * @param {(word: string, candidates: string[], maxErrorCount: number) =>
   *   {word: string, errorCount: number}[]} findSimilarWords Returns the candidates that contain
   *   `word` with at most `maxErrorCount` inserted, deleted or replaced letters.
   */
  constructor({ vocabulary, synonyms, manufacturerName }, findSimilarWords) {
    this.vocabulary = vocabulary;
    this.findSimilarWords = findSimilarWords;
    this.synonymsByPhrase = indexSynonyms(synonyms);
    this.spellings =
      vocabulary + joinWords([...this.synonymsByPhrase.keys()].filter((key) => !key.includes(' ')));
    this.fillerWords = new Set([
      ...listWords(FILLER_WORDS),
      ...listWords(manufacturerName).filter((word) => !this.isSynonym(word)),
    ]);
  }

  isSynonym(phrase) {
    return this.synonymsByPhrase.has(phrase);
  }

  isFillerWord(word) {
    return this.fillerWords.has(word);
  }

  hasPattern(pattern) {
    return this.vocabulary.includes(pattern);
  }

  isKnownWord(word) {
    return (
      this.isSynonym(word) || this.isFillerWord(word) || this.listAlternatives(word).length > 0
    );
  }

  /** `35` matches `350` only while the catalog has no 35, and so does a single letter. */
  createPattern(word) {
    const isWholeWord = (isNumeric(word) || word.length === 1) && this.hasPattern(` ${word} `);
    return isWholeWord ? ` ${word} ` : createWordPattern(word);
  }

  /** Returns the spellings of `phrase` that the catalog has, each as one pattern per word. */
  listAlternatives(phrase) {
    const synonyms = this.synonymsByPhrase.get(phrase) ?? [];
    const isShortSynonym = synonyms.length > 0 && phrase.length === MIN_PIECE_LENGTH;
    const typedPatterns = phrase.split(' ').map((word) => this.createPattern(word));
    const hyphenatedPatterns = [` ${phrase.replace(/ /g, '').toUpperCase()} `];
    return (isShortSynonym ? synonyms : [typedPatterns, hyphenatedPatterns, ...synonyms]).filter(
      (patterns) => patterns.every((pattern) => this.hasPattern(pattern)),
    );
  }

  /** Returns the two pieces of `word` of which synonyms cover the most letters, or null. */
  splitAtSynonym(word) {
    let bestPieces = null;
    let bestLength = 1;
    for (const pieces of listSplits(word)) {
      const synonymLength = pieces.filter((piece) => this.isSynonym(piece)).join('').length;
      const isValid = pieces.every(
        (piece) => piece.length >= MIN_PIECE_LENGTH || this.isSynonym(piece),
      );
      if (isValid && synonymLength >= bestLength) {
        [bestPieces, bestLength] = [pieces, synonymLength];
      }
    }
    return bestPieces;
  }

  /** Returns the known words that `word` consists of, such as `dusch` and `armatur`, or null. */
  splitCompound(word) {
    if (this.isSynonym(word) || isNumeric(word)) {
      return [word];
    }
    const pieces = this.splitAtSynonym(word)?.flatMap((piece) => this.splitCompound(piece));
    if (pieces && !pieces.includes(null)) {
      return [...new Set(pieces)];
    }
    if (this.isKnownWord(word)) {
      return [word];
    }
    const isWholeWord = (piece) => this.hasPattern(` ${piece} `);
    return listSplits(word).find((wholeWords) => wholeWords.every(isWholeWord)) ?? null;
  }
}

/** Returns each division of `word` into two pieces. The stem has no linking `s` or `en`. */
function listSplits(word) {
  return Array.from({ length: word.length - 3 }, (value, index) => [
    getStem(word.slice(0, index + 2)),
    word.slice(index + 2),
  ]);
}
