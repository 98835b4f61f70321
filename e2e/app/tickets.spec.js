import { registerOwner } from '../../dev/stack/accounts.js';
import { importCsv } from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';

const UNKNOWN_EAN = '9529999999993';
const MATERIAL_NUMBER = '77120100';
const PRODUCT_NAME = 'Wall spout 220';
const MESSAGE_TEXT = 'The spout drips after installation.';

async function openFormFromProduct(backend, phone) {
  await importCsv(backend, 'products', [
    'materialNumber,name',
    `${MATERIAL_NUMBER},${PRODUCT_NAME}`,
  ]);
  await phone.getTab('Scan').click();
  await phone.scanCode(MATERIAL_NUMBER);
  await phone.getHeading(PRODUCT_NAME).waitFor();
  await phone.getButton('Contact service').click();
  await phone.getButton('Remove product').waitFor();
}

async function writeMessageWithPhotos(phone) {
  await phone.getField('Message').fill(MESSAGE_TEXT);
  await phone.getButton('Camera').click();
  await phone.getButton('Remove photo 1').waitFor();
  await phone.getButton('Library').click();
  await phone.getButton('Remove photo 2').waitFor();
}

test('acceptance check 1: an unknown EAN offers Contact service, whose ticket carries the code', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await phone.getTab('Scan').click();

  await phone.scanCode(UNKNOWN_EAN);
  await phone.getText('Product not found').waitFor();
  await phone.getButton('Contact service').click();
  await phone.getField('Message').fill('Which product is this?');
  await phone.getButton('Send').click();

  await expect(phone.getText(/^Open$/)).toBeVisible();
  expect((await owner.api.get('/tickets')).items).toMatchObject([{ scannedCode: UNKNOWN_EAN }]);
});

test('acceptance check 12: a ticket with a product and 2 photos shows as open with its photos', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await registerOwner(backend));
  await openFormFromProduct(backend, phone);

  await writeMessageWithPhotos(phone);
  await phone.getButton('Send').click();

  await expect(phone.getText(/^Open$/)).toBeVisible();
  await expect(phone.getText(PRODUCT_NAME)).toBeVisible();
  for (const photoName of ['Photo 1', 'Photo 2']) {
    const image = phone.getButton(photoName).locator('img[src*="/private-files/"]').last();
    await expect(image).toHaveJSProperty('naturalWidth', 800);
  }
});

test('a photo in a ticket opens in the image viewer', async ({ backend, openPhone }) => {
  const phone = await openPhone(await registerOwner(backend));
  await openFormFromProduct(backend, phone);
  await writeMessageWithPhotos(phone);
  await phone.getButton('Send').click();
  await phone.getText(/^Open$/).waitFor();

  await phone.getButton('Photo 2').click();

  await expect(phone.getHeading('Photo 2')).toBeVisible();
});

test('a form that was left empty does not attach its product to the next ticket', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await registerOwner(backend));
  await openFormFromProduct(backend, phone);
  await phone.pressBack();
  await phone.getHeading(PRODUCT_NAME).waitFor();

  await phone.restartApp();
  await phone.getTab('Account').click();
  await phone.getButton(/^Contact service/).click();

  await expect(phone.getButton('Product: Please choose')).toBeVisible();
});

test('leaving during an upload asks first, and sending the draft again adds no second ticket', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await openFormFromProduct(backend, phone);
  await phone.getField('Message').fill(MESSAGE_TEXT);
  // The server receives the first request, but its response never reaches the app.
  const serverResponse = new Promise((resolve) => {
    phone.page.route('**/api/tickets', (route) => resolve(route.fetch()));
  });
  await phone.getButton('Send').click();
  await serverResponse;

  await phone.pressBack();
  await phone.getButton('Stop sending').click();
  await phone.getButton('Contact service').click();
  await phone.page.unroute('**/api/tickets');
  await phone.getButton('Send').click();

  await expect(phone.getText(/^Open$/)).toBeVisible();
  expect((await owner.api.get('/tickets')).items).toHaveLength(1);
});
