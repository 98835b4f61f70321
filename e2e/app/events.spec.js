import { registerEmployee, registerOwner } from '../../dev/stack/accounts.js';
import { bookSeat, createEvent, openBookingList, openEvent } from '../support/events.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 6: the second user who books the last seat sees "Fully booked"', async ({
  backend,
  openPhone,
}) => {
  const event = await createEvent(backend, { title: 'Cistern workshop', capacity: 2 });
  await bookSeat(await registerOwner(backend), event);
  const owner = await registerOwner(backend);
  const firstPhone = await openPhone(await registerOwner(backend));
  const secondPhone = await openPhone(await registerEmployee(backend, owner));
  for (const phone of [firstPhone, secondPhone]) {
    await openEvent(phone, event.title);
    await phone.getText('1 seat left').waitFor();
    await phone.getButton('Book').click();
  }
  await firstPhone.getButton('Book 1 seat').click();
  await firstPhone.getText('Your seat is booked').waitFor();

  await secondPhone.getButton('Book 1 seat').click();

  await expect(secondPhone.getHeading('Fully booked')).toBeVisible();
  expect(await owner.api.get(`/events/${event.id}`)).toMatchObject({ seatsTaken: 2, bookings: [] });
});

test('acceptance check 7: a cancellation 12 hours before the start is refused', async ({
  backend,
  openPhone,
}) => {
  const event = await createEvent(backend, { title: 'Service hour', startsInHours: 12 });
  const owner = await registerOwner(backend);
  const { items: bookings } = await bookSeat(owner, event);
  const phone = await openPhone(owner);
  await openBookingList(phone);

  await phone.getButton('Cancel booking').click();

  await expect(phone.getHeading('Too late to cancel')).toBeVisible();
  await expect(owner.api.post(`/bookings/${bookings[0].id}/cancel`)).rejects.toMatchObject({
    body: { code: 'CANCELLATION_DEADLINE_PASSED' },
  });
  expect(await owner.api.get(`/events/${event.id}`)).toMatchObject({ seatsTaken: 1 });
});

test('Home opens a booking that was made from its empty state', async ({ backend, openPhone }) => {
  await createEvent(backend, { title: 'Sound insulation' });
  const phone = await openPhone(await registerOwner(backend));
  await phone.getButton(/^Find a training/).click();
  await phone.getButton(/Sound insulation/).click();
  await phone.getButton('Book').click();
  await phone.getButton('Book 1 seat').click();
  await phone.getText('Your seat is booked').waitFor();

  await phone.pressBack();
  await phone.getButton(/Sound insulation/).waitFor();
  await phone.pressBack();
  await phone.getHeading('Upcoming bookings').waitFor();
  await phone.getButton(/Sound insulation/).click();

  await expect(phone.getText('Your seat is booked')).toBeVisible();
  await expect(phone.getText('1 of 10 taken')).toBeVisible();
});
