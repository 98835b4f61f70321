import { keepPreviousData, useQuery } from '@tanstack/react-query';
import * as catalogService from '../services/catalog.service';
import { useOfflineFallback } from './useOfflineFallback';
import { usePagedQuery } from './usePagedQuery';

const catalogKeys = {
  categories: ['catalog', 'categories'],
  getSeries: (filter) => ['catalog', 'series', filter],
  getSparePart: (partNumber) => ['catalog', 'sparePart', partNumber],
  getFittingProducts: (partNumber) => ['catalog', 'fittingProducts', partNumber],
};

/** Wraps a whole offline list as one page. */
function createOfflinePage(items) {
  return items && { items, nextCursor: null };
}

export function useCategories() {
  const queryKey = catalogKeys.categories;
  const serverQuery = usePagedQuery({ queryKey, fetchPage: catalogService.listCategories });

  return useOfflineFallback(serverQuery, {
    queryKey,
    readOffline: ({ catalog }) => createOfflinePage(catalog?.listCategories()),
  });
}

/** `query` filters the series by name. */
export function useSeries({ category, query }) {
  const queryKey = catalogKeys.getSeries({ category, query });
  const serverQuery = usePagedQuery({
    queryKey,
    fetchPage: (pageRequest) => catalogService.listSeries({ category, q: query, ...pageRequest }),
    placeholderData: keepPreviousData,
  });

  return useOfflineFallback(serverQuery, {
    queryKey,
    readOffline: ({ catalog }) => createOfflinePage(catalog?.listSeries({ category, query })),
    placeholderData: keepPreviousData,
  });
}

/** The snapshot has no pictures, so an offline result takes the optional `imageUrl`. */
export function useSparePart({ partNumber, imageUrl = null }) {
  const queryKey = catalogKeys.getSparePart(partNumber);
  const serverQuery = useQuery({
    queryKey,
    queryFn: () => catalogService.getSparePart(partNumber),
  });

  return useOfflineFallback(serverQuery, {
    queryKey,
    readOffline({ catalog }) {
      const part = catalog?.findSparePart(partNumber);
      return part && { ...part, imageUrl };
    },
  });
}

export function useFittingProducts(partNumber) {
  const queryKey = catalogKeys.getFittingProducts(partNumber);
  const serverQuery = usePagedQuery({
    queryKey,
    fetchPage: (pageRequest) => catalogService.listFittingProducts(partNumber, pageRequest),
  });

  return useOfflineFallback(serverQuery, {
    queryKey,
    readOffline: ({ catalog }) => createOfflinePage(catalog?.listFittingProducts(partNumber)),
  });
}
