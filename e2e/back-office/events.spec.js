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
import { openRewards } from '../support/loyalty.js';

const FUTURE_YEAR = new Date().getFullYear() + 2;

async function confirmRowAction(backOffice, rowText, label) {
  await backOffice.getRow(rowText).getByRole('button', { name: label }).click();
  const dialog = backOffice.page.getByRole('dialog');
  await dialog.getByRole('button', { name: label }).click();
  await dialog.waitFor({ state: 'detached' });
}

async function openBookedEventPage(backend, openBackOffice, title) {
  const event = await createEvent(backend, { title });
  const owner = await registerOwner(backend);
  await bookSeat(owner, event);
  const backOffice = await openBackOffice();
  await openEventPage(backOffice, title);
  return { owner, backOffice };
}

async function openNotification(phone, title) {
  await phone.getButton(/^Notifications/).click();
  await phone.getButton(new RegExp(title)).click();
}

test('a training reaches the app only once its publication time has come', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const backOffice = await openBackOffice();

  async function saveEvent(expectedPublication) {
    await backOffice.getButton('Save').click();
    await backOffice.getText(new RegExp(`^${expectedPublication}$`)).waitFor();
    return (await owner.api.get('/events')).items.map(({ title }) => title);
  }

  await backOffice.openMenuItem('Trainings');
  await backOffice.getLink('New training').click();
  await backOffice.getByRole('textbox', 'Title').fill('Shower channels');
  await backOffice.getField('Start').fill(`${FUTURE_YEAR}-07-01T09:00`);
  await backOffice.getField('End').fill(`${FUTURE_YEAR}-07-01T15:00`);
  await backOffice.getField('Location').fill('Academy Berlin');
  await backOffice.getField('Seats').fill('12');
  await backOffice.getField('Points').fill('80');
  expect(await saveEvent('Draft')).not.toContain('Shower channels');

  await backOffice.getLink('Edit').click();
  await backOffice.getField('Publish in the app').check();
  await backOffice.getField('Visible from').fill(`${FUTURE_YEAR}-06-01T08:00`);
  expect(await saveEvent('Scheduled')).not.toContain('Shower channels');

  await backOffice.getLink('Edit').click();
  await backOffice.getField('Visible from').fill('2020-06-01T08:00');
  await saveEvent('Published');

  const phone = await openPhone(owner);
  await openEvent(phone, 'Shower channels');
  for (const text of ['09:00–15:00', 'Academy Berlin', '12 seats left', '80 points']) {
    await expect(phone.getText(text)).toBeVisible();
  }
});

test("the server's validation errors appear at their fields", async ({
  backend,
  openBackOffice,
}) => {
  const { backOffice } = await openBookedEventPage(backend, openBackOffice, 'Flush valves');
  await backOffice.getLink('Edit').click();
  await backOffice.getField('End').fill('2020-06-01T08:00');
  await backOffice.getField('Publish in the app').uncheck();

  await backOffice.getButton('Save').click();

  await expect(backOffice.getField('End')).toHaveAccessibleDescription('Must be after the start');
  await expect(
    backOffice.page.getByText(/^A training with bookings/).filter({ visible: true }),
  ).toBeVisible();
});

test('a moved training reaches its participants', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const { owner, backOffice } = await openBookedEventPage(backend, openBackOffice, 'Sensor taps');

  await backOffice.getButton('Move').click();
  await backOffice.getField('New start').fill(`${FUTURE_YEAR}-08-03T14:00`);
  await backOffice.getButton('Move training').click();
  await backOffice.getText('Training moved').waitFor();

  const phone = await openPhone(owner);
  await openNotification(phone, 'Training changed');
  await expect(phone.getText('14:00–16:00')).toBeVisible();
  await expect(phone.getText('Your seat is booked')).toBeVisible();
});

test('a cancelled training reaches its participants', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const { owner, backOffice } = await openBookedEventPage(backend, openBackOffice, 'Bath fillers');

  await backOffice.getButton('Cancel training').click();
  await backOffice.getField('Reason').fill('The trainer is ill.');
  await backOffice.getButton('Cancel training').click();
  await expect(backOffice.getRow(owner.email)).toContainText('Cancelled');

  const phone = await openPhone(owner);
  await openNotification(phone, 'Training cancelled');
  await expect(phone.getText('The trainer is ill.')).toBeVisible();
});

test('attendance reaches the app as points, once despite a correction', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const { owner, backOffice } = await openBookedEventPage(backend, openBackOffice, 'Mixer service');

  for (const label of ['Mark attended', 'Mark no-show', 'Reset', 'Mark attended']) {
    await confirmRowAction(backOffice, owner.email, label);
  }

  const phone = await openPhone(owner);
  await openRewards(phone);
  await expect(phone.getText('950 points to Silver')).toBeVisible();
  await expect(phone.getText(/Mixer service/)).toBeVisible();
});

test('a past training is listed as missing attendance until all of it is recorded', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const event = await createEvent(backend, { title: 'BIM planning', points: 40 });
  await createEvent(backend, { title: 'Pipe sizing' });
  const owner = await registerOwner(backend);
  const employee = await registerEmployee(backend, owner);
  await Promise.all([bookSeat(owner, event), bookSeat(employee, event)]);
  await backend.administrator.api.patch(`/admin/events/${event.id}`, {
    startsAt: subHours(new Date(), 3),
    endsAt: subHours(new Date(), 1),
  });
  const backOffice = await openBackOffice();
  const filter = encodeURIComponent(JSON.stringify({ state: 'attendanceMissing' }));
  await backOffice.page.goto(`${backend.apiUrl}/back-office/#/events?filter=${filter}`);
  await expect(backOffice.getRow(event.title)).toContainText('Attendance missing');
  await expect(backOffice.getRow('Pipe sizing')).toBeHidden();

  await backOffice.getRow(event.title).click();
  await backOffice.getRow(owner.email).waitFor();
  await backOffice.getField('Participant or company').fill(employee.name);
  await expect(backOffice.getRow(owner.email)).toBeHidden();
  await confirmRowAction(backOffice, employee.email, 'Mark no-show');
  await backOffice.getButton('Mark all as attended').click();
  await backOffice.page.getByRole('dialog').getByRole('button', { name: 'Mark all' }).click();

  await expect(backOffice.getText(/^Completed$/)).toBeVisible();
  const phone = await openPhone(owner);
  await openBookingList(phone);
  await phone.getTab('History').click();
  await phone.getByRole('radio', 'Whole team').click();
  await expect(phone.getButton(new RegExp(owner.name))).toContainText('+40 points');
  await expect(phone.getButton(new RegExp(employee.name))).toContainText('Not attended');
});
