import { subHours } from 'date-fns';
import { registerEmployee, registerOwner } from '../../dev/stack/accounts.js';
import {
  bookSeat,
  createEvent,
  openBookingList,
  openEvent,
  openEventPage,
} from '../support/events.js';
import { expect, test } from '../support/fixtures.js';

const FUTURE_YEAR = new Date().getFullYear() + 2;

test('a published training reaches the app', async ({ backend, openBackOffice, openPhone }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Trainings');
  await backOffice.getLink('New training').click();
  await backOffice.getByRole('textbox', 'Title').fill('Shower channels');
  await backOffice.getField('Start').fill(`${FUTURE_YEAR}-07-01T09:00`);
  await backOffice.getField('End').fill(`${FUTURE_YEAR}-07-01T15:00`);
  await backOffice.getField('Location').fill('Academy Berlin');
  await backOffice.getField('Seats').fill('12');
  await backOffice.getField('Points').fill('80');
  await backOffice.getField('Publish in the app').check();
  await backOffice.saveForm();

  const phone = await openPhone(await registerOwner(backend));
  await openEvent(phone, 'Shower channels');

  for (const text of ['09:00–15:00', 'Academy Berlin', '12 seats left', '80 points']) {
    await expect(phone.getText(text)).toBeVisible();
  }
});

test('recorded attendance reaches the booking history in the app', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const event = await createEvent(backend, { title: 'BIM planning', points: 40 });
  const owner = await registerOwner(backend);
  const employee = await registerEmployee(backend, owner);
  await Promise.all([bookSeat(owner, event), bookSeat(employee, event)]);
  await backend.administrator.api.patch(`/admin/events/${event.id}`, {
    startsAt: subHours(new Date(), 3),
    endsAt: subHours(new Date(), 1),
  });
  const backOffice = await openBackOffice();
  await openEventPage(backOffice, event.title);
  const dialog = backOffice.page.getByRole('dialog');
  await backOffice.getRow(employee.email).getByRole('button', { name: 'Mark no-show' }).click();
  await dialog.getByRole('button', { name: 'Mark no-show' }).click();
  await backOffice.getButton('Mark all as attended').click();
  await dialog.getByRole('button', { name: 'Mark all' }).click();
  await backOffice.getText(/^Completed$/).waitFor();

  const phone = await openPhone(owner);
  await openBookingList(phone);
  await phone.getTab('History').click();
  await phone.getByRole('radio', 'Whole team').click();

  await expect(phone.getButton(new RegExp(owner.name))).toContainText('+40 points');
  await expect(phone.getButton(new RegExp(employee.name))).toContainText('Not attended');
});
