import Fuse from 'fuse.js';
import { normalizeIdentifier } from '../../utils/normalizeIdentifier';
import { mergeProducts, mergeSpareParts } from './offlineCatalog';

const FUSE_OPTIONS = { useExtendedSearch: true, ignoreLocation: true, threshold: 0.25 };
const WORD_PATTERN = /[a-z\u0370-\u1fff]+|\d+(?:\/\d+)?|[%_]+/g;
const CORRECTABLE_WORD_PATTERN = /^[^\d%_]{4,}$/;

/** Folds case, accents and the spellings of umlauts as the server does. */
function listWords(text) {
  const foldedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
  return foldedText.match(WORD_PATTERN) ?? [];
}

function filterByNumberPrefix(items, fieldName, query) {
  const key = normalizeIdentifier(query);
  return key ? items.filter((item) => normalizeIdentifier(item[fieldName]).startsWith(key)) : [];
}

/** Digits always match exactly, since a similar number is another part. */
function createWordFinder(items, getText) {
  const fuse = new Fuse(
    items.map((item) => listWords(getText(item)).join(' ')),
    FUSE_OPTIONS,
  );

  return function findByWords(query, isFuzzy) {
    // In Fuse's extended syntax, a leading apostrophe asks for an exact substring.
    const terms = listWords(query).map((word) =>
      isFuzzy && CORRECTABLE_WORD_PATTERN.test(word) ? word : `'${word}`,
    );
    const results = terms.length > 0 ? fuse.search(terms.join(' ')) : [];
    return results.map(({ refIndex }) => items[refIndex]);
  };
}

/** Calls `findItems(isFuzzy)` with true only if there is no exact match. */
function searchWithCorrection(findItems) {
  const exactItems = findItems(false);
  const items = exactItems.length > 0 ? exactItems : findItems(true);
  return { items, isSpellingCorrected: items.length > exactItems.length };
}

/** Returns the parts that fit one of `products`, each with those products listed first. */
function findFittingParts(spareParts, products) {
  const materialNumbers = new Set(products.map((product) => product.materialNumber));
  return spareParts.flatMap((part) => {
    const matches = part.fitsProducts.filter(({ materialNumber }) =>
      materialNumbers.has(materialNumber),
    );
    return matches.length > 0
      ? { ...part, fitsProducts: mergeProducts([...matches, ...part.fitsProducts]) }
      : [];
  });
}

/** Returns a function that answers a query like the server's search, with all matches at once. */
export function createSparePartSearch(spareParts) {
  const products = mergeProducts(spareParts.flatMap((part) => part.fitsProducts));
  const findPartsByName = createWordFinder(spareParts, (part) => part.name);
  const findProductsByName = createWordFinder(products, (product) => product.name);

  return function searchSpareParts(query) {
    return searchWithCorrection((isFuzzy) =>
      mergeSpareParts([
        ...filterByNumberPrefix(spareParts, 'partNumber', query),
        ...findFittingParts(spareParts, filterByNumberPrefix(products, 'materialNumber', query)),
        ...findPartsByName(query, isFuzzy),
        ...findFittingParts(spareParts, findProductsByName(query, isFuzzy)),
      ]),
    );
  };
}

/** Like `createSparePartSearch`. An empty query lists all products. */
export function createProductSearch(products) {
  const findByWords = createWordFinder(
    products,
    ({ name, category }) => `${name} ${category ?? ''}`,
  );

  return function searchProducts(query) {
    if (!query) {
      return { items: products, isSpellingCorrected: false };
    }
    return searchWithCorrection((isFuzzy) =>
      mergeProducts([
        ...filterByNumberPrefix(products, 'materialNumber', query),
        ...findByWords(query, isFuzzy),
      ]),
    );
  };
}
