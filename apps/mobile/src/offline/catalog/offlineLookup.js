import { summarizeProduct } from '../../utils/summarizeProduct';
import { listCopyEntries, loadProductCopy } from '../library/productCopies';
import { loadAvailableCatalog } from './availableCatalog';
import { loadOfflineCatalog } from './snapshotFile';

/** Keeps the files of `copy`, and its `updatedAt`, so that it still counts as outdated. */
function applyNewerData(copy, product) {
  const { name, series, finish, category, ean, specs, specLabels, safetyNotices } = product;
  const copiedParts = new Map(copy.spareParts.map((part) => [part.partNumber, part]));
  const spareParts = product.spareParts.map((part) => {
    const { imageUrl, thumbnailUrl } = copiedParts.get(part.partNumber) ?? part;
    return { ...part, imageUrl, thumbnailUrl };
  });
  const { otherFinishes } = product;
  return {
    ...copy,
    name,
    series,
    finish,
    category,
    ean,
    specs,
    specLabels,
    safetyNotices,
    otherFinishes,
    spareParts,
  };
}

/** Resolves to the newest data of the snapshot and the saved or viewed copy, or to null. */
export async function loadOfflineProduct(fileSystem, userId, materialNumber) {
  const [catalog, copy] = await Promise.all([
    loadOfflineCatalog(fileSystem),
    loadProductCopy(fileSystem, userId, materialNumber),
  ]);
  const product = catalog?.findProduct(materialNumber) ?? null;
  return copy && product?.updatedAt > copy.updatedAt
    ? applyNewerData(copy, product)
    : (copy ?? product);
}

/** A copy counts only if the snapshot has no product with `gtin`. */
async function listMaterialNumbers(fileSystem, userId, gtin) {
  const materialNumbers = (await loadOfflineCatalog(fileSystem))?.listMaterialNumbers(gtin) ?? [];
  return materialNumbers.length > 0
    ? materialNumbers
    : listCopyEntries(userId)
        .filter((entry) => entry.gtin === gtin)
        .map((entry) => entry.materialNumber);
}

/**
 * Resolves to all products with `gtin` or, if there are none, to the one with `materialNumber`.
 * Each is a summary with its `safetyNotices`.
 */
export async function findOfflineProducts(fileSystem, userId, { gtin, materialNumber }) {
  const gtinMatches = gtin
    ? await listMaterialNumbers(fileSystem, userId, gtin.padStart(14, '0'))
    : [];
  const materialNumbers =
    gtinMatches.length > 0 || !materialNumber ? gtinMatches : [materialNumber];
  const products = await Promise.all(
    materialNumbers.map((number) => loadOfflineProduct(fileSystem, userId, number)),
  );
  return products
    .filter(Boolean)
    .map((product) => ({ ...summarizeProduct(product), safetyNotices: product.safetyNotices }));
}

/** Resolves to the part with its current `successor`, or to null. */
export async function findOfflineSparePart(fileSystem, userId, partNumber) {
  return (await loadAvailableCatalog(fileSystem, userId))?.findSparePart(partNumber) ?? null;
}
