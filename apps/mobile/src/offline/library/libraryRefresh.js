import { ApiError } from '../../api/ApiError';
import * as productsService from '../../services/products.service';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { normalizeIdentifier } from '../../utils/normalizeIdentifier';
import { loadOfflineCatalog } from '../catalog/snapshotFile';
import { getSnapshotFile } from '../catalog/snapshotStore';
import { findEntry, getSavedEntries, markEntryRemoved, useLibraryStore } from './libraryStore';
import { filterRecentEntries } from './recentProducts';
import { deleteReplacedFiles, saveProduct } from './savedProducts';
import { findJob } from './saveJobStore';

const enqueueRefresh = createTaskQueue();

/** Replaces the saved copy of `product` if that is older. */
export async function updateSavedCopy(fileSystem, product) {
  const entry = findEntry(getSavedEntries(), product.materialNumber);
  if (entry && entry.updatedAt < product.updatedAt && !product.missingFileCounts) {
    const { includesVideos } = findJob(product.materialNumber) ?? entry;
    await saveProduct(fileSystem, product, includesVideos);
  }
}

/** Marks the saved copy of a product that has left the catalog, and discards its viewed copy. */
export function recordProductRemoval(materialNumber) {
  markEntryRemoved(materialNumber);
  filterRecentEntries((entry) => entry.materialKey !== normalizeIdentifier(materialNumber));
}

function listDifferingEntries(catalog) {
  return getSavedEntries().filter((entry) => {
    const updatedAt = catalog.getUpdatedAt(entry.materialNumber);
    return updatedAt ? entry.updatedAt < updatedAt : !entry.isRemoved;
  });
}

/** The server decides, because a product can be newer than the snapshot. */
async function refreshEntry(fileSystem, { materialNumber }) {
  try {
    await updateSavedCopy(fileSystem, await productsService.getProduct(materialNumber));
  } catch (error) {
    if (error.code !== 'PRODUCT_NOT_FOUND') {
      throw error;
    }
    recordProductRemoval(materialNumber);
  }
}

async function refreshCopies(fileSystem) {
  const snapshotPath = getSnapshotFile()?.path;
  const isCompared = snapshotPath === useLibraryStore.getState().comparedSnapshotPath;
  const catalog = isCompared ? null : await loadOfflineCatalog(fileSystem);
  if (!catalog) {
    return;
  }

  filterRecentEntries((entry) => catalog.getUpdatedAt(entry.materialNumber));
  for (const entry of listDifferingEntries(catalog)) {
    await refreshEntry(fileSystem, entry);
  }
  await deleteReplacedFiles(fileSystem);
  if (listDifferingEntries(catalog).length === 0) {
    useLibraryStore.setState({ comparedSnapshotPath: snapshotPath });
  }
}

/**
 * Brings the saved and viewed products up to the snapshot. A failed request ends the refresh, and
 * the next one continues with what is still outdated.
 */
export async function refreshLibrary(fileSystem) {
  try {
    await enqueueRefresh(() => refreshCopies(fileSystem));
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}
