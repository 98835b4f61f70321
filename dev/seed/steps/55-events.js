import { addDays, addHours, setHours, startOfHour } from 'date-fns';
import { EVENTS } from '../events/events.js';

function getEventPeriod({ dayOffset, hour, hourOffset, durationHours }) {
  const currentHour = startOfHour(new Date());
  const startsAt = hourOffset
    ? addHours(currentHour, hourOffset)
    : setHours(addDays(currentHour, dayOffset), hour);
  return { startsAt, endsAt: addHours(startsAt, durationHours) };
}

async function bookSeats(accounts, eventId, statesByLogin) {
  const bookings = [];
  for (const [loginKey, state] of Object.entries(statesByLogin)) {
    const { id, api } = accounts[loginKey];
    const { items } = await api.post(`/events/${eventId}/bookings`, { userIds: [id] });
    bookings.push({ id: items[0].id, state });
  }
  return bookings;
}

async function seedEvent(
  accounts,
  { schedule, bookings = {}, cancellationReason, publicationDayOffset = -30, ...fields },
) {
  const { api } = accounts.administrator;
  // A past event cannot be booked, so it is created in the future and moved afterwards.
  const isPast = schedule.dayOffset < 0;
  const { id: eventId } = await api.post('/admin/events', {
    ...fields,
    ...getEventPeriod(isPast ? { ...schedule, dayOffset: 2 } : schedule),
    mode: fields.location ? 'onsite' : 'online',
    publishedAt: publicationDayOffset === null ? null : addDays(new Date(), publicationDayOffset),
  });
  const createdBookings = await bookSeats(accounts, eventId, bookings);

  if (isPast) {
    await api.patch(`/admin/events/${eventId}`, getEventPeriod(schedule));
  }
  for (const { id, state } of createdBookings.filter((booking) => booking.state !== 'booked')) {
    await api.patch(`/admin/bookings/${id}`, { state });
  }
  if (cancellationReason) {
    await api.post(`/admin/events/${eventId}/cancel`, { reason: cancellationReason });
  }
}

export async function seedStep(backend, accounts) {
  for (const event of EVENTS) {
    await seedEvent(accounts, event);
  }
}
