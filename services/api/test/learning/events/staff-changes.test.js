import { addHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import {
  bookEvent,
  cancelBooking,
  createBooking,
  createEmployeeBooking,
  createEvent,
  createEventInput,
  createOwnerWithEmployee,
} from '../../factories/events.js';
import { listNotifications } from '../../factories/notifications.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

let adminClient;

beforeEach(async () => {
  adminClient = createClient(await createAdministrator());
});

function changeState(booking, state) {
  return adminClient.patch(`/admin/bookings/${booking.id}`).send({ state }).expect(200);
}

function moveEvent(event, startsInHours = 12) {
  const startsAt = addHours(testServer.clock.getCurrentTime(), startsInHours);
  return adminClient
    .patch(`/admin/events/${event.id}`)
    .send({ startsAt, endsAt: addHours(startsAt, 2) })
    .expect(200);
}

function cancelEvent(event) {
  return adminClient.post(`/admin/events/${event.id}/cancel`).expect(200);
}

async function listHomeBookings(user) {
  return (await createClient(user).get('/home')).body.upcomingBookings;
}

describe.each([
  ['eventChanged', moveEvent],
  ['eventCancelled', cancelEvent],
])('%s', (type, changeEvent) => {
  it('notifies a participant who was checked in early', async () => {
    const { employee, event, booking } = await createEmployeeBooking({ points: 0 });
    await changeState(booking, 'attended');

    await changeEvent(event);

    expect(await listNotifications(employee)).toMatchObject([{ type }]);
  });

  it('notifies the owner who booked the seat, in the app and by mail', async () => {
    const { owner, employee } = await createOwnerWithEmployee();
    const event = await createEvent();
    await bookEvent(owner, event, [employee]);

    await changeEvent(event);
    await runQueuedJobs();

    expect(await listNotifications(owner)).toMatchObject([{ type, params: { context: 'team' } }]);
    expect(testServer.inbox.listMails(owner.email)).toMatchObject([
      { text: expect.stringContaining('for your team') },
    ]);
  });
});

describe('an early check-in', () => {
  it('keeps the training on Home', async () => {
    const { employee, booking } = await createEmployeeBooking();

    await changeState(booking, 'attended');

    expect(await listHomeBookings(employee)).toMatchObject([{ id: booking.id }]);
  });

  it('does not keep a cancelled training on Home', async () => {
    const { employee, event, booking } = await createEmployeeBooking();
    await changeState(booking, 'attended');

    await cancelEvent(event);

    expect(await listHomeBookings(employee)).toEqual([]);
  });
});

describe('a training that staff move to within 24 hours', () => {
  it('can be cancelled by an earlier participant', async () => {
    const { employee, event, booking } = await createEmployeeBooking();
    await moveEvent(event);

    expect((await cancelBooking(employee, booking)).body.state).toBe('cancelled');
  });

  it('cannot be cancelled by a later participant', async () => {
    const { owner, event } = await createEmployeeBooking();
    await moveEvent(event);

    const response = await cancelBooking(owner, await createBooking(owner, event));

    expect(response.body.code).toBe('CANCELLATION_DEADLINE_PASSED');
  });
});

it('awards the points once after a reset, a cancellation and a new booking', async () => {
  const { employee, event, booking } = await createEmployeeBooking({ points: 50 });
  for (const state of ['attended', 'booked', 'cancelled']) {
    await changeState(booking, state);
  }

  await changeState(await createBooking(employee, event), 'attended');

  expect((await createClient(employee).get('/level')).body.points).toBe(50);
});

it('refuses an on-site training without a location', async () => {
  const response = await adminClient
    .post('/admin/events')
    .send(createEventInput({ mode: 'onsite', location: null }));

  expect(response.body.fieldErrors).toEqual({ location: 'Required for an on-site training' });
});
