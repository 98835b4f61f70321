import { ApiError } from '../../api/ApiError';
import * as productsService from '../../services/products.service';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { findEntry, getSavedEntries } from './libraryStore';
import { deleteReplacedFiles, saveProduct } from './savedProducts';

const VERSION_BATCH_SIZE = 100;

const enqueueRefresh = createTaskQueue();

/** Returns the index entry of the saved copy if it is older than `updatedAt`. */
export function findOutdatedEntry({ materialNumber, updatedAt }) {
  const entry = findEntry(getSavedEntries(), materialNumber);
  return entry && entry.updatedAt < updatedAt ? entry : undefined;
}

async function listChangedVersions() {
  const materialNumbers = getSavedEntries().map((entry) => entry.materialNumber);
  const versions = [];
  for (let index = 0; index < materialNumbers.length; index += VERSION_BATCH_SIZE) {
    const batch = materialNumbers.slice(index, index + VERSION_BATCH_SIZE);
    versions.push(...(await productsService.listProductVersions(batch)).items);
  }
  return versions.filter(findOutdatedEntry);
}

async function refreshChangedProducts(fileSystem) {
  const changedVersions = await listChangedVersions();
  for (const { materialNumber } of changedVersions) {
    const product = await productsService.getProduct(materialNumber);
    // The user may have deleted the product during the request.
    const entry = findOutdatedEntry(product);
    if (entry) {
      await saveProduct(fileSystem, product, entry.includesVideos);
    }
  }
  if (changedVersions.length > 0) {
    await deleteReplacedFiles(fileSystem);
  }
}

/**
 * Updates the saved products that changed in the catalog, and keeps those that have left it.
 * A failed request ends the refresh, and the next one continues with what is still outdated.
 */
export async function refreshLibrary(fileSystem) {
  try {
    await enqueueRefresh(() => refreshChangedProducts(fileSystem));
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}
