import { subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { DomainEvent } from '../../src/common/domain-events.js';
import { createUser } from '../factories/accounts.js';
import {
  bookEvent,
  cancelBooking,
  createBooking,
  createEvent,
  createOwnerWithEmployee,
  getSeatsTaken,
} from '../factories/events.js';
import { listNotifications } from '../factories/notifications.js';
import {
  countStatuses,
  createClient,
  publishDomainEvent,
  runQueuedJobs,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../support/test-server.js';

useTestServer();

async function createEmployeeBooking(eventFields) {
  const { owner, employee } = await createOwnerWithEmployee();
  const event = await createEvent(eventFields);
  return { owner, employee, event, booking: await createBooking(employee, event) };
}

describe('the deadline', () => {
  it('allows a cancellation exactly 24 hours before the start', async () => {
    const { employee, event, booking } = await createEmployeeBooking();
    testServer.clock.setTime(subHours(event.startsAt, 24));

    const response = await cancelBooking(employee, booking).expect(200);

    expect(response.body.state).toBe('cancelled');
    expect(await getSeatsTaken(event)).toBe(0);
  });

  it('refuses a cancellation one millisecond later', async () => {
    const { employee, event, booking } = await createEmployeeBooking();
    testServer.clock.setTime(subHours(event.startsAt, 24).getTime() + 1);

    const response = await cancelBooking(employee, booking).expect(409);

    expect(response.body.code).toBe('CANCELLATION_DEADLINE_PASSED');
    expect(await getSeatsTaken(event)).toBe(1);
  });

  it('counts elapsed hours when daylight saving begins', async () => {
    testServer.clock.setTime('2031-03-29T09:30:00+01:00');
    const { employee, booking } = await createEmployeeBooking({
      startsAt: '2031-03-30T10:00:00+02:00',
    });

    const response = await cancelBooking(employee, booking);

    expect(booking.cancellationDeadline).toBe('2031-03-29T08:00:00.000Z');
    expect(response.body.code).toBe('CANCELLATION_DEADLINE_PASSED');
  });

  it('counts elapsed hours when daylight saving ends', async () => {
    testServer.clock.setTime('2031-10-25T10:30:00+02:00');
    const { employee, booking } = await createEmployeeBooking({
      startsAt: '2031-10-26T10:00:00+01:00',
    });

    const response = await cancelBooking(employee, booking);

    expect(response.body.state).toBe('cancelled');
  });
});

describe('a cancellation', () => {
  it('frees one seat when it is sent twice at once', async () => {
    const { owner, employee, event, booking } = await createEmployeeBooking();
    await createBooking(owner, event);

    const responses = await sendConcurrentRequests(2, (index) =>
      cancelBooking([owner, employee][index], booking),
    );

    expect(countStatuses(responses)).toEqual({ 200: 2 });
    expect(await getSeatsTaken(event)).toBe(1);
  });

  it('does not affect a new booking when it is repeated', async () => {
    const { employee, event, booking } = await createEmployeeBooking({ capacity: 1 });
    await cancelBooking(employee, booking).expect(200);
    await bookEvent(employee, event).expect(201);

    await cancelBooking(employee, booking).expect(200);

    expect(await getSeatsTaken(event)).toBe(1);
  });

  it('by the owner notifies the employee', async () => {
    const { owner, employee, booking } = await createEmployeeBooking();

    await cancelBooking(owner, booking).expect(200);

    expect(await listNotifications(employee)).toMatchObject([{ type: 'bookingCancelled' }]);
  });

  it("by a colleague or another company's owner returns 404", async () => {
    const { owner, event, booking } = await createEmployeeBooking();
    const colleague = await createUser({ role: 'employee', companyId: owner.companyId });

    await cancelBooking(colleague, booking).expect(404);
    await cancelBooking(await createUser(), booking).expect(404);

    expect(await getSeatsTaken(event)).toBe(1);
  });
});

describe('a deactivation', () => {
  it("frees only that user's future seats", async () => {
    const { owner, employee, event: pastEvent } = await createEmployeeBooking();
    testServer.clock.setTime(pastEvent.endsAt);
    const futureEvent = await createEvent();
    await bookEvent(owner, futureEvent, [owner, employee]).expect(201);

    await publishDomainEvent(DomainEvent.USERS_DEACTIVATED, {
      companyId: employee.companyId,
      userIds: [employee.id],
    });

    expect(await getSeatsTaken(futureEvent)).toBe(1);
    expect(await getSeatsTaken(pastEvent)).toBe(1);
  });

  it('frees every seat when companies with the same events close at once', async () => {
    const events = [await createEvent(), await createEvent(), await createEvent()];
    const owners = await Promise.all(Array.from({ length: 6 }, () => createUser()));
    await Promise.all(
      owners.flatMap((owner) => events.map((event) => createBooking(owner, event))),
    );

    const responses = await sendConcurrentRequests(6, (index) =>
      createClient(owners[index]).delete('/company'),
    );

    expect(countStatuses(responses)).toEqual({ 204: 6 });
    expect(await Promise.all(events.map(getSeatsTaken))).toEqual([0, 0, 0]);
  });

  it('with erasure keeps a past booking without its user', async () => {
    const { owner, employee, event } = await createEmployeeBooking();
    testServer.clock.setTime(event.endsAt);

    await createClient(employee).delete('/me');
    await runQueuedJobs();

    const response = await createClient(owner).get('/bookings');
    expect(response.body.items).toMatchObject([{ userId: null, userName: null, bookedBy: null }]);
  });
});
