import createCalendar from 'ical-generator';
import parseAddresses from 'nodemailer/lib/addressparser';

/**
 * Returns `{contentType, text}` of an iCalendar object with the RFC 5546 `method` PUBLISH or REQUEST,
 * or CANCEL for a cancelled seat. Every version of a booking has one UID, and replaces the previous.
 */
export function createCalendarEntry(event, booking, { method, mailFrom, currentTime }) {
  const isCancelled = booking.state === 'cancelled' || Boolean(event.cancelledAt);
  const joiningUrl = isCancelled ? null : event.joiningUrl;
  const [sender] = parseAddresses(mailFrom);
  const attendee = {
    name: booking.userName,
    email: booking.userEmail,
    status: 'ACCEPTED',
    rsvp: false,
  };
  const calendar = createCalendar({
    prodId: { company: 'Fitterly', product: 'Trainings' },
    method: isCancelled ? 'CANCEL' : method,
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
    organizer: { name: sender.name || sender.address, email: sender.address },
    attendees: method === 'REQUEST' ? [attendee] : [],
  });
  // RFC 6047 requires the method in the MIME type too.
  return {
    contentType: `text/calendar; charset=utf-8; method=${calendar.method()}`,
    text: calendar.toString(),
  };
}
