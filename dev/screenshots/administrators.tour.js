import { test } from '../../e2e/support/fixtures.js';
import { capturePage } from './captureScreen.js';

test('back-office sign-in and administrators', async ({ backend, openBackOffice }) => {
  const backOffice = await openBackOffice(null);
  await capturePage(backOffice, 'sign-in');

  await backOffice.signInAs(backend.administrator);
  await backOffice.openMenuItem('Administrators');
  await backOffice.getRow(backend.administrator.email).waitFor();
  await capturePage(backOffice, 'administrators');

  await backOffice.getRow(backend.administrator.email).click();
  await backOffice.getField('May sign in').waitFor();
  await capturePage(backOffice, 'administrator-edit');
});
