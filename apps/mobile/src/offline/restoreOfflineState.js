import { migrateRecentEntries } from './library/recentProducts';
import { restoreInterruptedSaves } from './library/saveJobStore';
import { restorePersistentStores } from './persistentStore';

export async function restoreOfflineState(fileSystem) {
  await restorePersistentStores(fileSystem);
  restoreInterruptedSaves();
  // Full storage must not prevent the start. The migration then runs again at the next one.
  await Promise.allSettled([migrateRecentEntries()]);
}
