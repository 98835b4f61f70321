import * as cases from '../../../../../services/api/test/catalog/search/query-cases';
import { convertResponsesToSnapshot } from '../catalog/convertResponsesToSnapshot';
import { searchProducts, searchSpareParts } from './searchSnapshot';

const snapshot = convertResponsesToSnapshot({
  manufacturerName: cases.MANUFACTURER_NAME,
  synonyms: cases.SYNONYMS,
  products: cases.PRODUCTS,
  spareParts: cases.SPARE_PARTS.map(({ materialNumbers, successorNumber, ...part }) => ({
    ...part,
    successor: successorNumber && { partNumber: successorNumber },
    fitsProducts: materialNumbers.map((materialNumber) => ({ materialNumber })),
  })),
});

function listNumbers(items) {
  return items.map((item) => item.partNumber ?? item.materialNumber);
}

describe.each([
  ['searchSpareParts', searchSpareParts, cases.SPARE_PART_CASES],
  ['searchProducts', searchProducts, cases.PRODUCT_CASES],
])('%s', (functionName, searchItems, queryCases) => {
  it.each(queryCases.map(([query, numbers, fields]) => [query, numbers, fields]))(
    'for %j finds %j',
    (query, expectedNumbers, expectedFields) => {
      const results = searchItems(snapshot, { query });

      expect({ ...results, items: listNumbers(results.items) }).toEqual({
        items: expectedNumbers,
        matchCount: expectedNumbers.length,
        isSpellingCorrected: false,
        ignoredWords: [],
        ...expectedFields,
      });
    },
  );
});

it.each(cases.FITTING_PRODUCT_CASES)('lists the products for %j as %j', (query, expected) => {
  const [part] = searchSpareParts(snapshot, { query }).items;

  expect(listNumbers(part.fitsProducts)).toEqual(expected);
});

it.each([
  [{ query: '', series: 'Lagora' }, ['458.103.00.1', '02693AL0']],
  [{ query: '', series: 'Lagora', category: 'Keramik' }, ['02693AL0']],
  [{ query: 'Armatur', series: 'Arco' }, ['34200000']],
])('filters the products by %j', (search, expectedNumbers) => {
  expect(listNumbers(searchProducts(snapshot, search).items)).toEqual(expectedNumbers);
});
