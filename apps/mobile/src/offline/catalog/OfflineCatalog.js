import { normalizeIdentifier } from '../../utils/normalizeIdentifier';
import { listWords } from '../search/searchRules';
import { listFittingProductIndexes, readProductSummary, readSparePart } from './snapshotRows';

// The length of `fitsProducts` in the server's response.
const MAX_LISTED_PRODUCT_COUNT = 5;

function createIndexesByKey(identifiers) {
  return new Map(identifiers.map((identifier, index) => [normalizeIdentifier(identifier), index]));
}

function findIndexes(column, isMatch) {
  const indexes = [];
  column.forEach((value, index) => {
    if (isMatch(value, index)) {
      indexes.push(index);
    }
  });
  return indexes;
}

/** Compares code units, which is much faster than a collator on Hermes. */
function sortByKey(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

function countProducts(names) {
  const countsByName = new Map();
  for (const name of names.filter(Boolean)) {
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  }
  return [...countsByName].map(([name, productCount]) => ({ name, productCount, imageUrl: null }));
}

/** Reads a snapshot's columns in the shapes of the API's responses. */
export class OfflineCatalog {
  /** `isPartial` marks a snapshot that the phone built from its own copies. */
  constructor(snapshot, { isPartial = false } = {}) {
    this.snapshot = snapshot;
    this.isPartial = isPartial;
  }

  findProductIndex(materialNumber) {
    this.productIndexesByKey ??= createIndexesByKey(this.snapshot.products.materialNumber);
    return this.productIndexesByKey.get(normalizeIdentifier(materialNumber));
  }

  findSparePartIndex(partNumber) {
    this.partIndexesByKey ??= createIndexesByKey(this.snapshot.spareParts.partNumber);
    return this.partIndexesByKey.get(normalizeIdentifier(partNumber));
  }

  /** Returns undefined for a product that is not in the catalog. */
  getUpdatedAt(materialNumber) {
    return this.snapshot.products.updatedAt[this.findProductIndex(materialNumber)];
  }

  /** `gtin` has 14 digits. The order is that of the server's lookup. */
  listMaterialNumbers(gtin) {
    const { id, ean, materialNumber } = this.snapshot.products;
    return findIndexes(ean, (value) => value?.padStart(14, '0') === gtin)
      .sort((first, second) => id[first] - id[second])
      .map((index) => materialNumber[index]);
  }

  /** The snapshot has no files, so `missingFileCounts` says how many the server has. */
  findProduct(materialNumber) {
    const index = this.findProductIndex(materialNumber);
    if (index === undefined) {
      return null;
    }
    const { products, safetyNotices } = this.snapshot;
    return {
      ...readProductSummary(this.snapshot, index),
      ean: products.ean[index],
      modelNumber: products.modelNumber[index],
      otherFinishes: this.listOtherFinishes(index),
      specs: Object.fromEntries(products.specs[index]),
      specLabels: products.specs[index].map(([label]) => label),
      safetyNotices: safetyNotices.filter((notice) => notice.productIndex === index),
      spareParts: products.fitIndexes[index].map((fitIndex) => this.readFit(fitIndex)),
      updatedAt: products.updatedAt[index],
      imageUrls: [],
      thumbnailUrl: null,
      imagesSizeBytes: 0,
      media: [],
      explodedDrawings: [],
      missingFileCounts: {
        images: products.imageCount[index],
        videos: products.videoCount[index],
        documents: products.documentCount[index],
      },
    };
  }

  findSparePart(partNumber) {
    const products = this.listFittingProducts(partNumber);
    return (
      products && {
        ...readSparePart(this.snapshot, this.findSparePartIndex(partNumber)),
        fitsProducts: products.slice(0, MAX_LISTED_PRODUCT_COUNT),
        fitsProductCount: products.length,
        hasUnknownProducts: this.isPartial,
      }
    );
  }

  /** Includes the products of the part's predecessors. Returns null for an unknown part. */
  listFittingProducts(partNumber) {
    const index = this.findSparePartIndex(partNumber);
    return index === undefined
      ? null
      : this.readSummaries(listFittingProductIndexes(this.snapshot, index));
  }

  listCategories() {
    return sortByKey(countProducts(this.snapshot.products.category), ({ name }) => name);
  }

  listSeries({ category, query }) {
    const { products } = this.snapshot;
    const names = products.series.filter(
      (name, index) => !category || products.category[index] === category,
    );
    const queryText = listWords(query).join('');
    const matches = countProducts(names).filter(({ name }) =>
      listWords(name).join('').includes(queryText),
    );
    return sortByKey(matches, ({ name }) => name.toLowerCase().normalize('NFD'));
  }

  listOtherFinishes(productIndex) {
    const { modelNumber } = this.snapshot.products;
    const isOtherFinish = (value, index) =>
      value !== null && value === modelNumber[productIndex] && index !== productIndex;
    return this.readSummaries(findIndexes(modelNumber, isOtherFinish));
  }

  readSummaries(productIndexes) {
    return sortByKey(
      productIndexes.map((index) => readProductSummary(this.snapshot, index)),
      ({ materialNumber }) => normalizeIdentifier(materialNumber),
    );
  }

  readFit(fitIndex) {
    const { fits } = this.snapshot;
    return {
      ...readSparePart(this.snapshot, fits.sparePartIndex[fitIndex]),
      position: fits.position[fitIndex],
      validFrom: fits.validFrom[fitIndex],
      validTo: fits.validTo[fitIndex],
    };
  }
}
