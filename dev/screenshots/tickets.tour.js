import { test } from '../../e2e/support/fixtures.js';
import { capturePage, captureScreen } from './captureScreen.js';

async function openAccountEntry(phone, name) {
  await phone.getTab('Account').click();
  await phone.getButton(name).click();
}

test('contact service', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await openAccountEntry(phone, /^My tickets/);
  await phone.getText('No tickets yet').waitFor();
  await captureScreen(phone, 'tickets-empty');

  await phone.getButton('Contact service').click();
  await captureScreen(phone, 'contact-service-empty');

  await phone.getButton('Send').click();
  await phone.getText('Please choose a topic.').waitFor();
  await captureScreen(phone, 'contact-service-invalid');

  await phone.getButton(/^Topic:/).click();
  await captureScreen(phone, 'contact-service-topic');
  await phone.getByRole('radio', 'Installation').click();

  await phone.getButton(/^Product:/).click();
  await phone.getButton(/mixer/).waitFor();
  await captureScreen(phone, 'contact-service-product');

  await phone.getButton(/mixer/).click();
  await phone.getField('Message').fill('The lever is stiff and squeaks, right out of the box.');
  await phone.getButton('Camera').click();
  await phone.getButton('Remove photo 1').waitFor();
  await phone.getButton('Library').click();
  await phone.getButton('Remove photo 2').waitFor();
  await captureScreen(phone, 'contact-service');

  // The request is never answered, so the upload stays in progress.
  await phone.page.route('**/api/tickets', () => {});
  await phone.getButton('Send').click();
  await captureScreen(phone, 'contact-service-sending');

  await phone.pressBack();
  await captureScreen(phone, 'contact-service-leave');
  await phone.getButton('Stop sending').click();

  await phone.getButton('Contact service').click();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'contact-service-offline', { height: 940 });
});

test('empty notifications', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await openAccountEntry(phone, /^Notifications/);
  await captureScreen(phone, 'notifications-empty');
});

test('tickets and notifications', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.goldOwner);
  await openAccountEntry(phone, /^Notifications/);
  await phone.getButton('Mark all as read').waitFor();
  await captureScreen(phone, 'notifications');

  await phone.restartApp();
  await openAccountEntry(phone, /^My tickets/);
  await phone.getButton(/Answered/).waitFor();
  await captureScreen(phone, 'tickets');

  await phone.getButton(/Answered/).click();
  await phone.getField('Your reply').waitFor();
  await captureScreen(phone, 'ticket-thread');

  await phone.getField('Your reply').fill('Thanks. Is it this one?');
  await phone.getButton('Camera').click();
  await phone.getButton('Remove photo 1').waitFor();
  await captureScreen(phone, 'ticket-reply');
});

test('back-office tickets', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Tickets');
  await backOffice.getRow('Berger Haustechnik').waitFor();
  await capturePage(backOffice, 'tickets');

  await backOffice.getRow('Berger Haustechnik').click();
  await backOffice.getByRole('img', 'Photo 1').waitFor();
  await capturePage(backOffice, 'ticket');
});
