import { keepPreviousData } from '@tanstack/react-query';
import * as snapshotSearch from '../offline/search/searchSnapshot';
import * as searchService from '../services/search.service';
import { useOfflineFallback } from './useOfflineFallback';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';
import { useRenewalAfterSearch } from './useSnapshot';

const SCOPES = {
  spareParts: {
    fetchPage: searchService.searchSpareParts,
    searchOffline: snapshotSearch.searchSpareParts,
  },
  products: {
    fetchPage: searchService.searchProducts,
    searchOffline: snapshotSearch.searchProducts,
  },
};

const searchKeys = { getResults: (search) => ['catalog', 'search', search] };

/**
 * Only products have a `category` and a `series`.
 * @param {{scope: keyof typeof SCOPES, query: string, category?: string, series?: string}} search
 */
export function useCatalogSearch({ scope, query, category, series }) {
  const isOnline = useIsOnline();
  const { fetchPage, searchOffline } = SCOPES[scope];
  const queryKey = searchKeys.getResults({ scope, query, category, series });
  const serverQuery = usePagedQuery({
    queryKey,
    fetchPage: (pageRequest) => fetchPage({ q: query, category, series, ...pageRequest }),
    enabled: isOnline,
    placeholderData: keepPreviousData,
  });
  useRenewalAfterSearch(serverQuery.data?.indexVersion);

  function readOffline({ catalog }) {
    const results = catalog
      ? searchOffline(catalog.snapshot, { query, category, series })
      : { items: [] };
    const isCatalogMissing = !catalog || catalog.isPartial;
    const shouldAwaitServer = isOnline && isCatalogMissing && results.items.length === 0;
    return shouldAwaitServer ? null : { ...results, isCatalogMissing };
  }

  return useOfflineFallback(serverQuery, {
    queryKey: [...queryKey, isOnline],
    readOffline,
    placeholderData: keepPreviousData,
  });
}
