import { randomUUID } from 'expo-crypto';
import { useSessionStore } from '../../auth/sessionStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { omitKey } from '../../utils/omitKey';
import { deleteUnreferencedFiles } from '../files/deleteUnreferencedFiles';
import { createPersistentStore } from '../persistentStore';
import { createIndexEntry, findEntry, omitEntry, useLibraryStore } from './libraryStore';

const PAYLOADS_DIRECTORY = 'recent-products';
const NO_ENTRIES = [];

export const MAX_RECENT_PRODUCT_COUNT = 50;

/** The index entries of the products that each user viewed, newest first. */
export const useRecentProductStore = createPersistentStore('recentProducts', {
  entriesByUserId: {},
});

const enqueueWrite = createTaskQueue();

export function getRecentEntries(userId) {
  return useRecentProductStore.getState().entriesByUserId[userId] ?? NO_ENTRIES;
}

async function writeRecentProduct(fileSystem, userId, product) {
  let entry = findEntry(getRecentEntries(userId), product.materialNumber);
  if (product.missingFileCounts) {
    // A payload would only repeat the snapshot.
    entry = createIndexEntry(product, null);
  } else if (!entry?.payloadPath || entry.updatedAt !== product.updatedAt) {
    entry = createIndexEntry(product, `${PAYLOADS_DIRECTORY}/${randomUUID()}.json`);
    await fileSystem.writeText(entry.payloadPath, JSON.stringify(product));
  }

  // The user may have signed out during the write.
  if (useSessionStore.getState().user?.id === userId) {
    const entries = [entry, ...omitEntry(getRecentEntries(userId), product.materialNumber)];
    await useRecentProductStore.setState(({ entriesByUserId }) => ({
      entriesByUserId: { ...entriesByUserId, [userId]: entries.slice(0, MAX_RECENT_PRODUCT_COUNT) },
    }));
  }
}

/** Deletes the payloads that were evicted or replaced, or whose user has signed out. */
export function cleanUpRecentProducts(fileSystem) {
  return enqueueWrite(() => {
    const entries = Object.values(useRecentProductStore.getState().entriesByUserId).flat();
    const payloadPaths = entries.map((entry) => entry.payloadPath);
    return deleteUnreferencedFiles(fileSystem, PAYLOADS_DIRECTORY, payloadPaths);
  });
}

/** The payload keeps the URLs that the snapshot lacks, so cached pictures still show offline. */
export async function recordRecentProduct(fileSystem, userId, product) {
  await enqueueWrite(() => writeRecentProduct(fileSystem, userId, product));
  await cleanUpRecentProducts(fileSystem);
}

/** Keeps the entries of all users for which `isRetained(entry)` is true. */
export function filterRecentEntries(isRetained) {
  useRecentProductStore.setState(({ entriesByUserId }) => ({
    entriesByUserId: Object.fromEntries(
      Object.entries(entriesByUserId).map(([userId, entries]) => [
        userId,
        entries.filter(isRetained),
      ]),
    ),
  }));
}

export function deleteRecentEntries(userId) {
  useRecentProductStore.setState(({ entriesByUserId }) => ({
    entriesByUserId: omitKey(entriesByUserId, userId),
  }));
}

/** Version 1.0 kept these entries in the library's store. */
export async function migrateRecentEntries() {
  const { recentEntriesByAccount, ...libraryState } = useLibraryStore.getState();
  if (recentEntriesByAccount) {
    await useRecentProductStore.setState({ entriesByUserId: recentEntriesByAccount });
    await useLibraryStore.setState(libraryState, true);
  }
}
