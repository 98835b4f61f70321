import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { loadOfflineProduct } from '../offline/catalog/offlineLookup';
import { recordProductRemoval, updateSavedCopy } from '../offline/library/libraryRefresh';
import { recordRecentProduct } from '../offline/library/recentProducts';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';
import * as productsService from '../services/products.service';
import { useOfflineFallback } from './useOfflineFallback';
import { useSavedEntry } from './useLibrary';

// Lets Product detail use the lookup's response instead of sending a second request.
const PRODUCT_STALE_TIME_MS = 30_000;
// With a good connection, the server's response arrives before the snapshot's data would show.
const SNAPSHOT_DELAY_MS = 700;

export const productKeys = {
  all: ['products'],
  getDetail: (materialNumber) => ['products', 'detail', materialNumber],
  getSerialRecord: (serial) => ['products', 'serialRecord', serial],
};

/** A saved product shows at once, and also after it has left the catalog. */
export function useProduct(materialNumber) {
  const isSaved = Boolean(useSavedEntry(materialNumber));
  const queryKey = productKeys.getDetail(materialNumber);
  const serverQuery = useQuery({
    queryKey,
    queryFn: () => productsService.getProduct(materialNumber),
    staleTime: PRODUCT_STALE_TIME_MS,
  });
  const isRemoved = serverQuery.error?.code === 'PRODUCT_NOT_FOUND';

  useEffect(() => {
    if (isRemoved) {
      recordProductRemoval(materialNumber);
    }
  }, [isRemoved, materialNumber]);

  return useOfflineFallback(serverQuery, {
    queryKey,
    readOffline: ({ fileSystem, userId }) => loadOfflineProduct(fileSystem, userId, materialNumber),
    delayMs: isSaved ? 0 : SNAPSHOT_DELAY_MS,
    isFallbackError: (error) => isSaved || error.isRetryable,
  });
}

/**
 * Looks `scannedSerial` up if the scan was resolved on the phone, which holds no serials.
 * @returns {import('../api/schema').components['schemas']['SerialRecord'] | null}
 */
export function useSerialRecord({ materialNumber, serialRecord, scannedSerial }) {
  const { data } = useQuery({
    queryKey: productKeys.getSerialRecord(scannedSerial),
    queryFn: async () =>
      (await productsService.lookUpProduct({ serial: scannedSerial })).serialRecord,
    enabled: Boolean(scannedSerial) && !serialRecord,
  });
  return serialRecord ?? (data?.materialNumber === materialNumber ? data : null);
}

/** Adds `product` to the recently viewed products, and updates its saved copy if that is older. */
export function useProductViewRecording(product) {
  const { fileSystem } = useDevice();
  const { id: userId } = useCurrentUser();

  useEffect(() => {
    // A write error is not shown, because the user has not asked to save the product.
    recordRecentProduct(fileSystem, userId, product).catch(() => {});
    updateSavedCopy(fileSystem, product);
  }, [fileSystem, userId, product]);
}
