import { test } from '../../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

test('catalog search and spare part detail', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.employee);
  const searchField = phone.getField('Search spare parts and products');
  await phone.getTab('Products').click();
  await phone.getButton(/\d products/).waitFor();
  await captureScreen(phone, 'products');

  await searchField.fill('cartrige');
  await phone.getButton(/Discontinued/).waitFor();
  await captureScreen(phone, 'search-spare-parts');

  await phone.getButton(/Discontinued/).click();
  await phone.getHeading('Fits these products').waitFor();
  await captureScreen(phone, 'spare-part-detail', { height: 1000 });

  await phone.restartApp();
  await phone.getTab('Products').click();
  await phone.setAirplaneMode(true);
  await searchField.fill('cartridge');
  await phone.getButton(/Discontinued/).waitFor();
  await captureScreen(phone, 'search-offline');

  await searchField.fill('siphon');
  await phone.getHeading('No spare parts found').waitFor();
  await captureScreen(phone, 'search-offline-empty');

  await phone.setAirplaneMode(false);
  await phone.getButton('Clear').click();
  await phone.getButton(/\d products/).click();
  await phone.getField('Search these products').waitFor();
  await captureScreen(phone, 'product-category');
});
