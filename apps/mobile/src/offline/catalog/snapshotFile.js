import { randomUUID } from 'expo-crypto';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { deleteUnreferencedFiles } from '../files/deleteUnreferencedFiles';
import { requireFreeSpace } from '../files/requireFreeSpace';
import { OfflineCatalog } from './OfflineCatalog';
import { getSnapshotFile, useSnapshotStore } from './snapshotStore';

const SNAPSHOT_DIRECTORY = 'catalog';

export const SNAPSHOT_FORMAT_VERSION = 1;

// A read must not overlap with the deletion of the file that a new snapshot replaces.
const enqueueFileAccess = createTaskQueue();

let cache = { path: null, catalog: null };

/** Returns null if `text` is incomplete or has another format. */
export function parseSnapshot(text) {
  try {
    const snapshot = JSON.parse(text);
    return snapshot.formatVersion === SNAPSHOT_FORMAT_VERSION ? snapshot : null;
  } catch {
    return null;
  }
}

/** Resolves to null without a readable snapshot. Parses the file on first use only. */
export function loadOfflineCatalog(fileSystem) {
  return enqueueFileAccess(async () => {
    const path = getSnapshotFile()?.path ?? null;
    if (path !== cache.path) {
      const snapshot = path && parseSnapshot(await fileSystem.readText(path).catch(() => null));
      cache = { path, catalog: snapshot && new OfflineCatalog(snapshot) };
    }
    if (path && !cache.catalog) {
      // Discards the ETag, so that the next renewal downloads the snapshot again.
      useSnapshotStore.setState({ snapshotFile: null });
    }
    return cache.catalog;
  });
}

/** Writes `text` to a new file and updates the store last, so a failure keeps the previous one. */
export function storeSnapshot(fileSystem, text, { snapshot, etag, confirmedAt }) {
  return enqueueFileAccess(async () => {
    const path = `${SNAPSHOT_DIRECTORY}/${randomUUID()}.json`;
    await requireFreeSpace(fileSystem, text.length);
    await fileSystem.writeText(path, text);
    const sizeBytes = await fileSystem.getFileSize(path);
    cache = { path, catalog: new OfflineCatalog(snapshot) };
    await useSnapshotStore.setState({ snapshotFile: { path, etag, sizeBytes, confirmedAt } });
    await deleteUnreferencedFiles(fileSystem, SNAPSHOT_DIRECTORY, [path]);
  });
}
