import {
  openBookingList,
  openEvent,
  openEventList,
  openEventPage,
} from '../../e2e/support/events.js';
import { test } from '../../e2e/support/fixtures.js';
import { capturePage, captureScreen } from './captureScreen.js';

test.use({ isSeeded: true });

test('trainings of an owner', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.goldOwner);
  await openEventList(phone);
  await phone.getText('1 seat left').waitFor();
  await captureScreen(phone, 'event-list', { height: 1100 });

  await phone.getButton(/Drinking water hygiene/).click();
  await phone.getText('Your seat is booked').waitFor();
  await captureScreen(phone, 'event-booked', { height: 1300 });

  await phone.getButton('Book for your team').click();
  await phone.getByRole('checkbox', 'Lea Schäfer').click();
  await captureScreen(phone, 'event-participants');

  await phone.restartApp();
  await openBookingList(phone);
  await phone.getByRole('radio', 'Whole team').click();
  await phone.getText('Lea Schäfer').waitFor();
  await captureScreen(phone, 'booking-list');

  await phone.getButton('Cancel the booking of Lea Schäfer').click();
  await captureScreen(phone, 'booking-cancellation');

  await phone.getButton('Keep booking').click();
  await phone.getTab('History').click();
  await phone.getText('Not attended').waitFor();
  await captureScreen(phone, 'booking-history', { height: 1300 });
});

test('trainings of an employee', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.employee);
  await openEvent(phone, 'Partner days with factory tour');
  await captureScreen(phone, 'event-detail');

  await phone.getButton('Book').click();
  await captureScreen(phone, 'event-confirmation');

  await phone.getButton('Close').click();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'event-offline');
  await phone.setAirplaneMode(false);

  await phone.restartApp();
  await openBookingList(phone);
  await phone.page.getByRole('button', { name: 'Cancel booking' }).first().click();
  await captureScreen(phone, 'booking-too-late');

  await phone.getButton('Keep booking').click();
  await phone.getTab('History').click();
  await phone.getButton(/Touchless taps/).click();
  await phone.getText(/Our trainer is ill/).waitFor();
  await captureScreen(phone, 'event-cancelled');
});

test('bookings of a new company', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await openBookingList(phone);
  await phone.getText('Nothing booked').waitFor();
  await captureScreen(phone, 'booking-list-empty');
});

test('back-office trainings and attendance', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Trainings');
  await backOffice.getRow('Accessible bathrooms').waitFor();
  await capturePage(backOffice, 'events');

  await backOffice.getLink('New training').click();
  await capturePage(backOffice, 'event-create');

  await openEventPage(backOffice, 'Planning bathrooms');
  await capturePage(backOffice, 'event-attendance');

  await openEventPage(backOffice, 'Concealed cisterns');
  await backOffice.getButton('Move').click();
  await capturePage(backOffice, 'event-move');

  await backOffice.getButton('Back').click();
  await backOffice.getLink('Edit').click();
  await capturePage(backOffice, 'event-edit');

  await openEventPage(backOffice, 'Touchless taps');
  await capturePage(backOffice, 'event-cancelled');
});
