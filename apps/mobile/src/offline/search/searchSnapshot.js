import Fuse from 'fuse.js';
import {
  listFittingProductIndexes,
  readProductSummary,
  readSparePart,
} from '../catalog/snapshotRows';
import { hasPattern, matchProducts, matchSpareParts } from './matchRows';
import {
  createSearch,
  Dictionary,
  getProductWeight,
  getTermRank,
  listProductFilters,
  RANK_WEIGHTS,
  tokenizeQuery,
} from './searchRules';

const MAX_LISTED_PRODUCTS = 5;

const dictionariesBySnapshot = new WeakMap();

/** With these options, Fuse's score is the number of errors per letter of `word`. */
function findSimilarWords(word, candidates, maxErrorCount) {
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

/**
 * Returns the indexes of the rows that match every term, in the server's order.
 * `describeRow(index)` returns a row's `{id, words, weight}`.
 */
function rankMatches({ terms, wholeNumberTerm }, matchRows, describeRow) {
  const [firstMatches = [], ...otherMatches] = terms.map(matchRows);
  const numberMatches = matchRows(wholeNumberTerm);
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
    (term) => matchProducts(snapshot, term),
    (index) => ({
      id: products.id[index],
      words: products.words[index],
      weight: getProductWeight(products.words[index], products.fitIndexes[index].length),
    }),
  )
    .filter(isListed)
    .map((index) => readProductSummary(snapshot, index));
  return createResults(items, search);
}

/** Returns a function that lists a part's first products, starting with the one that matched. */
function createProductLister(snapshot, search) {
  const { products, spareParts } = snapshot;
  const matchesByTerm = new Map();

  function isMatch(productIndex, term) {
    if (!matchesByTerm.has(term)) {
      matchesByTerm.set(term, matchProducts(snapshot, term));
    }
    return matchesByTerm.get(term).has(productIndex);
  }

  return function listProducts(partIndex) {
    const indexes = [...listFittingProductIndexes(snapshot, partIndex)].sort(
      (first, second) => products.id[first] - products.id[second],
    );
    const matchedIndexes = listProductFilters(search, spareParts.words[partIndex]).flatMap(
      (terms) => indexes.find((index) => terms.every((term) => isMatch(index, term))) ?? [],
    );
    return [...new Set([...matchedIndexes.slice(0, 1), ...indexes.slice(0, MAX_LISTED_PRODUCTS)])]
      .slice(0, MAX_LISTED_PRODUCTS)
      .map((index) => readProductSummary(snapshot, index));
  };
}

/** Answers like `GET /spare-parts`, with all matches at once. */
export function searchSpareParts(snapshot, { query }) {
  const search = parseQuery(snapshot, query);
  const listProducts = createProductLister(snapshot, search);
  const countProducts = (index) => listFittingProductIndexes(snapshot, index).length;
  const items = rankMatches(
    search,
    (term) => matchSpareParts(snapshot, term),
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
