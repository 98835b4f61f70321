/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const productIndexesBySnapshot = new WeakMap();

/**
 * @param {Schemas['CatalogSnapshot']} snapshot
 * @returns {Schemas['ProductSummary']}
 */
export function readProductSummary({ products }, index) {
  return {
    materialNumber: products.materialNumber[index],
    name: products.name[index],
    series: products.series[index],
    finish: products.finish[index],
    category: products.category[index],
    imageUrl: null,
  };
}

function readPartReference({ spareParts }, index) {
  const { partNumber, name } = spareParts;
  return { partNumber: partNumber[index], name: name[index], imageUrl: null, thumbnailUrl: null };
}

/** Returns the indexes of the part's successors, the current one last. */
export function listSuccessorIndexes({ spareParts }, partIndex) {
  const indexes = [];
  let index = spareParts.successorIndex[partIndex];
  while (index !== null && !indexes.includes(index)) {
    indexes.push(index);
    index = spareParts.successorIndex[index];
  }
  return indexes;
}

/** Returns a part with its current `successor`, and without its products. */
export function readSparePart(snapshot, index) {
  const successorIndex = listSuccessorIndexes(snapshot, index).pop();
  const successor =
    successorIndex === undefined ? null : readPartReference(snapshot, successorIndex);
  return { ...readPartReference(snapshot, index), successor };
}

function groupProductsByPart(snapshot) {
  const { products, spareParts, fits } = snapshot;
  const groups = spareParts.name.map(() => []);
  products.fitIndexes.forEach((fitIndexes, productIndex) => {
    for (let index = 0; index < fitIndexes.length; index += 1) {
      const group = groups[fits.sparePartIndex[fitIndexes[index]]];
      if (group.length === 0 || group[group.length - 1] !== productIndex) {
        group.push(productIndex);
      }
    }
  });
  groups.forEach((group, partIndex) => {
    for (const successorIndex of listSuccessorIndexes(snapshot, partIndex)) {
      groups[successorIndex] = [...new Set([...groups[successorIndex], ...group])];
    }
  });
  return groups;
}

/** Returns each product of a part and of its predecessors once, in no order. Do not modify it. */
export function listFittingProductIndexes(snapshot, partIndex) {
  if (!productIndexesBySnapshot.has(snapshot)) {
    productIndexesBySnapshot.set(snapshot, groupProductsByPart(snapshot));
  }
  return productIndexesBySnapshot.get(snapshot)[partIndex];
}
