import { registerOwner } from '../../dev/stack/accounts.js';
import { expect, test } from '../support/fixtures.js';

test('the service phone number reaches the app', async ({ backend, openBackOffice, openPhone }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Program settings');
  await backOffice.getField('Service phone number').fill('0049 30 / 23125-999');
  await backOffice.saveForm();
  const phone = await openPhone(await registerOwner(backend));

  await phone.getTab('Account').click();
  await phone.getButton(/^Call service/).click();

  expect(await phone.listDeviceEvents('openUrl')).toMatchObject([{ url: 'tel:+493023125999' }]);
});
