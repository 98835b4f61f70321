import Fuse from 'fuse.js';
import { normalizeIdentifier } from '../../utils/normalizeIdentifier';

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

function hasNumberPrefix(number, query) {
  const key = normalizeIdentifier(query);
  return key !== '' && normalizeIdentifier(number).startsWith(key);
}

/** Numbers match exactly, since a similar one is another part. Typos count only without a match. */
function createSearch(items, { getText, findByNumber }) {
  const fuse = new Fuse(
    items.map((item) => listWords(getText(item)).join(' ')),
    FUSE_OPTIONS,
  );

  function findByWords(words, isFuzzy) {
    // In Fuse's extended syntax, a leading apostrophe asks for an exact substring.
    const terms = words.map((word) =>
      isFuzzy && CORRECTABLE_WORD_PATTERN.test(word) ? word : `'${word}`,
    );
    const results = terms.length > 0 ? fuse.search(terms.join(' ')) : [];
    return results.map(({ refIndex }) => items[refIndex]);
  }

  return function searchItems(query) {
    const words = listWords(query);
    const matches = [...new Set([...findByNumber(query), ...findByWords(words, false)])];
    if (matches.length > 0) {
      return { items: matches, isSpellingCorrected: false };
    }
    const similarItems = findByWords(words, true);
    return { items: similarItems, isSpellingCorrected: similarItems.length > 0 };
  };
}

function findFittingProduct(part, query) {
  return part.fitsProducts.find((product) => hasNumberPrefix(product.materialNumber, query));
}

function listSearchedProductFirst(part, query) {
  const product = findFittingProduct(part, query);
  return product ? { ...part, fitsProducts: [...new Set([product, ...part.fitsProducts])] } : part;
}

/** Returns a function that answers a query like the server's search, with all matches at once. */
export function createSparePartSearch(spareParts) {
  const searchItems = createSearch(spareParts, {
    getText: (part) => part.name,
    findByNumber: (query) => [
      ...spareParts.filter((part) => hasNumberPrefix(part.partNumber, query)),
      ...spareParts.filter((part) => findFittingProduct(part, query)),
    ],
  });

  return function searchSpareParts(query) {
    const result = searchItems(query);
    return { ...result, items: result.items.map((part) => listSearchedProductFirst(part, query)) };
  };
}

/** Like `createSparePartSearch`. An empty query lists all products. */
export function createProductSearch(products) {
  const searchItems = createSearch(products, {
    getText: ({ name, category }) => `${name} ${category ?? ''}`,
    findByNumber: (query) =>
      products.filter((product) => hasNumberPrefix(product.materialNumber, query)),
  });

  return function searchProducts(query) {
    return query ? searchItems(query) : { items: products, isSpellingCorrected: false };
  };
}
