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

async function expectOneCompleteTicket({ api }) {
  const { items } = await api.get('/tickets');
  expect(items).toMatchObject([{ materialNumber: MATERIAL_NUMBER }]);
  expect((await api.get(`/tickets/${items[0].id}`)).messages).toMatchObject([
    { text: MESSAGE_TEXT, photoUrls: [expect.any(String), expect.any(String)] },
  ]);
}

test('acceptance check 1: an unknown EAN offers Contact service, whose ticket carries the code', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await phone.getTab('Scan').click();

  await phone.scanCode(UNKNOWN_EAN);
  await expect(phone.getText('Product not found')).toBeVisible();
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
  await phone.getButton('Photo 2').click();
  await expect(phone.getHeading('Photo 2')).toBeVisible();
});

test('an expired session leads to sign-in and back to the draft, which can then be sent', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await openFormFromProduct(backend, phone);
  await writeMessageWithPhotos(phone);
  // The newest session is the phone's. The older one serves this test's own requests.
  await backend.queryRows(
    `UPDATE sessions SET last_used_at = last_used_at - interval '31 days'
     WHERE token_hash =
       (SELECT token_hash FROM sessions WHERE user_id = $1 ORDER BY last_used_at DESC LIMIT 1)`,
    [owner.id],
  );

  await phone.getButton('Send').click();
  await phone.getButton('Send code').waitFor();
  await phone.submitMailedCode(owner);

  await expect(phone.getField('Message')).toHaveValue(MESSAGE_TEXT);
  await phone.getButton('Send').click();
  await phone.getText(/^Open$/).waitFor();
  await expectOneCompleteTicket(owner);
});

test('Retry after a dropped upload gives one complete ticket', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await openFormFromProduct(backend, phone);
  await writeMessageWithPhotos(phone);
  await phone.page.route('**/api/tickets', (route) => route.abort('connectionreset'), { times: 1 });
  await phone.getButton('Send').click();

  await phone.getButton('Retry').click();

  await phone.getText(/^Open$/).waitFor();
  await expectOneCompleteTicket(owner);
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
  await phone.page.route('**/api/tickets', (route) => route.fetch());
  await phone.getButton('Send').click();
  await expect.poll(async () => (await owner.api.get('/tickets')).items).toHaveLength(1);

  await phone.pressBack();
  await phone.getButton('Stop sending').click();
  await phone.getButton('Contact service').click();
  await phone.page.unroute('**/api/tickets');
  await phone.getButton('Send').click();

  await expect(phone.getText(/^Open$/)).toBeVisible();
  expect((await owner.api.get('/tickets')).items).toHaveLength(1);
});
