import { findEntry, getRecentEntries, getSavedEntries } from './libraryStore';
import { upgradePayload } from './upgradePayload';

/** Resolves to null if the file is missing. */
export async function readPayload(fileSystem, entry) {
  const product = JSON.parse(await fileSystem.readText(entry.payloadPath));
  return product && upgradePayload(product);
}

/**
 * Returns a summary of each product that is saved, or that `userId` viewed recently.
 * A saved copy takes precedence, because its files are on the phone. Reads no payload.
 */
export function listOfflineProducts(userId) {
  const savedEntries = getSavedEntries();
  const savedKeys = new Set(savedEntries.map((entry) => entry.materialKey));
  return [
    ...savedEntries,
    ...getRecentEntries(userId).filter((entry) => !savedKeys.has(entry.materialKey)),
  ];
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

/** Resolves to the product as the API returned it, or to null if it is not on the phone. */
export async function loadOfflineProduct(fileSystem, userId, materialNumber) {
  const entry = findEntry(listOfflineProducts(userId), materialNumber);
  return entry ? readPayload(fileSystem, entry) : null;
}

/** Reads every payload, so keep the result instead of calling this for each keystroke. */
export async function loadAllOfflineProducts(fileSystem, userId) {
  const products = [];
  for (const entry of listOfflineProducts(userId)) {
    products.push(await readPayload(fileSystem, entry));
  }
  return products.filter(Boolean);
}
