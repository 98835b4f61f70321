import { useQuery, useQueryClient } from '@tanstack/react-query';

/**
 * A `useQuery` that starts from `findListedRecord()`, which reads what cached lists hold.
 * @template TData
 * @param {{queryKey: unknown[], queryFn: () => Promise<TData>, findListedRecord: () => unknown} & Record<string, unknown>} options
 * @returns {import('@tanstack/react-query').UseQueryResult<TData>}
 */
export function useListedRecordQuery({ findListedRecord, ...queryOptions }) {
  const queryClient = useQueryClient();

  // React Query also applies `initialData` to an existing query without data, which would undo a 404.
  function getInitialData() {
    return queryClient.getQueryState(queryOptions.queryKey) ? undefined : findListedRecord();
  }

  return useQuery({ ...queryOptions, initialData: getInitialData });
}
