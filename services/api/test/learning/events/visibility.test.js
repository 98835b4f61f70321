import { beforeEach, describe, expect, it } from 'vitest';
import { BookingsService } from '../../../src/learning/events/bookings.service.js';
import { createUser } from '../../factories/accounts.js';
import {
  bookEvent,
  cancelBooking,
  createBooking,
  createEvent,
  createOwnerWithEmployee,
} from '../../factories/events.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

const JOINING_URL = 'https://meet.example/j/42';

useTestServer();

let owner;
let employee;
beforeEach(async () => {
  await testServer.database.executeStatement('DELETE FROM events');
  testServer.clock.setTime('2031-05-01T08:00:00Z');
  ({ owner, employee } = await createOwnerWithEmployee());
});

function createMayEvent(day, fields) {
  return createEvent({ title: `May ${day}`, startsAt: `2031-05-${day}T08:00:00Z`, ...fields });
}

/** Reads one item per page, so that every call also covers the cursor. */
async function listValues(user, path, query, field) {
  const values = [];
  let cursor;
  do {
    const { body } = await createClient(user)
      .get(path)
      .query({ ...query, limit: 1, cursor })
      .expect(200);
    values.push(...body.items.map((item) => item[field]));
    cursor = body.nextCursor;
  } while (cursor);
  return values;
}

async function getEvent(user, event) {
  return (await createClient(user).get(`/events/${event.id}`).expect(200)).body;
}

describe('events', () => {
  it.each([
    [{}, ['May 10', 'May 15', 'May 20']],
    [{ mode: 'onsite' }, ['May 15']],
    [{ endsAfter: '2031-05-15T00:00:00Z' }, ['May 15', 'May 20']],
    [{ mode: 'online', startsBefore: '2031-05-16T00:00:00Z' }, ['May 10']],
  ])('are listed by start for the filter %j', async (query, expectedTitles) => {
    await createMayEvent(20);
    await createMayEvent(10);
    await createMayEvent(15, { mode: 'onsite' });
    await createEvent({ title: 'Past', startsAt: '2031-04-20T08:00:00Z' });

    expect(await listValues(employee, '/events', query, 'title')).toEqual(expectedTitles);
  });

  it.each([null, '2031-05-02T00:00:00Z'])('are hidden with publishedAt %s', async (publishedAt) => {
    const event = await createEvent({ publishedAt });

    await createClient(owner).get(`/events/${event.id}`).expect(404);
    await bookEvent(owner, event).expect(404);
    expect(await listValues(owner, '/events', {}, 'title')).toEqual([]);
  });
});

describe('the joining link', () => {
  it('is shown only to the participant', async () => {
    const event = await createEvent({ joiningUrl: JOINING_URL });
    const booking = await createBooking(employee, event);
    const calendarPath = `/bookings/${booking.id}/calendar`;

    expect((await getEvent(employee, event)).joiningUrl).toBe(JOINING_URL);
    expect((await createClient(employee).get(calendarPath)).text).toContain(JOINING_URL);
    for (const path of ['/events', `/events/${event.id}`, '/bookings', calendarPath]) {
      expect((await createClient(owner).get(path).expect(200)).text).not.toContain(JOINING_URL);
    }
  });

  it('is hidden after a cancellation', async () => {
    const event = await createEvent({ joiningUrl: JOINING_URL });

    await cancelBooking(employee, await createBooking(employee, event));

    expect(await getEvent(employee, event)).toMatchObject({ isBooked: false, joiningUrl: null });
  });
});

describe('bookings', () => {
  it('of the whole company are visible to its owner only', async () => {
    const event = await createEvent();
    await bookEvent(owner, event, [owner, employee]);
    await createBooking(await createUser(), event);

    expect(await listValues(owner, '/bookings', {}, 'userId')).toHaveLength(2);
    expect(await listValues(owner, '/bookings', { scope: 'own' }, 'userId')).toEqual([owner.id]);
    expect(await listValues(employee, '/bookings', {}, 'userId')).toEqual([employee.id]);
    expect((await getEvent(owner, event)).bookings).toHaveLength(2);
    expect((await getEvent(employee, event)).bookings).toMatchObject([{ userId: employee.id }]);
    await createClient(employee).get('/bookings?scope=company').expect(403);
  });

  it('of another company have no calendar file', async () => {
    const booking = await createBooking(await createUser(), await createEvent());

    const response = await createClient(owner).get(`/bookings/${booking.id}/calendar`);

    expect(response.status).toBe(404);
  });

  it("that are upcoming include the team's for an owner", async () => {
    for (const day of [20, 15, 25]) {
      await createBooking(owner, await createMayEvent(day));
    }
    await createBooking(employee, await createMayEvent(10));

    const bookings = await testServer.application
      .get(BookingsService)
      .listUpcomingBookings(owner, 2);

    expect(bookings.map((booking) => booking.eventTitle)).toEqual(['May 10', 'May 15']);
  });

  it.each([
    ['upcoming', ['May 15', 'May 20']],
    ['past', ['May 25', 'May 10']],
  ])('are filtered by the period %s', async (period, expectedTitles) => {
    for (const day of [20, 10, 15]) {
      await createBooking(employee, await createMayEvent(day));
    }
    await cancelBooking(employee, await createBooking(employee, await createMayEvent(25)));
    testServer.clock.setTime('2031-05-15T09:00:00Z');

    expect(await listValues(employee, '/bookings', { period }, 'eventTitle')).toEqual(
      expectedTitles,
    );
  });
});
