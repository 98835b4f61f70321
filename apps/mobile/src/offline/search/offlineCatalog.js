/** Returns one array per value of `fieldName`, in the order of first occurrence. */
function groupRecords(records, fieldName) {
  const groups = new Map(records.map((record) => [record[fieldName], []]));
  for (const record of records) {
    groups.get(record[fieldName]).push(record);
  }
  return [...groups.values()];
}

/** Keeps the first record of each material number. */
export function mergeProducts(products) {
  return groupRecords(products, 'materialNumber').map(([product]) => product);
}

/** Keeps the first record of each part number, with the fitting products of all its records. */
export function mergeSpareParts(spareParts) {
  return groupRecords(spareParts, 'partNumber').map((records) => {
    const { partNumber, name, imageUrl, successor, fitsProductCount } = records[0];
    const isFirstComplete = records[0].fitsProducts.length === fitsProductCount;
    const fitsProducts = isFirstComplete
      ? records[0].fitsProducts
      : mergeProducts(records.flatMap((record) => record.fitsProducts));
    return { partNumber, name, imageUrl, successor, fitsProducts, fitsProductCount };
  });
}

/** Returns the parts of whole products as search results, whose `fitsProductCount` is unknown. */
export function extractSpareParts(products) {
  return products.flatMap(({ materialNumber, name, imageUrls, spareParts }) => {
    const fitsProducts = [{ materialNumber, name, imageUrl: imageUrls[0] }];
    return spareParts.map((part) => ({ ...part, fitsProducts }));
  });
}

/** Merges `spareParts`, and adds each successor that is known only through the part it replaces. */
export function createSparePartCatalog(spareParts) {
  const successors = spareParts
    .filter((part) => part.successor)
    .map((part) => ({ ...part.successor, successor: null, fitsProducts: [] }));
  return mergeSpareParts([...spareParts, ...successors]);
}
