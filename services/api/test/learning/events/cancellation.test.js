import { subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import {
  bookEvent,
  cancelBooking,
  createBooking,
  createEmployeeBooking,
  getSeatsTaken,
} from '../../factories/events.js';
import { listNotifications } from '../../factories/notifications.js';
import {
  countStatuses,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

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
