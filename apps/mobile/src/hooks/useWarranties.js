import { useQueryClient } from '@tanstack/react-query';
import { projectKeys } from '../offline/projects/projectCache';
import * as warrantiesService from '../services/warranties.service';
import { useIdempotentMutation } from './useIdempotentMutation';
import { useListedRecordQuery } from './useListedRecordQuery';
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

  return useListedRecordQuery({
    queryKey: warrantyKeys.getDetail(warrantyId),
    queryFn: () => warrantiesService.getWarranty(warrantyId),
    findListedRecord: () =>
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

/** After a refusal or a lost response too, the screens then show what the server holds. */
function refetchWarranties(queryClient) {
  queryClient.invalidateQueries({ queryKey: warrantyKeys.all });
  queryClient.invalidateQueries({ queryKey: projectKeys.all });
}

/** The mutation takes `{recordIds, consumerEmail?}`. */
export function useProjectGrant(projectId) {
  const queryClient = useQueryClient();

  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) =>
      warrantiesService.grantProjectWarranties(projectId, input, idempotencyKey),
    onSettled: () => refetchWarranties(queryClient),
  });
}

export function useWarrantyActions() {
  const queryClient = useQueryClient();

  async function updateCache(request) {
    try {
      const warranty = await request;
      queryClient.setQueryData(warrantyKeys.getDetail(warranty.id), warranty);
      return warranty;
    } finally {
      refetchWarranties(queryClient);
    }
  }

  return {
    grantWarranty: (input, idempotencyKey) =>
      updateCache(warrantiesService.grantWarranty(input, idempotencyKey)),
    resendConfirmation: (warrantyId, input, idempotencyKey) =>
      updateCache(warrantiesService.resendConfirmation(warrantyId, input, idempotencyKey)),
  };
}
