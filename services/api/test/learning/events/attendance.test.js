import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import {
  cancelBooking,
  createBooking,
  createEvent,
  getSeatsTaken,
} from '../../factories/events.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { downloadRows } from '../../support/workbooks.js';

useTestServer();

let adminClient;
let event;
let users;
let bookings;
beforeEach(async () => {
  event = await createEvent({ points: 50 });
  users = [await createUser({ name: '=Anna' }), await createUser({ name: 'Ben' })];
  bookings = await Promise.all(users.map((user) => createBooking(user, event)));
  testServer.clock.setTime(event.endsAt);
  adminClient = createClient(await createAdministrator());
});

function changeState(booking, state) {
  return adminClient.patch(`/admin/bookings/${booking.id}`).send({ state });
}

function markAllAttended({ id }) {
  return adminClient.post(`/admin/events/${id}/mark-all-attended`);
}

async function listPointsEntries(user) {
  return (await createClient(user).get('/points-entries')).body.items;
}

it('awards points once however often attendance is corrected', async () => {
  for (const state of ['attended', 'noShow', 'attended', 'booked', 'attended']) {
    expect((await changeState(bookings[0], state)).body.state).toBe(state);
  }

  expect(await listPointsEntries(users[0])).toMatchObject([
    { source: 'event', delta: 50, userId: users[0].id, description: event.title },
  ]);
});

it('awards points once for concurrent single and bulk requests', async () => {
  const responses = await sendConcurrentRequests(9, (index) =>
    index % 3 === 2 ? markAllAttended(event) : changeState(bookings[index % 3], 'attended'),
  );

  expect(countStatuses(responses)).toEqual({ 200: 9 });
  expect(await listPointsEntries(users[0])).toHaveLength(1);
  expect(await listPointsEntries(users[1])).toHaveLength(1);
});

it('leaves a no-show unchanged when all are marked as attended', async () => {
  await changeState(bookings[1], 'noShow');

  await markAllAttended(event).expect(200);

  const response = await adminClient.get('/admin/bookings').query({ eventId: event.id });
  expect(response.body.items).toMatchObject([
    { userName: '=Anna', state: 'attended', pointsAwarded: 50 },
    { userName: 'Ben', state: 'noShow', pointsAwarded: null },
  ]);
});

it('records the attendance of a closed company without points', async () => {
  await createClient(users[0]).delete('/company').expect(204);

  const response = await markAllAttended(event).expect(200);

  const booking = await adminClient.get(`/admin/bookings/${bookings[0].id}`);
  const company = await adminClient.get(`/admin/companies/${users[0].companyId}`);
  expect(response.body.state).toBe('completed');
  expect(booking.body).toMatchObject({ state: 'attended', pointsAwarded: 0 });
  expect(company.body.points).toBe(0);
  expect(await listPointsEntries(users[1])).toHaveLength(1);
});

it('refuses to mark all as attended before the start', async () => {
  const response = await markAllAttended(await createEvent()).expect(409);

  expect(response.body.code).toBe('EVENT_NOT_STARTED');
});

it('lets the back office cancel after the deadline, but not undo it', async () => {
  await changeState(bookings[0], 'cancelled').expect(200);

  const response = await changeState(bookings[0], 'attended').expect(409);

  expect(response.body.code).toBe('BOOKING_CANCELLED');
  expect(await getSeatsTaken(event)).toBe(1);
});

it('refuses a cancellation by a participant whose attendance is recorded', async () => {
  const booking = await createBooking(users[0], await createEvent());
  await changeState(booking, 'attended').expect(200);

  const response = await cancelBooking(users[0], booking).expect(409);

  expect(response.body.code).toBe('ATTENDANCE_RECORDED');
});

it('lists a past event as missing attendance until all of it is recorded', async () => {
  const listPath = '/admin/events?state=attendanceMissing';
  await changeState(bookings[0], 'attended');
  expect((await adminClient.get(listPath)).text).toContain(event.id);

  await changeState(bookings[1], 'noShow');

  expect((await adminClient.get(listPath).expect(200)).text).not.toContain(event.id);
});

it('exports the participants with formulas as text', async () => {
  await changeState(bookings[0], 'attended');

  const rows = await downloadRows(
    adminClient.get('/admin/bookings/export').query({ eventId: event.id }),
  );

  expect(rows).toMatchObject([
    { Name: '=Anna', 'E-mail': users[0].email, State: 'Attended', 'Points awarded': 50 },
    { Name: 'Ben', State: 'Booked', 'Points awarded': null },
  ]);
});
