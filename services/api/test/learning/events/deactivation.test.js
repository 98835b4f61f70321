import { describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import {
  bookEvent,
  createBooking,
  createEmployeeBooking,
  createEvent,
  createOwnerWithEmployee,
  getSeatsTaken,
} from '../../factories/events.js';
import { waitForBlockedQueries } from '../../support/locks.js';
import { findStoredText } from '../../support/stored-text.js';
import {
  countStatuses,
  createClient,
  runQueuedJobs,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

function removeUser(owner, user) {
  return createClient(owner).delete(`/company/users/${user.id}`).expect(204);
}

async function eraseUser(user) {
  await createClient(user).delete('/me').expect(204);
  await runQueuedJobs();
}

describe('the removal of a user', () => {
  it("frees only that user's future seats", async () => {
    const { owner, employee, event: pastEvent } = await createEmployeeBooking();
    testServer.clock.setTime(pastEvent.endsAt);
    const futureEvent = await createEvent();
    await bookEvent(owner, futureEvent, [owner, employee]).expect(201);

    await removeUser(owner, employee);

    expect(await getSeatsTaken(futureEvent)).toBe(1);
    expect(await getSeatsTaken(pastEvent)).toBe(1);
  });

  it('leaves no seat of concurrent bookings', async () => {
    const { owner, employee } = await createOwnerWithEmployee();
    const events = await Promise.all(Array.from({ length: 9 }, () => createEvent()));

    const responses = await sendConcurrentRequests(events.length, (index) =>
      index === 4 ? removeUser(owner, employee) : bookEvent(owner, events[index], [employee]),
    );

    expect(responses.filter(({ status }) => ![201, 204, 404].includes(status))).toEqual([]);
    expect(await Promise.all(events.map(getSeatsTaken))).toEqual(events.map(() => 0));
  });
});

describe('the closure of companies', () => {
  it("frees the employees' seats too", async () => {
    const { owner, event } = await createEmployeeBooking();
    await createBooking(await createUser(), event);

    await createClient(owner).delete('/company').expect(204);

    expect(await getSeatsTaken(event)).toBe(1);
  });

  it('frees every seat when they share events and close at once', async () => {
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
});

describe('the erasure of a user', () => {
  it('frees a future seat and leaves neither name nor e-mail address', async () => {
    const { companyId } = await createUser();
    const employee = await createUser({ role: 'employee', name: 'Ottokar Quendt', companyId });
    const event = await createEvent();
    await bookEvent(employee, event).set('Idempotency-Key', event.id).expect(201);

    await eraseUser(employee);

    expect(await getSeatsTaken(event)).toBe(0);
    expect(await findStoredText(employee.name)).toEqual([]);
    expect(await findStoredText(employee.email)).toEqual([]);
  });

  it('keeps a past booking without its user', async () => {
    const { owner, employee, event } = await createEmployeeBooking();
    testServer.clock.setTime(event.endsAt);

    await eraseUser(employee);

    const response = await createClient(owner).get('/bookings');
    expect(response.body.items).toMatchObject([{ userId: null, userName: null, bookedBy: null }]);
  });

  it('does not deadlock with an attendance for their previous company', async () => {
    const { employee, booking } = await createEmployeeBooking();
    const { companyId } = await createUser();
    await testServer.database.executeStatement('UPDATE users SET company_id = $2 WHERE id = $1', [
      employee.id,
      companyId,
    ]);
    await createClient(employee).delete('/me').expect(204);
    const client = createClient(await createAdministrator());

    // The table lock stops the attendance after it has locked the booking and before it locks the user.
    const pendingResults = await testServer.database.runInTransaction(async (transaction) => {
      await transaction.executeStatement('LOCK TABLE points_entries IN SHARE MODE');
      const attendance = Promise.resolve(
        client.patch(`/admin/bookings/${booking.id}`).send({ state: 'attended' }),
      );
      await waitForBlockedQueries(1);
      const erasure = runQueuedJobs();
      await waitForBlockedQueries(2);
      return [attendance, erasure];
    });

    const [response] = await Promise.all(pendingResults);
    expect(response.status).toBe(200);
    expect(await findStoredText(employee.email)).toEqual([]);
  });

  it('still lets a later attendance earn points for the company', async () => {
    const { owner, employee, event } = await createEmployeeBooking();
    testServer.clock.setTime(event.endsAt);
    await eraseUser(employee);

    await createClient(await createAdministrator())
      .post(`/admin/events/${event.id}/mark-all-attended`)
      .expect(200);

    expect((await createClient(owner).get('/level')).body.points).toBe(event.points);
  });
});
