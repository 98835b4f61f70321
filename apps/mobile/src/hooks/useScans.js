import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isPendingItem } from '../offline/offlineQueue';
import { findOfflineMatch } from '../offline/scans/findOfflineMatch';
import {
  getHistory,
  mergeScans,
  refreshConfirmedScans,
  useScanHistoryStore,
} from '../offline/scans/scanHistoryStore';
import { enqueueScan, scanDeletionQueue, scanQueue } from '../offline/scans/scanQueues';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import * as productsService from '../services/products.service';
import { parseScanCode } from '../utils/parseScanCode';
import { loyaltyKeys } from './useLoyalty';
import { useQueueItems, useQueueSynchronization } from './useOfflineQueue';
import { productKeys } from './useProducts';

// A product that is on the phone is still looked up, because only the server knows a new serial
// and every product that shares an EAN. That is worth only a short wait.
const OFFLINE_MATCH_TIMEOUT_MS = 1500;
const UNKNOWN_CODE_ERRORS = ['PRODUCT_NOT_FOUND', 'VALIDATION_FAILED'];

/** Returns a function that resolves a code to the outcome `found`, `unknown` or `unreachable`. */
export function useCodeLookup() {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;

  return async function lookUpCode(code) {
    const scannedCode = { code, ...parseScanCode(code) };
    const offlineMatch = findOfflineMatch(userId, scannedCode);
    const offlineResult = {
      outcome: offlineMatch ? 'found' : 'unreachable',
      code,
      ...offlineMatch,
    };
    if (!onlineManager.isOnline()) {
      return offlineResult;
    }

    try {
      const result = await productsService.lookUpProduct(
        scannedCode,
        offlineMatch ? { timeout: OFFLINE_MATCH_TIMEOUT_MS } : {},
      );
      queryClient.setQueryData(
        productKeys.getDetail(result.product.materialNumber),
        result.product,
      );
      return { outcome: 'found', code, ...result };
    } catch (error) {
      return UNKNOWN_CODE_ERRORS.includes(error.code)
        ? { outcome: 'unknown', code }
        : offlineResult;
    }
  };
}

export function useScanActions() {
  const userId = useCurrentUser().id;

  return {
    recordScan: (code) => enqueueScan(userId, code),

    /** Lets the history show `product`, a summary or a full product, while the scan is pending. */
    identifyScan(scanId, { materialNumber, name, imageUrl, imageUrls }, serialRecord) {
      const product = { materialNumber, name, imageUrl: imageUrl ?? imageUrls?.[0] };
      scanQueue.updateItem(userId, scanId, { product, serialRecord });
    },

    synchronizeScans() {
      scanQueue.synchronizeItems();
    },

    deleteScan(scanId) {
      scanDeletionQueue.addItem(userId, { id: scanId });
      scanDeletionQueue.synchronizeItems();
    },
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
      items: mergeScans((confirmedScans ?? []).filter(isVisible), visibleQueuedScans),
      pendingCount: visibleQueuedScans.filter(isPendingItem).length,
      isAvailable: confirmedScans !== null || queuedScans.length > 0,
    };
  }, [confirmedScans, queuedScans, deletions]);
}

/** A query whose `data` is `useStoredScans()`, which it refreshes from the server. */
export function useScanHistory() {
  const userId = useCurrentUser().id;
  const storedScans = useStoredScans();
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['scans'],
    queryFn: () => refreshConfirmedScans(userId).then(() => null),
  });

  return { data: storedScans.isAvailable ? storedScans : undefined, error, isFetching, refetch };
}

export function useScanSynchronization() {
  const queryClient = useQueryClient();

  useQueueSynchronization(scanQueue, () =>
    queryClient.invalidateQueries({ queryKey: loyaltyKeys.all }),
  );
  useQueueSynchronization(scanDeletionQueue);
}
