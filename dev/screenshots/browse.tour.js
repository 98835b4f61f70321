import { test } from '../../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

test('series and recent products', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.employee);
  await phone.getTab('Products').click();
  await phone.getButton(/^Browse by series/).click();
  await phone.getButton(/^Lumera/).waitFor();
  await captureScreen(phone, 'series');

  await phone.getButton(/^Lumera/).click();
  await phone.getButton(/mixer/).waitFor();
  await captureScreen(phone, 'series-products');

  await phone.getButton(/mixer/).click();
  await phone.getButton('Contact service').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'product-scrolled');

  await phone.restartApp();
  await phone.getTab('Products').click();
  await phone.getButton(/\d products/).waitFor();
  await captureScreen(phone, 'products-recent');

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.getTab('Products').click();
  await phone.getButton(/\d products/).waitFor();
  await captureScreen(phone, 'products-offline');
});
