import { useQuery, useQueryClient } from '@tanstack/react-query';
import * as warrantiesService from '../services/warranties.service';
import { usePagedQuery } from './usePagedQuery';

const QUEUED_REFETCH_INTERVAL_MS = 2000;
// Renews `certificateUrl` long before its signature expires.
const REFETCH_INTERVAL_MS = 5 * 60_000;

const warrantyKeys = {
  all: ['warranties'],
  list: ['warranties', 'list'],
  getDetail: (warrantyId) => ['warranties', 'detail', warrantyId],
  getSerialLookup: (serial) => ['warranties', 'serialLookup', serial],
};

/** `data` also holds the allowance: `year`, `yearlyLimit`, `remainingCount` and `extraYears`. */
export function useWarranties() {
  return usePagedQuery({
    queryKey: warrantyKeys.list,
    fetchPage: warrantiesService.listWarranties,
  });
}

export function useWarranty(warrantyId) {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: warrantyKeys.getDetail(warrantyId),
    queryFn: () => warrantiesService.getWarranty(warrantyId),
    initialData: () =>
      queryClient
        .getQueryData(warrantyKeys.list)
        ?.pages.flatMap((page) => page.items)
        .find(({ id }) => id === warrantyId),
    refetchInterval: ({ state }) =>
      state.data?.confirmationState === 'queued' && !state.error
        ? QUEUED_REFETCH_INTERVAL_MS
        : REFETCH_INTERVAL_MS,
  });
}

export function getWarrantySerialLookupOptions(serial) {
  return {
    queryKey: warrantyKeys.getSerialLookup(serial),
    queryFn: ({ signal }) => warrantiesService.lookUpSerial(serial, signal),
  };
}

export function useWarrantyActions() {
  const queryClient = useQueryClient();

  function refetchWarranties() {
    queryClient.invalidateQueries({ queryKey: warrantyKeys.all });
  }

  async function updateCache(request) {
    const warranty = await request.catch((error) => {
      // A refusal means that the remaining counts on screen are outdated.
      if (!error.isRetryable) {
        refetchWarranties();
      }
      throw error;
    });
    queryClient.setQueryData(warrantyKeys.getDetail(warranty.id), warranty);
    refetchWarranties();
    return warranty;
  }

  return {
    grantWarranty: (input, idempotencyKey) =>
      updateCache(warrantiesService.grantWarranty(input, idempotencyKey)),
    resendConfirmation: (warrantyId, input, idempotencyKey) =>
      updateCache(warrantiesService.resendConfirmation(warrantyId, input, idempotencyKey)),
  };
}
