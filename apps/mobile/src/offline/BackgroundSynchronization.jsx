import { useLibrarySynchronization } from '../hooks/useLibrary';

/** Mounted while a user is signed in. Each hook called here uses `useSynchronizationTriggers`. */
export function BackgroundSynchronization() {
  useLibrarySynchronization();
  return null;
}
