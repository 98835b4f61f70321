import { createPersistentStore } from '../persistentStore';

/**
 * Describes the catalog snapshot on the phone, which all users share. `snapshotFile` is null or
 * `{path, etag, sizeBytes, confirmedAt}`, where `confirmedAt` is the time of the last 200 or 304.
 */
export const useSnapshotStore = createPersistentStore('catalogSnapshot', { snapshotFile: null });

export function getSnapshotFile() {
  return useSnapshotStore.getState().snapshotFile;
}
