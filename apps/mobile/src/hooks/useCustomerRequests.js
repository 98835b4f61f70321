import { useMutation, useQueryClient } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useCallback } from 'react';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as customerRequestsService from '../services/customerRequests.service';
import { useListedRecordQuery } from './useListedRecordQuery';
import { loyaltyKeys } from './useLoyalty';
import { usePagedQuery } from './usePagedQuery';

const customerRequestKeys = {
  all: ['customerRequests'],
  lists: ['customerRequests', 'list'],
  getList: (state) => ['customerRequests', 'list', state],
  getDetail: (requestId) => ['customerRequests', 'detail', requestId],
};

/**
 * @param {'offered' | 'accepted'} state
 * @param {object} [queryOptions]
 */
export function useCustomerRequests(state, queryOptions) {
  return usePagedQuery({
    queryKey: customerRequestKeys.getList(state),
    fetchPage: (page) => customerRequestsService.listCustomerRequests({ ...page, state }),
    ...PERSISTED_QUERY_OPTIONS,
    ...queryOptions,
  });
}

function hasStoredContacts(query) {
  return query.state.data?.pages[0].items.length > 0;
}

/**
 * Observes the accepted requests while the phone stores any, so that a suspension, a reopening or a
 * demotion removes their contacts without the list being opened. Returns a function that refetches.
 */
export function useStoredContactsRefetch() {
  const queryClient = useQueryClient();
  useCustomerRequests('accepted', { enabled: hasStoredContacts, notifyOnChangeProps: [] });
  return useCallback(
    () =>
      queryClient.invalidateQueries(
        { queryKey: customerRequestKeys.getList('accepted') },
        { cancelRefetch: false },
      ),
    [queryClient],
  );
}

/** The server decides when an offer has ended, because the phone's clock can be wrong. */
function getRefetchInterval({ state: { data: request } }) {
  if (request?.state !== 'offered') {
    return false;
  }
  const remainingMs = Date.parse(request.expiresAt) - Date.now();
  return Math.min(Math.max(remainingMs, millisecondsInMinute), millisecondsInHour);
}

/** Uses a cached list item as initial data, so that contact details also open offline. */
export function useCustomerRequest(requestId) {
  const queryClient = useQueryClient();

  function findListedRequest() {
    return ['accepted', 'offered']
      .flatMap((state) => queryClient.getQueryData(customerRequestKeys.getList(state))?.pages ?? [])
      .flatMap((page) => page.items)
      .find(({ id }) => id === requestId);
  }

  return useListedRecordQuery({
    queryKey: customerRequestKeys.getDetail(requestId),
    queryFn: () => customerRequestsService.getCustomerRequest(requestId),
    findListedRecord: findListedRequest,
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
    // After a refusal or a lost response, the refetched request has the server's state.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: customerRequestKeys.all });
      queryClient.invalidateQueries({ queryKey: loyaltyKeys.all });
    },
  });
}
