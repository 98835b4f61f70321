import sharp from 'sharp';
import { registerOwner } from '../../dev/stack/accounts.js';
import { createFormData } from '../../dev/stack/apiClient.js';
import { expect, test } from '../support/fixtures.js';

const REPLY_TEXT = 'Use the 1/2" <flat> seal.';

test('a ticket with a photo reaches the back office, and its reply the app', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const owner = await registerOwner(backend, { company: { name: 'Kranich Bäder' } });
  const image = sharp({ create: { width: 80, height: 60, channels: 3, background: 'silver' } });
  const photos = new File([await image.jpeg().toBuffer()], 'photo.jpg');
  const fields = { topic: 'sparePart', text: 'Which seal fits here?', photos };
  await owner.api.post('/tickets', createFormData(fields));

  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Tickets');
  await backOffice.getRow('Kranich Bäder').click();
  await backOffice.getField('Reply').fill(REPLY_TEXT);
  await backOffice.getButton('Send reply').click();
  await backOffice.getText('Reply sent').waitFor();
  const phone = await openPhone(owner);
  await phone.getButton('Notifications, 1 unread').click();
  await phone.getButton(/Service has replied/).click();

  await expect(backOffice.getByRole('img', 'Photo 1')).toHaveJSProperty('naturalWidth', 80);
  await expect(backOffice.getByRole('article')).toContainText(REPLY_TEXT);
  await expect(phone.getText(/^Answered$/)).toBeVisible();
  await expect(phone.getText(REPLY_TEXT)).toBeVisible();
});
