import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { omitKey } from '../../../src/utils/omitKey';
import { addRecord, createPage, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';

const DETAIL_FIELDS = [
  'description',
  'joiningUrl',
  'cancelledAt',
  'cancellationReason',
  'bookings',
];

/** A two-hour event, which starts in three days unless `startsInHours` is given. */
export function addEvent({ startsInHours = 72, ...fields } = {}) {
  const startsAt = addHours(new Date(), startsInHours);
  return addRecord('events', {
    id: randomUUID(),
    title: 'Thermostat service',
    description: null,
    mode: 'online',
    startsAt: startsAt.toISOString(),
    endsAt: addHours(startsAt, 2).toISOString(),
    location: null,
    joiningUrl: null,
    capacity: 10,
    points: 50,
    hasStarted: startsInHours <= 0,
    cancelledAt: null,
    cancellationReason: null,
    ...fields,
  });
}

export function addBooking({ id, title, mode, startsAt, endsAt, location }, user, fields) {
  return addRecord('bookings', {
    id: randomUUID(),
    eventId: id,
    eventTitle: title,
    mode,
    startsAt,
    endsAt,
    location,
    userId: user.id,
    userName: user.name,
    bookedBy: user.id,
    bookedAt: new Date().toISOString(),
    state: 'booked',
    pointsAwarded: null,
    cancellationDeadline: addHours(startsAt, -24).toISOString(),
    ...fields,
  });
}

function findRecord(collectionName, recordId) {
  return getCollection(collectionName).find(({ id }) => id === recordId);
}

function getEventDetail(user, event) {
  const bookings = getCollection('bookings').filter(
    ({ eventId, state }) => eventId === event.id && state !== 'cancelled',
  );
  const isBooked = bookings.some(({ userId }) => userId === user.id);
  return {
    ...event,
    seatsTaken: bookings.length,
    seatsLeft: event.capacity - bookings.length,
    isBooked,
    joiningUrl: isBooked ? event.joiningUrl : null,
    bookings: bookings.filter(({ userId }) => user.role === 'owner' || userId === user.id),
  };
}

function listEvents({ user, query }) {
  const events = getCollection('events').filter(
    ({ mode, startsAt, endsAt }) =>
      (!query.mode || mode === query.mode) &&
      (!query.endsAfter || endsAt > query.endsAfter) &&
      (!query.startsBefore || startsAt < query.startsBefore),
  );
  return createPage(
    events.map((event) => DETAIL_FIELDS.reduce(omitKey, getEventDetail(user, event))),
    query,
  );
}

function bookEvent({ user, params, body }) {
  const event = getEventDetail(user, findRecord('events', params.id));
  if (event.bookings.some(({ userId }) => body.userIds.includes(userId))) {
    throw new FakeApiError(409, { code: 'ALREADY_BOOKED' });
  }
  if (body.userIds.length > event.seatsLeft) {
    throw new FakeApiError(409, { code: 'FULLY_BOOKED', seatsLeft: event.seatsLeft });
  }
  return { items: body.userIds.map((userId) => addBooking(event, findRecord('users', userId))) };
}

export function listBookings(user, { scope, period }) {
  const currentTime = new Date().toISOString();
  return getCollection('bookings').filter(
    ({ userId, state, endsAt }) =>
      (scope === 'company' || userId === user.id) &&
      (state === 'booked' && endsAt > currentTime) === (period === 'upcoming'),
  );
}

export const handlers = {
  'GET /events': listEvents,
  'GET /events/{id}': ({ user, params }) => getEventDetail(user, findRecord('events', params.id)),
  'POST /events/{id}/bookings': bookEvent,
  'GET /bookings': ({ user, query }) => createPage(listBookings(user, query), query),
  'POST /bookings/{id}/cancel': ({ params }) =>
    Object.assign(findRecord('bookings', params.id), { state: 'cancelled' }),
};
