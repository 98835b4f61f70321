import { convertResponsesToSnapshot } from '../../../src/offline/catalog/convertResponsesToSnapshot';
import { createPage, getCollection } from '../collections';
import { listSpareParts } from './catalog';
import { summarizeProduct } from './products';

function searchByName(records, query) {
  const matches = records.filter((record) => record.name.includes(query.q ?? ''));
  return {
    ...createPage(matches, query),
    matchCount: query.q ? matches.length : null,
    isSpellingCorrected: false,
    ignoredWords: [],
    indexVersion: query.q ? String(getCollection('products').length) : null,
  };
}

function listProducts({ category, series }) {
  return getCollection('products')
    .filter((product) => !category || product.category === category)
    .filter((product) => !series || product.series === series)
    .map(summarizeProduct);
}

function listGroups(fieldName, query) {
  const values = listProducts(query).flatMap((product) => product[fieldName] ?? []);
  const groups = [...new Set(values)]
    .filter((name) => name.includes(query.q ?? ''))
    .map((name) => ({
      name,
      productCount: values.filter((value) => value === name).length,
      imageUrl: null,
    }));
  return createPage(groups, query);
}

export const handlers = {
  'GET /catalog-snapshot': () =>
    convertResponsesToSnapshot({ products: getCollection('products') }),
  'GET /product-categories': ({ query }) => listGroups('category', query),
  'GET /product-series': ({ query }) => listGroups('series', query),
  'GET /products': ({ query }) => searchByName(listProducts(query), query),
  'GET /spare-parts': ({ query }) => searchByName(listSpareParts(), query),
};
