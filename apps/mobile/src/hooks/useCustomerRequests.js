import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as customerRequestsService from '../services/customerRequests.service';
import { usePagedQuery } from './usePagedQuery';

const customerRequestKeys = {
  all: ['customerRequests'],
  lists: ['customerRequests', 'list'],
  getList: (state) => ['customerRequests', 'list', state],
  getDetail: (requestId) => ['customerRequests', 'detail', requestId],
};

/** @param {'offered' | 'accepted'} state */
export function useCustomerRequests(state) {
  return usePagedQuery({
    queryKey: customerRequestKeys.getList(state),
    fetchPage: (page) => customerRequestsService.listCustomerRequests({ ...page, state }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** The server decides when an offer has ended, because the phone's clock can be wrong. */
function getRefetchInterval({ state: { data: request } }) {
  if (request?.state !== 'offered') {
    return false;
  }
  const remainingMs = Date.parse(request.expiresAt) - Date.now();
  return Math.min(Math.max(remainingMs, millisecondsInMinute), millisecondsInHour);
}

/** Starts from what a list already holds, so that contact details also open offline. */
export function useCustomerRequest(requestId) {
  const queryClient = useQueryClient();

  function findListedRequest() {
    return ['accepted', 'offered']
      .flatMap((state) => queryClient.getQueryData(customerRequestKeys.getList(state))?.pages ?? [])
      .flatMap((page) => page.items)
      .find(({ id }) => id === requestId);
  }

  return useQuery({
    queryKey: customerRequestKeys.getDetail(requestId),
    queryFn: () => customerRequestsService.getCustomerRequest(requestId),
    initialData: findListedRequest,
    refetchInterval: getRefetchInterval,
    gcTime: 0,
  });
}

/** @param {'accept' | 'decline'} answer */
export function useOfferAnswer(requestId, answer) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => customerRequestsService.answerOffer(requestId, answer),
    onSuccess: (request) =>
      queryClient.setQueryData(customerRequestKeys.getDetail(requestId), request),
    // After a refusal or a lost response, the reloaded request shows what has happened.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: customerRequestKeys.all });
    },
  });
}
