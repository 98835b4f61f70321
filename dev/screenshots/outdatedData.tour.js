import { createProduct, importCsv } from '../../e2e/support/catalog.js';
import { test } from '../../e2e/support/fixtures.js';
import { registerOwner } from '../stack/accounts.js';
import { capturePage, captureScreen } from './captureScreen.js';

test('a failed refresh', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.silverOwner);
  await phone.getHeading('News').waitFor();
  await phone.getTab('Account').click();
  await phone.page.route('**/api/home', (route) => route.fulfill({ status: 503 }));
  await phone.getTab('Home').click();
  await phone.getText('Couldn’t refresh').waitFor();
  await captureScreen(phone, 'home-refresh-failed', { height: 568 });
});

test('a restored draft', async ({ backend, openPhone }) => {
  const phone = await openPhone(await registerOwner(backend));
  await phone.getTab('Account').click();
  await phone.getButton(/^Contact service/).click();
  await phone.getField('Message').fill('The lever is stiff.');
  await phone.pressBack();
  await phone.getTab('Scan').click();
  await phone.scanCode('ZZ99999999');
  await phone.getButton('Contact service').click();
  await phone.getText('Continue your draft?').waitFor();
  await captureScreen(phone, 'contact-service-draft-choice', { height: 568 });

  await phone.getButton('Continue draft').click();
  await captureScreen(phone, 'contact-service-draft', { height: 568 });
});

test('a product and parts that left the catalog', async ({ backend, openPhone }) => {
  const { api } = backend.administrator;
  const materialNumber = await createProduct(backend);
  await importCsv(backend, 'spare-parts', [
    'partNumber,name,materialNumber',
    ...['P71,Headwork', 'P72,Handle', 'P73,Ceramic headwork'].map(
      (fields) => `${fields},${materialNumber}`,
    ),
  ]);
  const phone = await openPhone(await registerOwner(backend));
  await phone.getTab('Products').click();
  await phone.getField('Search spare parts and products').fill(materialNumber);
  await phone.getTab(/^Products \(1\)/).click();
  await phone.getButton(/^Angle valve/).click();
  await phone.getButton(/^Add Headwork/).click();
  await phone.getButton(/^Add Handle/).click();
  await phone.getTab('Save offline').click();
  await phone.getButton('Save offline').click();
  await phone.getText('Available offline').waitFor();

  await api.patch('/admin/spare-parts/P71', { successorPartNumber: 'P73' });
  await api.delete('/admin/spare-parts/P72');
  await api.delete(`/admin/products/${materialNumber}`);
  await phone.restartApp();
  await phone.getTab('Products').click();
  await phone.getButton(/^Parts list/).click();
  await phone.getText('No longer in the catalog').waitFor();
  await captureScreen(phone, 'parts-list-outdated');

  await phone.pressBack();
  await phone.getButton(/^Offline library/).click();
  await captureScreen(phone, 'offline-library-outdated');

  await phone.getButton(/^Angle valve/).click();
  await captureScreen(phone, 'product-outdated');
});

test('an expired back-office session', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Program settings');
  await backOffice.getField('Warranty terms').fill('Wear parts are excluded.');
  await backOffice.page.route('**/admin/**', (route) =>
    route.fulfill({
      status: 401,
      json: { code: 'UNAUTHENTICATED', message: 'Bearer token is expired' },
    }),
  );
  await backOffice.getButton('Save').click();
  await backOffice.getText('Your session has ended').waitFor();
  await capturePage(backOffice, 'session-expired');
});
