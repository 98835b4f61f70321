/** Mounted while a user is signed in. Each hook called here uses `useSynchronizationTriggers`. */
export function BackgroundSynchronization() {
  return null;
}
