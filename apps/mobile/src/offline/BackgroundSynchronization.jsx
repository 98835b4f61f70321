import { useRecordSynchronization } from '../hooks/useInstallationRecords';
import { useLibrarySynchronization } from '../hooks/useLibrary';
import { useAccountSynchronization } from '../hooks/useProfile';
import { useScanSynchronization } from '../hooks/useScans';

/** Mounted while a user is signed in. Each hook called here uses `useSynchronizationTriggers`. */
export function BackgroundSynchronization() {
  useAccountSynchronization();
  useLibrarySynchronization();
  useRecordSynchronization();
  useScanSynchronization();
  return null;
}
