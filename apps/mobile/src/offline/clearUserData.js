import { getDraftPhotoDirectory } from './draftPhotos';
import { deleteUserDrafts } from './draftStore';
import { deleteRecentEntries } from './library/libraryStore';
import { clearPersistedQueries } from './queryCachePersister';
import { deleteScanHistory } from './scans/scanHistoryStore';
import { deleteEarlierResults } from './search/earlierResultsStore';

/** Runs at sign-out. Unsent items and parts lists exist nowhere else, so they stay on the phone. */
export function clearUserData({ fileSystem }, userId) {
  deleteUserDrafts(userId);
  deleteRecentEntries(userId);
  deleteScanHistory(userId);
  deleteEarlierResults();
  return Promise.all([
    clearPersistedQueries(),
    fileSystem.deleteDirectory(getDraftPhotoDirectory(userId)),
  ]);
}
