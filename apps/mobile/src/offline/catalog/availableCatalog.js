import AsyncStorage from '@react-native-async-storage/async-storage';
import { listCopyEntries, readPayload } from '../library/productCopies';
import { convertResponsesToSnapshot } from './convertResponsesToSnapshot';
import { OfflineCatalog } from './OfflineCatalog';
import { loadOfflineCatalog } from './snapshotFile';

// Version 1.0 stored the results of earlier searches under this key.
const EARLIER_RESULTS_KEY = 'fitterly.earlierResults';

let cache = { key: null, catalog: null };

async function createPartialCatalog(fileSystem, entries, earlierResults) {
  const copies = await Promise.all(entries.map((entry) => readPayload(fileSystem, entry)));
  const products = [...copies.filter(Boolean), ...(earlierResults?.products ?? [])];
  const spareParts = earlierResults?.spareParts ?? [];
  return products.length + spareParts.length > 0
    ? new OfflineCatalog(convertResponsesToSnapshot({ products, spareParts }), { isPartial: true })
    : null;
}

async function loadPartialCatalog(fileSystem, userId) {
  const entries = listCopyEntries(userId);
  const storedResults = JSON.parse(await AsyncStorage.getItem(EARLIER_RESULTS_KEY))?.state;
  const earlierResults = storedResults?.accountId === userId ? storedResults : null;
  const key = JSON.stringify([earlierResults, entries.map((entry) => entry.payloadPath)]);
  if (key !== cache.key) {
    cache = { key, catalog: await createPartialCatalog(fileSystem, entries, earlierResults) };
  }
  return cache.catalog;
}

/**
 * Resolves to the downloaded catalog. Until the first download, it resolves to a partial one of the
 * saved and viewed products and the earlier search results, or to null without any.
 */
export async function loadAvailableCatalog(fileSystem, userId) {
  return (await loadOfflineCatalog(fileSystem)) ?? loadPartialCatalog(fileSystem, userId);
}

export function deleteEarlierResults() {
  return AsyncStorage.removeItem(EARLIER_RESULTS_KEY);
}
