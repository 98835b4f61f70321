import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isPendingItem } from '../offline/offlineQueue';
import {
  getHistory,
  mergeScans,
  refreshConfirmedScans,
  useScanHistoryStore,
} from '../offline/scans/scanHistoryStore';
import { enqueueScan, scanDeletionQueue, scanQueue } from '../offline/scans/scanQueues';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { loyaltyKeys } from './useLoyalty';
import { useQueueItems, useQueueSynchronization } from './useOfflineQueue';
import { useSnapshotVersion } from './useSnapshot';

export function useScanActions() {
  const userId = useCurrentUser().id;

  function sendScan(scan) {
    enqueueScan(userId, scan);
    scanQueue.synchronizeItems();
  }

  function deleteScan(scanId) {
    scanDeletionQueue.addItem(userId, { id: scanId });
    scanDeletionQueue.synchronizeItems();
  }

  /** Unlike `deleteScan`, this does not send an unsent scan for its point. */
  function discardScan(scanId) {
    if (scanQueue.getItems(userId).some(({ id }) => id === scanId)) {
      scanQueue.removeItem(userId, scanId);
    } else {
      deleteScan(scanId);
    }
  }

  return {
    recordScan: (scan) => enqueueScan(userId, scan),
    sendScan,
    sendChoice: (scan, product) =>
      sendScan({ ...scan, product, alternativeProducts: [], isProductChosen: true }),
    deleteScan,
    discardScan,
  };
}

/** Returns a function that opens the product of a scan, with its serial. */
export function useScanNavigation() {
  const navigation = useNavigation();

  return function openProduct({ product, serialRecord, serial }) {
    navigation.navigate('ProductDetail', {
      materialNumber: product.materialNumber,
      serialRecord,
      scannedSerial: serial,
    });
  };
}

/** Returns the last scans on the phone, queued ones included, without a request. */
export function useStoredScans() {
  const userId = useCurrentUser().id;
  const confirmedScans = useScanHistoryStore(() => getHistory(userId).scans);
  const queuedScans = useQueueItems(scanQueue);
  const deletions = useQueueItems(scanDeletionQueue);

  return useMemo(() => {
    const isVisible = (scan) => !deletions.some((deletion) => deletion.id === scan.id);
    const visibleQueuedScans = queuedScans.filter(isVisible).reverse();
    return {
      items: mergeScans(visibleQueuedScans, (confirmedScans ?? []).filter(isVisible)),
      pendingCount: visibleQueuedScans.filter(isPendingItem).length,
      isAvailable: confirmedScans !== null || queuedScans.length > 0,
    };
  }, [confirmedScans, queuedScans, deletions]);
}

/** A new snapshot can hold the product of a scan that found nothing, so it causes a refresh. */
function useHistoryRefresh({ isEnabled }) {
  const userId = useCurrentUser().id;

  return useQuery({
    queryKey: ['scans', useSnapshotVersion()],
    queryFn: () => refreshConfirmedScans(userId).then(() => null),
    enabled: isEnabled,
  });
}

/** A query whose `data` is `useStoredScans()`, which it refreshes from the server. */
export function useScanHistory() {
  const storedScans = useStoredScans();
  const { error, isFetching, refetch } = useHistoryRefresh({ isEnabled: true });

  const data = storedScans.isAvailable ? storedScans : undefined;
  return { data, error, isRefetchError: Boolean(data && error), isFetching, refetch };
}

export function useScanSynchronization() {
  const queryClient = useQueryClient();
  const hasUnmatchedScan = useStoredScans().items.some(
    (scan) => !scan.product && !scan.pendingSync,
  );

  useHistoryRefresh({ isEnabled: hasUnmatchedScan });
  useQueueSynchronization(scanQueue, () =>
    queryClient.invalidateQueries({ queryKey: loyaltyKeys.all }),
  );
  useQueueSynchronization(scanDeletionQueue);
}
