import { randomUUID } from 'expo-crypto';
import { useSessionStore } from '../../auth/sessionStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { deleteUnreferencedFiles } from '../files/deleteUnreferencedFiles';
import {
  createIndexEntry,
  findEntry,
  getRecentEntries,
  omitEntry,
  useLibraryStore,
} from './libraryStore';

const PAYLOADS_DIRECTORY = 'recent-products';

export const MAX_RECENT_PRODUCT_COUNT = 50;

const enqueueWrite = createTaskQueue();

async function writeRecentProduct(fileSystem, userId, product) {
  let entry = findEntry(getRecentEntries(userId), product.materialNumber);
  if (entry?.updatedAt !== product.updatedAt) {
    entry = createIndexEntry(product, `${PAYLOADS_DIRECTORY}/${randomUUID()}.json`);
    await fileSystem.writeText(entry.payloadPath, JSON.stringify(product));
  }

  // The user may have signed out during the write.
  if (useSessionStore.getState().user?.id === userId) {
    const entries = [entry, ...omitEntry(getRecentEntries(userId), product.materialNumber)];
    useLibraryStore.setState(({ recentEntriesByAccount }) => ({
      recentEntriesByAccount: {
        ...recentEntriesByAccount,
        [userId]: entries.slice(0, MAX_RECENT_PRODUCT_COUNT),
      },
    }));
  }
}

/** Deletes the payloads that were evicted or replaced, or whose account has signed out. */
export function cleanUpRecentProducts(fileSystem) {
  return enqueueWrite(() => {
    const entries = Object.values(useLibraryStore.getState().recentEntriesByAccount).flat();
    const payloadPaths = entries.map((entry) => entry.payloadPath);
    return deleteUnreferencedFiles(fileSystem, PAYLOADS_DIRECTORY, payloadPaths);
  });
}

/** Keeps the text and the parts of a viewed product, without its files. */
export async function recordRecentProduct(fileSystem, userId, product) {
  await enqueueWrite(() => writeRecentProduct(fileSystem, userId, product));
  await cleanUpRecentProducts(fileSystem);
}
