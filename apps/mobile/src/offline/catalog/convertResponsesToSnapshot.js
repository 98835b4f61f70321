import {
  createCategoryWords,
  createProductWords,
  createSparePartWords,
  joinWords,
  NUMBER_MARK,
  splitWords,
} from '../search/searchRules';

/** Returns the first record of each value of `fieldName`. */
function removeDuplicates(records, fieldName) {
  const values = new Set();
  return records.filter(
    (record) => !values.has(record[fieldName]) && values.add(record[fieldName]),
  );
}

/** Returns one array for each of `fieldNames`, and one for each function of `computedFields`. */
function createTable(records, fieldNames, computedFields) {
  return Object.fromEntries([
    ...fieldNames.map((name) => [name, records.map((record) => record[name] ?? null)]),
    ...Object.entries(computedFields).map(([name, getValue]) => [name, records.map(getValue)]),
  ]);
}

function countMedia({ media = [] }, isVideo) {
  return media.filter(({ kind }) => (kind === 'video') === isVideo).length;
}

function createProductTable(products) {
  let fitCount = 0;
  return createTable(
    products,
    ['materialNumber', 'ean', 'name', 'series', 'finish', 'modelNumber', 'category'],
    {
      id: (product, index) => index,
      specs: ({ specs = {}, specLabels = Object.keys(specs) }) =>
        specLabels.map((label) => [label, specs[label]]),
      updatedAt: (product) => product.updatedAt ?? new Date(0).toISOString(),
      imageCount: (product) => product.imageUrls?.length ?? 0,
      videoCount: (product) => countMedia(product, true),
      documentCount: (product) => countMedia(product, false),
      fitIndexes: (product) => product.spareParts.map(() => fitCount++),
      words: createProductWords,
      categoryWords: createCategoryWords,
    },
  );
}

/** Gives a product summary those of `spareParts` that name it among their `fitsProducts`. */
function addSpareParts(product, spareParts) {
  const isFitting = ({ fitsProducts = [] }) =>
    fitsProducts.some(({ materialNumber }) => materialNumber === product.materialNumber);
  return { ...product, spareParts: product.spareParts ?? spareParts.filter(isFitting) };
}

/**
 * Puts products, product summaries and parts into the format of the server's snapshot, so that saved
 * copies are searchable before the first download.
 * @returns {import('../../api/schema').components['schemas']['CatalogSnapshot']}
 */
export function convertResponsesToSnapshot({
  products,
  spareParts = [],
  synonyms = [],
  manufacturerName = '',
}) {
  const allProducts = removeDuplicates(
    [...products, ...spareParts.flatMap((part) => part.fitsProducts ?? [])],
    'materialNumber',
  ).map((product) => addSpareParts(product, spareParts));
  const fits = allProducts.flatMap((product) => product.spareParts);
  const namedParts = [...spareParts, ...fits];
  const allParts = removeDuplicates(
    [...namedParts, ...namedParts.flatMap((part) => part.successor ?? [])],
    'partNumber',
  );
  const partIndexes = new Map(allParts.map((part, index) => [part.partNumber, index]));

  const productTable = createProductTable(allProducts);
  const partTable = createTable(allParts, ['partNumber', 'name'], {
    successorIndex: (part) => partIndexes.get(part.successor?.partNumber) ?? null,
    words: createSparePartWords,
  });
  const words = splitWords(
    [...productTable.words, ...productTable.categoryWords, ...partTable.words].join(''),
  );
  return {
    formatVersion: 1,
    manufacturerName,
    synonyms,
    vocabulary: joinWords(words.filter((word) => !word.startsWith(NUMBER_MARK)).sort()),
    products: productTable,
    spareParts: partTable,
    fits: createTable(fits, ['position', 'validFrom', 'validTo'], {
      sparePartIndex: (fit) => partIndexes.get(fit.partNumber),
    }),
    safetyNotices: allProducts.flatMap(({ safetyNotices = [] }, productIndex) =>
      safetyNotices.map((notice) => ({ ...notice, productIndex })),
    ),
  };
}
