import sharp from 'sharp';
import { registerOwner } from '../../dev/stack/accounts.js';
import { createFormData } from '../../dev/stack/apiClient.js';
import { expect, test } from '../support/fixtures.js';

const REPLY_TEXT = 'Use the 1/2" <flat> seal.';

/** Creates a ticket with a photo, opens it from the queue, and returns its author. */
async function openNewTicket(backend, backOffice, companyName) {
  const owner = await registerOwner(backend, { company: { name: companyName } });
  const image = sharp({ create: { width: 80, height: 60, channels: 3, background: 'silver' } });
  const photos = new File([await image.jpeg().toBuffer()], 'photo.jpg');
  const fields = { topic: 'sparePart', text: 'Which seal fits here?', photos };
  await owner.api.post('/tickets', createFormData(fields));

  await backOffice.openMenuItem('Tickets');
  await backOffice.getRow(companyName).click();
  return owner;
}

test('a ticket reply reaches the app', async ({ backend, openBackOffice, openPhone }) => {
  const backOffice = await openBackOffice();
  const owner = await openNewTicket(backend, backOffice, 'Kranich Bäder');
  await expect(backOffice.getByRole('img', 'Photo 1')).toHaveJSProperty('naturalWidth', 80);
  await expect(backOffice.getLink(/^\+49/)).toHaveAttribute('href', 'tel:+493023125100');

  await backOffice.getField('Reply').fill(REPLY_TEXT);
  await backOffice.getButton('Send reply').click();
  await expect(backOffice.getByRole('article')).toContainText(REPLY_TEXT);
  await expect(backOffice.getField('Reply')).toHaveValue('');

  const phone = await openPhone(owner);
  await phone.getButton('Notifications, 1 unread').click();
  await phone.getButton(/Service has replied/).click();
  await expect(phone.getText(REPLY_TEXT)).toBeVisible();
  await expect(phone.getText(/^Answered$/)).toBeVisible();

  await phone.pressBack();
  await phone.getHeading('Notifications').waitFor();
  await phone.pressBack();
  await expect(phone.getButton('Notifications')).toBeVisible();
});

test('an administrator assigns a ticket to themselves', async ({ backend, openBackOffice }) => {
  const backOffice = await openBackOffice();
  await openNewTicket(backend, backOffice, 'Reiher Sanitär');

  await backOffice.getButton('Assign to me').click();

  await expect(backOffice.getByRole('region', 'Details')).toContainText(backend.administrator.name);
});

test('an open ticket renews the signed URL of its photo', async ({ backend, openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.page.clock.install();
  await openNewTicket(backend, backOffice, 'Kiebitz Bäder');
  const photo = backOffice.getByRole('img', 'Photo 1');
  const initialUrl = await photo.getAttribute('src');

  // A URL that is signed within the same second is identical.
  await expect(async () => {
    await backOffice.page.clock.fastForward('05:00');
    expect(await photo.getAttribute('src')).not.toBe(initialUrl);
  }).toPass();
});

test('a typed reply survives a failed refresh', async ({ backend, openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.page.clock.install();
  await openNewTicket(backend, backOffice, 'Ibis Haustechnik');
  await backOffice.getByRole('img', 'Photo 1').waitFor();
  await backOffice.getField('Reply').fill(REPLY_TEXT);

  await backOffice.page.route('**/admin/tickets/*', (route) => route.abort('connectionaborted'));
  await backOffice.page.clock.fastForward('05:00');

  await expect(backOffice.getText('The server cannot be reached')).toBeVisible();
  await expect(backOffice.getField('Reply')).toHaveValue(REPLY_TEXT);
});

test('a cleared reply does not block leaving the ticket', async ({ backend, openBackOffice }) => {
  const backOffice = await openBackOffice();
  await openNewTicket(backend, backOffice, 'Pirol Bäder');
  await backOffice.getField('Reply').fill(REPLY_TEXT);
  await backOffice.getField('Reply').clear();

  await backOffice.getLink('Pirol Bäder').click();

  await expect(backOffice.page).toHaveURL(/#\/companies\//);
});

test('a closed ticket leaves the queue', async ({ backend, openBackOffice }) => {
  const backOffice = await openBackOffice();
  await openNewTicket(backend, backOffice, 'Storch Heizung');

  await backOffice.getButton('Close ticket').click();
  await backOffice.getByRole('dialog').getByRole('button', { name: 'Close ticket' }).click();
  await backOffice.getButton('Reopen').waitFor();
  await backOffice.openMenuItem('Tickets');
  await backOffice.page.getByPlaceholder('Number, company or person').fill('Storch Heizung');

  await expect(backOffice.getText('Nothing matches these filters.')).toBeVisible();
});
