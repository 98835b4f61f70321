import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { exportText } from '../offline/files/exportFile';
import { FileError } from '../offline/files/FileError';
import { useDevice } from '../providers/DeviceProvider';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as eventsService from '../services/events.service';
import { createEventQuery, hasActiveFilter, hasSeat } from '../utils/eventRules';
import { useIdempotentMutation } from './useIdempotentMutation';
import { useLoyaltyRefetch } from './useLoyalty';
import { usePagedQuery } from './usePagedQuery';

const CALENDAR_MIME_TYPE = 'text/calendar';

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

export function useAddToCalendar(bookingId) {
  const { fileSystem, fileViewer } = useDevice();

  return useMutation({
    async mutationFn() {
      const calendarEntry = await eventsService.getCalendarEntry(bookingId);
      const uri = await exportText(fileSystem, `${bookingId}/Fitterly.ics`, calendarEntry);
      await fileViewer.openLocalFile(uri, CALENDAR_MIME_TYPE).catch((cause) => {
        throw new FileError('NO_CALENDAR_APP', `No app opens mimeType ${CALENDAR_MIME_TYPE}`, {
          cause,
        });
      });
    },
  });
}
