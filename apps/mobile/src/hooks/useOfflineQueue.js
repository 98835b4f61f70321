import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { isPendingItem } from '../offline/offlineQueue';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useSynchronizationTriggers } from './useSynchronizationTriggers';

const RETRY_INTERVAL_MS = 20_000;

/** Returns the current account's items in an `OfflineQueue`. */
export function useQueueItems(queue) {
  const userId = useCurrentUser().id;
  return useStore(queue.store, () => queue.getItems(userId));
}

/**
 * Also retries on a timer, because a weak signal recovers without a connection event.
 * Calls `onItemsAccepted` after a run in which the server accepted items.
 */
export function useQueueSynchronization(queue, onItemsAccepted) {
  const userId = useCurrentUser().id;
  const hasPendingItems = useQueueItems(queue).some(isPendingItem);

  async function synchronizeQueue() {
    const previousItemCount = queue.getItems(userId).length;
    await queue.synchronizeItems();
    if (queue.getItems(userId).length < previousItemCount) {
      onItemsAccepted?.();
    }
  }

  const handleRetryTimer = useEffectEvent(synchronizeQueue);
  useSynchronizationTriggers(synchronizeQueue);

  useEffect(() => {
    if (!hasPendingItems) {
      return undefined;
    }
    const timer = setInterval(() => handleRetryTimer(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPendingItems]);
}
