import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { storeFoundProducts, storeFoundSpareParts } from '../offline/search/earlierResultsStore';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as catalogService from '../services/catalog.service';
import { useIsOnline } from './useIsOnline';
import { useOfflineSparePartsLoader } from './useOfflineCatalog';
import { usePagedQuery } from './usePagedQuery';

const SCOPES = {
  spareParts: { fetchResults: catalogService.searchSpareParts, storeResults: storeFoundSpareParts },
  products: { fetchResults: catalogService.searchProducts, storeResults: storeFoundProducts },
};

const catalogKeys = {
  categories: ['catalog', 'categories'],
  getSearch: (search) => ['catalog', 'search', search],
  getSparePart: (partNumber) => ['catalog', 'sparePart', partNumber],
  getFittingProducts: (partNumber) => ['catalog', 'fittingProducts', partNumber],
};

/** `scope` is `spareParts` or `products`. Only products have a `category`. */
export function useCatalogSearch({ scope, query, category }) {
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const { fetchResults, storeResults } = SCOPES[scope];

  return usePagedQuery({
    queryKey: catalogKeys.getSearch({ scope, query, category }),
    fetchPage: async (pageRequest) => {
      const page = await fetchResults({ q: query, category, ...pageRequest });
      storeResults(userId, page.items);
      return page;
    },
    enabled: isOnline,
    placeholderData: keepPreviousData,
  });
}

export function useCategories() {
  return usePagedQuery({
    queryKey: catalogKeys.categories,
    fetchPage: catalogService.listCategories,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** If the server does not answer, the data is what the phone knows, marked by `isOfflineCopy`. */
export function useSparePart(partNumber) {
  const userId = useCurrentUser().id;
  const loadOfflineSpareParts = useOfflineSparePartsLoader();

  async function loadSparePart() {
    try {
      const part = await catalogService.getSparePart(partNumber);
      storeFoundSpareParts(userId, [part]);
      return part;
    } catch (error) {
      const offlineParts = error.isRetryable ? await loadOfflineSpareParts() : [];
      const offlinePart = offlineParts.find((part) => part.partNumber === partNumber);
      if (!offlinePart) {
        throw error;
      }
      return { ...offlinePart, isOfflineCopy: true };
    }
  }

  return useQuery({ queryKey: catalogKeys.getSparePart(partNumber), queryFn: loadSparePart });
}

export function useFittingProducts(partNumber) {
  return usePagedQuery({
    queryKey: catalogKeys.getFittingProducts(partNumber),
    fetchPage: (pageRequest) => catalogService.listFittingProducts(partNumber, pageRequest),
  });
}
