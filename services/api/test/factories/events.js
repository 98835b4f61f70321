import { addHours } from 'date-fns';
import { AdminEventsService } from '../../src/learning/events/admin-events.service.js';
import { createClient, testServer } from '../support/test-server.js';
import { createUser } from './accounts.js';

/** A published two-hour event, which starts in a week unless `startsAt` is given. */
export function createEventInput({
  startsAt = addHours(testServer.clock.getCurrentTime(), 7 * 24).toISOString(),
  ...fields
} = {}) {
  return {
    title: 'Thermostat service',
    mode: 'online',
    location: fields.mode === 'onsite' ? 'Training center, Bonn' : null,
    startsAt,
    endsAt: addHours(startsAt, 2).toISOString(),
    capacity: 10,
    points: 50,
    publishedAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function createEvent(fields) {
  return testServer.application.get(AdminEventsService).createEvent(createEventInput(fields));
}

export async function getSeatsTaken(event) {
  return (await testServer.application.get(AdminEventsService).getEvent(event.id)).seatsTaken;
}

export async function createOwnerWithEmployee() {
  const owner = await createUser();
  const { companyId } = owner;
  return { owner, employee: await createUser({ role: 'employee', name: 'Tim Roth', companyId }) };
}

/** Returns the unsent request. */
export function bookEvent(user, event, participants = [user]) {
  return createClient(user)
    .post(`/events/${event.id}/bookings`)
    .send({ userIds: participants.map((participant) => participant.id) });
}

export async function createBooking(user, event) {
  const response = await bookEvent(user, event).expect(201);
  return response.body.items[0];
}

export async function createEmployeeBooking(eventFields) {
  const { owner, employee } = await createOwnerWithEmployee();
  const event = await createEvent(eventFields);
  return { owner, employee, event, booking: await createBooking(employee, event) };
}

/** Returns the unsent request. */
export function cancelBooking(user, booking) {
  return createClient(user).post(`/bookings/${booking.id}/cancel`);
}
