import { test } from '../../e2e/support/fixtures.js';
import { fetchLatestCode } from '../stack/inboxClient.js';
import { captureScreen } from './captureScreen.js';

test('sign-in and registration', async ({ backend, openPhone }) => {
  const email = 'nora.winter@installer.example';
  const phone = await openPhone();
  await captureScreen(phone, 'sign-in');

  await phone.getField('E-mail address').fill(email);
  await phone.getButton('Send code').click();
  await phone.getField('Code').waitFor();
  await phone.getField('Code').fill(await fetchLatestCode(backend.inboxUrl, email));
  await captureScreen(phone, 'sign-in-code');

  await phone.getButton('Sign in').click();
  await phone.getButton('Join company').click();
  await captureScreen(phone, 'registration-invite');

  await phone.getTab('New company').click();
  await captureScreen(phone, 'registration-company', { height: 1000 });

  await phone.getButton(/^Country/).click();
  await captureScreen(phone, 'registration-country');
});
