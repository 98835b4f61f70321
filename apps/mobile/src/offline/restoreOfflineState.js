import { restorePersistentStores } from './persistentStore';

export async function restoreOfflineState(fileSystem) {
  await restorePersistentStores(fileSystem);
}
