import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../providers/DeviceProvider';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as eventsService from '../services/events.service';
import { createEventQuery, hasActiveFilter, hasSeat } from '../utils/eventRules';
import { useDeviceAction } from './useDeviceAction';
import { useIdempotentMutation } from './useIdempotentMutation';
import { useLoyaltyRefetch } from './useLoyalty';
import { usePagedQuery } from './usePagedQuery';

const eventKeys = {
  all: ['events'],
  getList: (filters) => ['events', 'list', filters],
  getDetail: (eventId) => ['events', 'detail', eventId],
  getBookings: (filters) => ['events', 'bookings', filters],
};

export function useEvents(filters) {
  return usePagedQuery({
    queryKey: eventKeys.getList(filters),
    fetchPage: (page) => eventsService.listEvents({ ...createEventQuery(filters), ...page }),
    ...(!hasActiveFilter(filters) && PERSISTED_QUERY_OPTIONS),
  });
}

export function useEvent(eventId) {
  return useQuery({
    queryKey: eventKeys.getDetail(eventId),
    queryFn: () => eventsService.getEvent(eventId),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** `filters` is `{scope, period}`. */
export function useBookings(filters) {
  return usePagedQuery({
    queryKey: eventKeys.getBookings(filters),
    fetchPage: (page) => eventsService.listBookings({ ...filters, ...page }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Stays pending until the visible seats and bookings are current, also after a refusal. */
function useSeatMutation(mutationFn) {
  const queryClient = useQueryClient();
  const refetchLoyalty = useLoyaltyRefetch();

  return useIdempotentMutation({
    mutationFn,
    async onSettled(result, error) {
      // Without a response, Retry must not wait for the refetch that `QueryCacheProvider` starts.
      if (error?.isRetryable) {
        return;
      }
      // The loyalty queries include Home, which lists upcoming bookings.
      refetchLoyalty();
      await queryClient.invalidateQueries({ queryKey: eventKeys.all });
    },
  });
}

/**
 * The mutation takes the participants' user IDs. `onBooked` is also called after an error, once the
 * refetched `event` has their seats: the response was lost, or an owner booked them meanwhile.
 */
export function useBookEvent(event, onBooked) {
  const mutation = useSeatMutation((userIds, idempotencyKey) =>
    eventsService.bookEvent(event.id, userIds, idempotencyKey),
  );
  const isBooked =
    mutation.isSuccess ||
    (mutation.isError && mutation.variables.every((userId) => hasSeat(event, userId)));

  useEffect(() => {
    if (isBooked) {
      onBooked();
    }
  }, [isBooked, onBooked]);

  return { ...mutation, isBooked };
}

export function useCancelBooking({ id }) {
  return useSeatMutation(() => eventsService.cancelBooking(id));
}

/** `runAction()` opens the calendar's own dialog, which needs no network. */
export function useAddToCalendar({ eventTitle, startsAt, endsAt, location }, joiningUrl) {
  const { calendar } = useDevice();
  const { runAction, error } = useDeviceAction(() =>
    calendar.openEventDialog({ title: eventTitle, startsAt, endsAt, location, url: joiningUrl }),
  );

  return { runAction, error: error && { code: 'CALENDAR_UNAVAILABLE' } };
}
