import { deleteEarlierResults } from './catalog/availableCatalog';
import { getDraftPhotoDirectory } from './draftPhotos';
import { deleteUserDrafts } from './draftStore';
import { deleteRecentEntries } from './library/recentProducts';
import { clearPersistedQueries } from './queryCachePersister';
import { deleteScanHistory } from './scans/scanHistoryStore';

/** Runs at sign-out. Unsent items and parts lists exist nowhere else, so they stay on the phone. */
export function clearUserData({ fileSystem }, userId) {
  deleteUserDrafts(userId);
  deleteRecentEntries(userId);
  deleteScanHistory(userId);
  return Promise.all([
    clearPersistedQueries(),
    deleteEarlierResults(),
    fileSystem.deleteDirectory(getDraftPhotoDirectory(userId)),
  ]);
}
