import { beforeEach, expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import {
  bookEvent,
  createEvent,
  createEventInput,
  createOwnerWithEmployee,
} from '../../factories/events.js';
import { listNotifications } from '../../factories/notifications.js';
import { createClient, sendConcurrentRequests, useTestServer } from '../../support/test-server.js';

useTestServer();

let adminClient;
beforeEach(async () => {
  adminClient = createClient(await createAdministrator());
});

async function createBookedEvent() {
  const { owner, employee } = await createOwnerWithEmployee();
  const event = await createEvent({ joiningUrl: 'https://meet.example/j/42' });
  await bookEvent(owner, event, [owner, employee]).expect(201);
  return { owner, event, eventPath: `/admin/events/${event.id}` };
}

it('creates a draft from the required fields', async () => {
  const input = createEventInput({ mode: 'onsite', publishedAt: null });

  const response = await adminClient.post('/admin/events').send(input).expect(201);

  expect(response.body).toMatchObject({ ...input, seatsTaken: 0, publicationState: 'draft' });
});

it.each([
  ['endsAt', '2020-01-01T00:00:00Z'],
  ['capacity', 0],
  ['points', 2 ** 31],
  ['joiningUrl', 'javascript:alert(1)'],
])('refuses a new event with %s %s', async (field, value) => {
  const response = await adminClient
    .post('/admin/events')
    .send(createEventInput({ [field]: value }));

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

it.each([
  [{ capacity: 1 }, 'capacity'],
  [{ publishedAt: null }, 'publishedAt'],
  [{ startsAt: '2999-01-01T00:00:00Z' }, 'endsAt'],
])('refuses the change %j to an event with two bookings', async (changes, expectedField) => {
  const { eventPath } = await createBookedEvent();

  const response = await adminClient.patch(eventPath).send(changes).expect(400);

  expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
});

it('notifies participants of a new location', async () => {
  const { owner, event, eventPath } = await createBookedEvent();

  const response = await adminClient.patch(eventPath).send({ location: 'Hall 2' }).expect(200);

  expect(response.body).toMatchObject({ location: 'Hall 2', joiningUrl: event.joiningUrl });
  expect(await listNotifications(owner)).toMatchObject([
    { type: 'eventChanged', subjectId: event.id },
  ]);
});

it('notifies nobody when a saved form leaves the schedule unchanged', async () => {
  const { owner, event, eventPath } = await createBookedEvent();

  const response = await adminClient.patch(eventPath).send({ ...event, capacity: 2 });

  expect(response.body).toMatchObject({ capacity: 2, seatsTaken: 2 });
  expect(await listNotifications(owner)).toEqual([]);
});

it('frees the seats and notifies once for concurrent cancellations of an event', async () => {
  const { owner, eventPath } = await createBookedEvent();

  await sendConcurrentRequests(3, () => adminClient.post(`${eventPath}/cancel`).expect(200));

  const response = await adminClient.get(eventPath);
  expect(response.body).toMatchObject({ state: 'cancelled', seatsTaken: 0 });
  expect(await listNotifications(owner)).toMatchObject([{ type: 'eventCancelled' }]);
});

it('neither lists nor books a cancelled event', async () => {
  const { owner, event, eventPath } = await createBookedEvent();

  await adminClient.post(`${eventPath}/cancel`);

  expect((await createClient(owner).get('/events')).text).not.toContain(event.id);
  expect((await bookEvent(owner, event)).body.code).toBe('EVENT_CANCELLED');
});

it('deletes an event only while no seat is taken', async () => {
  const { eventPath } = await createBookedEvent();

  const refusal = await adminClient.delete(eventPath);
  await adminClient.post(`${eventPath}/cancel`);
  await adminClient.delete(eventPath).expect(204);

  expect(refusal.body.code).toBe('EVENT_HAS_BOOKINGS');
  await adminClient.get(eventPath).expect(404);
});
