import { useLibrarySynchronization } from '../hooks/useLibrary';
import { useScanSynchronization } from '../hooks/useScans';

/** Mounted while a user is signed in. Each hook called here uses `useSynchronizationTriggers`. */
export function BackgroundSynchronization() {
  useLibrarySynchronization();
  useScanSynchronization();
  return null;
}
