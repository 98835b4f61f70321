import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isPendingItem } from '../offline/offlineQueue';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useSynchronizationTriggers } from './useSynchronizationTriggers';

const RETRY_INTERVAL_MS = 20_000;

/** Returns the current account's items in an `OfflineQueue`. */
export function useQueueItems(queue) {
  const accountId = useCurrentUser().id;
  return useStore(queue.store, () => queue.getItems(accountId));
}

/** Also retries on a timer, because a weak signal recovers without a connection event. */
export function useQueueSynchronization(queue) {
  const hasPendingItems = useQueueItems(queue).some(isPendingItem);

  useSynchronizationTriggers(() => queue.synchronizeItems());

  useEffect(() => {
    if (!hasPendingItems) {
      return undefined;
    }
    const timer = setInterval(() => queue.synchronizeItems(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPendingItems, queue]);
}
