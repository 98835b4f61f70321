import { useAccountSynchronization } from '../hooks/useAccountSynchronization';
import { useCompany } from '../hooks/useCompany';
import { useLibrarySynchronization } from '../hooks/useLibrary';
import { useProjectSynchronization } from '../hooks/useProjects';
import { useScanSynchronization } from '../hooks/useScans';

/** Mounted while a user is signed in. Each hook called here uses `useSynchronizationTriggers`. */
export function BackgroundSynchronization() {
  useAccountSynchronization();
  useLibrarySynchronization();
  useProjectSynchronization();
  useScanSynchronization();
  // A parts list that is shared offline names the company.
  useCompany();
  return null;
}
