import { DETAILS_MARK } from './words.js';

/** What a row's rank gains by the patterns of a term, and by matching the `wholeNumberTerm`. */
export const RANK_WEIGHTS = { pattern: 4, wordEndPattern: 4, typedPattern: 1, wholeNumber: 1000 };

function containsAny(text, patterns) {
  return patterns.some((pattern) => text.includes(pattern));
}

export function getTermRank(ownWords, { patterns, wordEndPatterns, typedPattern }) {
  if (!containsAny(ownWords, patterns)) {
    return 0;
  }
  const mainWords = ownWords.slice(0, ownWords.indexOf(DETAILS_MARK));
  return (
    RANK_WEIGHTS.pattern +
    RANK_WEIGHTS.wordEndPattern * containsAny(mainWords, wordEndPatterns) +
    RANK_WEIGHTS.typedPattern * ownWords.includes(typedPattern)
  );
}

/** Among equal ranks, a product with more fits comes first, and then one with a shorter name. */
export function getProductWeight(ownWords, fitCount) {
  return fitCount * 1000 - ownWords.length;
}

/**
 * Returns lists of terms, of which the first that one of a part's products matches whole gives the
 * product that the part's row names. The last resort is the term with the fewest synonyms, which is
 * usually a series or a number.
 */
export function listProductFilters({ terms, wholeNumberTerm }, partWords) {
  const missingTerms = terms.filter((term) => !containsAny(partWords, term.patterns));
  if (missingTerms.length === 0) {
    return [];
  }
  const [rarestTerm] = [...missingTerms].sort(
    (first, second) => first.patterns.length - second.patterns.length,
  );
  return [
    wholeNumberTerm.patterns.length > 0 && [wholeNumberTerm, ...missingTerms],
    missingTerms,
    missingTerms.length > 1 && [rarestTerm],
  ].filter(Boolean);
}
