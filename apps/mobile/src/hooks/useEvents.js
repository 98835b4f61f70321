import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { exportText } from '../offline/files/exportFile';
import { FileError } from '../offline/files/FileError';
import { useDevice } from '../providers/DeviceProvider';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as eventsService from '../services/events.service';
import { createEventQuery, hasActiveFilter, hasSeat } from '../utils/eventRules';
import { useDraft } from './useDraft';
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

function useBookingDraft(eventId) {
  return useDraft(`booking.${eventId}`);
}

/** Stays pending until the visible seats and bookings are current, also after a refusal. */
function useSeatMutation(mutationOptions) {
  const queryClient = useQueryClient();
  const refetchLoyalty = useLoyaltyRefetch();

  return useMutation({
    ...mutationOptions,
    async onSettled(result, error) {
      // Without a response, the screen stays as it is, so that Retry repeats the same request.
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
  const draft = useBookingDraft(event.id);
  const mutation = useSeatMutation({
    mutationFn: (userIds) =>
      draft.submitDraft((idempotencyKey) =>
        eventsService.bookEvent(event.id, userIds, idempotencyKey),
      ),
  });
  const isBooked =
    mutation.isSuccess ||
    (mutation.isError && mutation.variables.every((userId) => hasSeat(event, userId)));

  useEffect(() => {
    if (isBooked) {
      draft.discardDraft();
      onBooked();
    }
  }, [draft, isBooked, onBooked]);

  return { ...mutation, isBooked };
}

export function useCancelBooking({ id, eventId }) {
  const draft = useBookingDraft(eventId);
  return useSeatMutation({
    mutationFn: () => eventsService.cancelBooking(id),
    // The key of a booking whose response was lost would return this booking instead of a new one.
    onSuccess: draft.discardDraft,
  });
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
