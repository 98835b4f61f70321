import { useQuery, useQueryClient } from '@tanstack/react-query';
import { renewSnapshot } from '../offline/catalog/renewSnapshot';
import { useSnapshotStore } from '../offline/catalog/snapshotStore';
import { useDevice } from '../providers/DeviceProvider';
import { useIsOnline } from './useIsOnline';

const RENEWAL_INTERVAL_MS = 60 * 60_000;
// A weak signal can recover without a reconnect event.
const RETRY_INTERVAL_MS = 5 * 60_000;

const snapshotKeys = {
  renewal: ['snapshotRenewal'],
  getRenewalAfterSearch: (indexVersion) => ['snapshotRenewalAfterSearch', indexVersion],
};

export function useSnapshotFile() {
  return useSnapshotStore((state) => state.snapshotFile);
}

/** Changes with each new snapshot. It belongs in the key of a query that reads the snapshot. */
export function useSnapshotVersion() {
  return useSnapshotStore((state) => state.snapshotFile?.path ?? null);
}

/** Renews the snapshot at the start, on reconnect, on return to the foreground and at an interval. */
export function useSnapshotRenewal() {
  const { fileSystem } = useDevice();

  return useQuery({
    queryKey: snapshotKeys.renewal,
    queryFn: ({ signal }) => renewSnapshot(fileSystem, signal),
    enabled: useIsOnline(),
    // Opening the Offline library shows the last result instead of starting another request.
    refetchOnMount: false,
    retryOnMount: false,
    refetchInterval: (query) => (query.state.error ? RETRY_INTERVAL_MS : RENEWAL_INTERVAL_MS),
  });
}

/** Renews the snapshot once for each `indexVersion`, so that a search finds the same offline. */
export function useRenewalAfterSearch(indexVersion) {
  const queryClient = useQueryClient();
  const queryKey = snapshotKeys.renewal;

  useQuery({
    queryKey: snapshotKeys.getRenewalAfterSearch(indexVersion),
    queryFn: async () => {
      // Lets a running download finish, which can be of an earlier version.
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      await queryClient.refetchQueries({ queryKey });
      return null;
    },
    enabled: Boolean(indexVersion),
    staleTime: Infinity,
  });
}
