import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { findOutdatedEntry, refreshLibrary } from '../offline/library/libraryRefresh';
import { loadOfflineProduct } from '../offline/library/offlineProducts';
import { recordRecentProduct } from '../offline/library/recentProducts';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';
import * as productsService from '../services/products.service';

// Lets Product detail use the lookup's response instead of sending a second request.
const PRODUCT_STALE_TIME_MS = 30_000;

export const productKeys = {
  all: ['products'],
  getDetail: (materialNumber) => ['products', 'detail', materialNumber],
  getSerialRecord: (serial) => ['products', 'serialRecord', serial],
  getOfflineCopy: (materialNumber) => ['products', 'offlineCopy', materialNumber],
};

/** `data` is the phone's copy until the server answers, so a hanging request delays nothing. */
export function useProduct(materialNumber) {
  const { fileSystem } = useDevice();
  const { id: userId } = useCurrentUser();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: productKeys.getDetail(materialNumber),
    queryFn: () => productsService.getProduct(materialNumber),
    staleTime: PRODUCT_STALE_TIME_MS,
  });
  const offlineQuery = useQuery({
    queryKey: productKeys.getOfflineCopy(materialNumber),
    queryFn: () => loadOfflineProduct(fileSystem, userId, materialNumber),
    enabled: data === undefined,
    gcTime: 0,
  });

  return {
    data: data ?? offlineQuery.data ?? undefined,
    error,
    isFetching: isFetching || offlineQuery.isFetching,
    refetch,
  };
}

/** Looks `scannedSerial` up if the scan was resolved on the phone, which holds no serials. */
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
    // A full phone must not disturb viewing a product, which the user has not asked to save.
    recordRecentProduct(fileSystem, userId, product).catch(() => {});
    if (findOutdatedEntry(product)) {
      refreshLibrary(fileSystem);
    }
  }, [fileSystem, userId, product]);
}
