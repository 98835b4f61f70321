import { findEntry } from './libraryStore';
import { listCopyEntries } from './productCopies';

export function listOfflineProducts(userId) {
  const entries = listCopyEntries(userId);
  return entries.filter((entry) => findEntry(entries, entry.materialNumber) === entry);
}

/** Returns the summaries with `gtin` or, if there are none, the one with `materialNumber`. */
export function findOfflineProducts(userId, { gtin, materialNumber }) {
  const entries = listOfflineProducts(userId);
  const gtinMatches = gtin ? entries.filter((entry) => entry.gtin === gtin.padStart(14, '0')) : [];
  if (gtinMatches.length > 0 || !materialNumber) {
    return gtinMatches;
  }
  const entry = findEntry(entries, materialNumber);
  return entry ? [entry] : [];
}
