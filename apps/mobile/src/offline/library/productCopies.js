import { findEntry, getSavedEntries } from './libraryStore';
import { getRecentEntries } from './recentProducts';
import { upgradePayload } from './upgradePayload';

/** Resolves to null if the file is missing. */
export async function readPayload(fileSystem, entry) {
  const product = JSON.parse(await fileSystem.readText(entry.payloadPath));
  return product && upgradePayload(product);
}

/**
 * Returns the index entry of each payload that is saved, or that `userId` viewed recently. A saved
 * copy precedes a viewed one of the same product, because its files are on the phone.
 */
export function listCopyEntries(userId) {
  return [...getSavedEntries(), ...getRecentEntries(userId).filter((entry) => entry.payloadPath)];
}

/** Resolves to the product as the API returned it, or to null without a copy. */
export async function loadProductCopy(fileSystem, userId, materialNumber) {
  const entry = findEntry(listCopyEntries(userId), materialNumber);
  return entry ? readPayload(fileSystem, entry) : null;
}
