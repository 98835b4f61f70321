import Fuse from 'fuse.js';
import {
  listFittingProductIndexes,
  readProductSummary,
  readSparePart,
} from '../catalog/snapshotRows';
import { hasPattern, matchProducts, matchSpareParts } from './matchRows';
import {
  createSearch,
  DETAILS_MARK,
  Dictionary,
  getProductWeight,
  RANK_WEIGHTS,
  tokenizeQuery,
} from './searchRules';

const MAX_LISTED_PRODUCTS = 5;

const dictionariesBySnapshot = new WeakMap();

/** With these options, Fuse's score is the number of errors per letter of `word`. */
export function findSimilarWords(word, candidates, maxErrorCount) {
  const threshold = maxErrorCount / word.length;
  return new Fuse(candidates, { threshold, includeScore: true, ignoreLocation: true })
    .search(word)
    .map(({ item, score }) => ({ word: item, errorCount: Math.round(score * word.length) }));
}

function parseQuery(snapshot, query) {
  if (!dictionariesBySnapshot.has(snapshot)) {
    dictionariesBySnapshot.set(snapshot, new Dictionary(snapshot, findSimilarWords));
  }
  const tokenizedQuery = tokenizeQuery(query);
  const knownPrefixes = tokenizedQuery.numberPrefixes.filter((prefix) =>
    hasPattern(snapshot, ` ${prefix}`),
  );
  return createSearch(tokenizedQuery, knownPrefixes, dictionariesBySnapshot.get(snapshot));
}

function getTermRank(words, { patterns, wordEndPatterns, typedPattern }) {
  if (!patterns.some((pattern) => words.includes(pattern))) {
    return 0;
  }
  const subject = words.slice(0, words.indexOf(DETAILS_MARK));
  return (
    RANK_WEIGHTS.pattern +
    RANK_WEIGHTS.wordEndPattern * wordEndPatterns.some((pattern) => subject.includes(pattern)) +
    RANK_WEIGHTS.typedPattern * words.includes(typedPattern)
  );
}

/**
 * Returns the indexes of the rows that match every term, in the server's order.
 * `describeRow(index)` returns a row's `{id, words, weight}`.
 */
function rankMatches({ terms, wholeNumberPatterns }, matchRows, describeRow) {
  const [firstMatches = [], ...otherMatches] = terms.map((term) => matchRows(term.alternatives));
  const numberMatches = matchRows(wholeNumberPatterns.map((pattern) => [pattern]));
  return [...firstMatches]
    .filter((index) => otherMatches.every((matches) => matches.has(index)))
    .map((index) => {
      const { id, words, weight } = describeRow(index);
      const numberRank = RANK_WEIGHTS.wholeNumber * numberMatches.has(index);
      const rank = terms.reduce((sum, term) => sum + getTermRank(words, term), numberRank);
      return { index, id, weight, rank };
    })
    .sort(
      (first, second) =>
        second.rank - first.rank || second.weight - first.weight || first.id - second.id,
    )
    .map(({ index }) => index);
}

function createResults(items, { ignoredWords, isSpellingCorrected }) {
  const matchCount = items.length;
  return {
    items,
    matchCount,
    ignoredWords,
    isSpellingCorrected: isSpellingCorrected && matchCount > 0,
  };
}

/** Answers like `GET /products`, with all matches at once. */
export function searchProducts(snapshot, { query, category, series }) {
  const { products } = snapshot;
  const isListed = (index) =>
    (!category || products.category[index] === category) &&
    (!series || products.series[index] === series);
  if (!query) {
    const indexes = [...products.id.keys()].filter(isListed);
    return { items: indexes.map((index) => readProductSummary(snapshot, index)) };
  }

  const search = parseQuery(snapshot, query);
  const items = rankMatches(
    search,
    (alternatives) => matchProducts(snapshot, alternatives),
    (index) => ({
      id: products.id[index],
      words: products.words[index],
      weight: getProductWeight(products.words[index], products.fitIndexes[index].length > 0),
    }),
  )
    .filter(isListed)
    .map((index) => readProductSummary(snapshot, index));
  return createResults(items, search);
}

/** Returns a function that lists a part's products, first those that match what its name lacks. */
function createProductLister(snapshot, { terms, wholeNumberPatterns }) {
  const wholeNumberTerm = {
    alternatives: wholeNumberPatterns.map((pattern) => [pattern]),
    patterns: [],
  };
  const matchedTerms = [...terms, wholeNumberTerm].map(({ alternatives, patterns }) => ({
    patterns,
    productMatches: matchProducts(snapshot, alternatives),
  }));

  return function listProducts(partIndex) {
    const words = snapshot.spareParts.words[partIndex];
    const missingTerms = matchedTerms.filter(
      ({ patterns }) => !patterns.some((pattern) => words.includes(pattern)),
    );
    return listFittingProductIndexes(snapshot, partIndex)
      .map((index) => ({
        index,
        id: snapshot.products.id[index],
        matchCount: missingTerms.filter((term) => term.productMatches.has(index)).length,
      }))
      .sort((first, second) => second.matchCount - first.matchCount || first.id - second.id)
      .slice(0, MAX_LISTED_PRODUCTS)
      .map(({ index }) => readProductSummary(snapshot, index));
  };
}

/** Answers like `GET /spare-parts`, with all matches at once. */
export function searchSpareParts(snapshot, { query }) {
  const search = parseQuery(snapshot, query);
  const listProducts = createProductLister(snapshot, search);
  const countProducts = (index) => listFittingProductIndexes(snapshot, index).length;
  const items = rankMatches(
    search,
    (alternatives) => matchSpareParts(snapshot, alternatives),
    (index) => ({
      id: index,
      words: snapshot.spareParts.words[index],
      weight: countProducts(index),
    }),
  ).map((index) => ({
    ...readSparePart(snapshot, index),
    fitsProductCount: countProducts(index),
    // A getter, since only the rows on the screen need it.
    get fitsProducts() {
      return listProducts(index);
    },
  }));
  return createResults(items, search);
}
