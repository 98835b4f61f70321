import { normalizeIdentifier } from '../../utils/normalizeIdentifier';
import { summarizeProduct } from '../../utils/summarizeProduct';
import { createPersistentStore } from '../persistentStore';

/**
 * The index of the saved products, newest first, which all users of the phone share.
 * `comparedSnapshotPath` names the snapshot with which all of them are known to agree.
 */
export const useLibraryStore = createPersistentStore(
  'library',
  { savedEntries: [], needsCleanup: false, comparedSnapshotPath: null },
  { isInFile: true },
);

/** An index entry is a product summary, with the keys to find it by and its payload's path. */
export function createIndexEntry(product, payloadPath) {
  return {
    ...summarizeProduct(product),
    materialKey: normalizeIdentifier(product.materialNumber),
    gtin: product.ean?.padStart(14, '0') ?? null,
    updatedAt: product.updatedAt,
    payloadPath,
  };
}

export function findEntry(entries, materialNumber) {
  const materialKey = normalizeIdentifier(materialNumber);
  return entries.find((entry) => entry.materialKey === materialKey);
}

export function omitEntry(entries, materialNumber) {
  const omittedEntry = findEntry(entries, materialNumber);
  return entries.filter((entry) => entry !== omittedEntry);
}

export function getSavedEntries() {
  return useLibraryStore.getState().savedEntries;
}

/** Records that a saved product has left the catalog. Saving it again replaces the entry. */
export function markEntryRemoved(materialNumber) {
  const changedEntry = findEntry(getSavedEntries(), materialNumber);
  if (changedEntry && !changedEntry.isRemoved) {
    useLibraryStore.setState({
      savedEntries: getSavedEntries().map((entry) =>
        entry === changedEntry ? { ...entry, isRemoved: true } : entry,
      ),
    });
  }
}
