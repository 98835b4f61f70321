import { normalizeIdentifier } from '../../utils/normalizeIdentifier';
import { omitKey } from '../../utils/omitKey';
import { createPersistentStore } from '../persistentStore';

/**
 * The index of the products on the phone, newest first. Their payloads are files, because
 * AsyncStorage holds only 6 MB on Android. All accounts on the phone share `savedEntries`.
 */
export const useLibraryStore = createPersistentStore('library', {
  savedEntries: [],
  recentEntriesByAccount: {},
  needsCleanup: false,
});

/** An index entry is a product summary, with the keys to find it by and its payload's path. */
export function createIndexEntry(product, payloadPath) {
  return {
    materialNumber: product.materialNumber,
    name: product.name,
    category: product.category,
    imageUrl: product.imageUrls[0] ?? null,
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

export function getRecentEntries(userId) {
  return useLibraryStore.getState().recentEntriesByAccount[userId] ?? [];
}

export function deleteRecentEntries(userId) {
  useLibraryStore.setState(({ recentEntriesByAccount }) => ({
    recentEntriesByAccount: omitKey(recentEntriesByAccount, userId),
  }));
}
