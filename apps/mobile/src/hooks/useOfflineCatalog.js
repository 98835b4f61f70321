import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { listOfflineProducts, loadAllOfflineProducts } from '../offline/library/offlineProducts';
import { getEarlierResults } from '../offline/search/earlierResultsStore';
import {
  createSparePartCatalog,
  extractSpareParts,
  mergeProducts,
} from '../offline/search/offlineCatalog';
import { createProductSearch, createSparePartSearch } from '../offline/search/offlineSearch';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';

const offlineCatalogKeys = {
  getLibraryParts: (entries) => [
    'offlineCatalog',
    'libraryParts',
    entries.map((entry) => `${entry.materialKey}@${entry.updatedAt}`).sort(),
  ],
  getSearch: (scope, category) => ['offlineCatalog', 'search', scope, category],
};

/** Returns a function that loads the parts of earlier results and of the products on the phone. */
export function useOfflineSparePartsLoader() {
  const queryClient = useQueryClient();
  const { fileSystem } = useDevice();
  const userId = useCurrentUser().id;

  return async function loadOfflineSpareParts() {
    // Reads the payloads again only when the products on the phone have changed.
    const libraryParts = await queryClient.ensureQueryData({
      queryKey: offlineCatalogKeys.getLibraryParts(listOfflineProducts(userId)),
      queryFn: async () => extractSpareParts(await loadAllOfflineProducts(fileSystem, userId)),
    });
    return createSparePartCatalog([...getEarlierResults(userId).spareParts, ...libraryParts]);
  };
}

function listKnownProducts(userId, category) {
  return mergeProducts([
    ...listOfflineProducts(userId),
    ...getEarlierResults(userId).products,
  ]).filter((product) => !category || product.category === category);
}

/** Searches the data on the phone. The index is built on mount, not for each `query`. */
export function useOfflineSearch({ scope, query, category }) {
  const userId = useCurrentUser().id;
  const loadOfflineSpareParts = useOfflineSparePartsLoader();

  return useQuery({
    queryKey: offlineCatalogKeys.getSearch(scope, category),
    queryFn: async () =>
      scope === 'spareParts'
        ? createSparePartSearch(await loadOfflineSpareParts())
        : createProductSearch(listKnownProducts(userId, category)),
    select: useCallback((searchItems) => searchItems(query), [query]),
    structuralSharing: false,
    gcTime: 0,
  });
}
