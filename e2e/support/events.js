import { addHours, startOfMinute } from 'date-fns';

/** A published two-hour online event. */
export function createEvent(backend, { startsInHours = 72, ...fields }) {
  const startsAt = startOfMinute(addHours(new Date(), startsInHours));
  return backend.administrator.api.post('/admin/events', {
    mode: 'online',
    startsAt,
    endsAt: addHours(startsAt, 2),
    capacity: 10,
    points: 50,
    publishedAt: new Date(),
    ...fields,
  });
}

export function bookSeat(account, event) {
  return account.api.post(`/events/${event.id}/bookings`, { userIds: [account.id] });
}

export async function openEventList(phone) {
  await phone.getTab('Program').click();
  await phone.getButton(/^Trainings & events/).click();
}

export async function openEvent(phone, title) {
  await openEventList(phone);
  await phone.getButton(new RegExp(title)).click();
  await phone.getHeading(title).waitFor();
}

export async function openBookingList(phone) {
  await phone.getTab('Program').click();
  await phone.getButton(/^My bookings/).click();
}

export async function openEventPage(backOffice, title) {
  await backOffice.openMenuItem('Trainings');
  await backOffice.getRow(title).click();
  await backOffice.getByRole('heading', 'Attendance').waitFor();
}
