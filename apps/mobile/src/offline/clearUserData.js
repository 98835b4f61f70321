import { deleteEarlierResults } from './catalog/availableCatalog';
import { getDraftPhotoDirectory } from './draftPhotos';
import { deleteUserDrafts } from './draftStore';
import { deleteRecentEntries } from './library/recentProducts';
import { deletePartsLists } from './partsListStore';
import { projectQueue } from './projects/projectQueue';
import { clearPersistedQueries } from './queryCachePersister';
import { deleteScanHistory } from './scans/scanHistoryStore';
import { scanQueue } from './scans/scanQueues';

/** Runs at sign-out. Unsent items and parts lists exist nowhere else, so only a deletion removes them. */
export function clearUserData({ fileSystem }, userId, signOutReason) {
  if (signOutReason === 'accountDeleted') {
    deletePartsLists(userId);
    projectQueue.setItems(userId, []);
    scanQueue.setItems(userId, []);
  }
  deleteUserDrafts(userId);
  deleteRecentEntries(userId);
  deleteScanHistory(userId);
  return Promise.all([
    clearPersistedQueries(),
    deleteEarlierResults(),
    fileSystem.deleteDirectory(getDraftPhotoDirectory(userId)),
  ]);
}
