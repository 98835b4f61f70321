import { useQuery } from '@tanstack/react-query';
import { loadAvailableCatalog } from '../offline/catalog/availableCatalog';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';
import { useHasLasted } from './useHasLasted';
import { useIsOnline } from './useIsOnline';
import { useSnapshotVersion } from './useSnapshot';

const FALLBACK_DELAY_MS = 1500;

/**
 * Returns `serverQuery`, or a fallback query with `isOfflineResult` whose data is the result of
 * `readOffline({catalog, fileSystem, userId})`. The fallback applies until the server answers:
 * offline, after an error for which `isFallbackError` is true, or after `delayMs`.
 * `catalog` can be null, and `readOffline` returns null if the data is not stored locally.
 * @template Query
 * @param {Query} serverQuery
 * @returns {Query & {isOfflineResult?: boolean}}
 */
export function useOfflineFallback(
  serverQuery,
  {
    queryKey,
    readOffline,
    delayMs = FALLBACK_DELAY_MS,
    isFallbackError = (error) => error.isRetryable,
    placeholderData,
  },
) {
  const { fileSystem } = useDevice();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const { data, error, isPlaceholderData, isFetchNextPageError, isFetching, refetch } = serverQuery;
  const isUnanswered = data === undefined || isPlaceholderData || Boolean(isFetchNextPageError);
  const isLate = useHasLasted(isUnanswered, delayMs);
  const needsFallback =
    isUnanswered && Boolean(error ? isFallbackError(error) : !isOnline || isLate);

  const offlineQuery = useQuery({
    queryKey: ['offlineCatalog', useSnapshotVersion(), ...queryKey],
    queryFn: async () =>
      (await readOffline({
        catalog: await loadAvailableCatalog(fileSystem, userId),
        fileSystem,
        userId,
      })) ?? null,
    enabled: needsFallback,
    placeholderData,
    // A result can hold every product of the catalog.
    structuralSharing: false,
    gcTime: 0,
  });

  if (needsFallback && offlineQuery.data) {
    return {
      data: offlineQuery.data,
      error,
      isOfflineResult: true,
      isPlaceholderData: offlineQuery.isPlaceholderData,
      isRefetchError: Boolean(error?.isRetryable),
      isFetching,
      refetch,
    };
  }
  // Shows the loading state instead of the server's error until the phone's result is known.
  return needsFallback && offlineQuery.isPending
    ? { ...serverQuery, isFetching: true }
    : serverQuery;
}
