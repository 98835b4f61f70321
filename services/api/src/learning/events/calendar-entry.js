import createCalendar from 'ical-generator';

export const CALENDAR_CONTENT_TYPE = 'text/calendar; charset=utf-8';

/** Returns iCalendar text. Every version of a booking has one UID, so it replaces the previous. */
export function createCalendarEntry(event, booking, currentTime) {
  const isCancelled = booking.state === 'cancelled';
  const joiningUrl = isCancelled ? null : event.joiningUrl;
  const calendar = createCalendar({
    prodId: { company: 'Fitterly', product: 'Trainings' },
    method: isCancelled ? 'CANCEL' : 'PUBLISH',
  });
  calendar.createEvent({
    id: booking.id,
    // A cancellation is a booking's last version, so its sequence is never needed again.
    sequence: event.calendarSequence + (isCancelled ? 1 : 0),
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    stamp: currentTime,
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: event.title,
    description: [joiningUrl, event.description].filter(Boolean).join('\n\n') || null,
    location: event.location ?? joiningUrl,
  });
  return calendar.toString();
}
