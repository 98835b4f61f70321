import { randomInt } from 'node:crypto';
import sharp from 'sharp';
import { registerOwner } from '../../dev/stack/accounts.js';
import { createFormData } from '../../dev/stack/apiClient.js';
import { importCsv } from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';

const DRAWING_SIZE = { width: 1200, height: 800 };
const SCREEN_WIDTH = 390;

async function createProduct(backend, { sealCount = 0 } = {}) {
  const materialNumber = String(randomInt(1e8, 1e9));
  const serial = `SN${materialNumber}`;
  await importCsv(backend, 'products', [
    'materialNumber,name,spec:Flow rate',
    `${materialNumber},Basin mixer,5 l/min`,
  ]);
  await importCsv(backend, 'spare-parts', [
    'partNumber,name,materialNumber',
    `P${materialNumber},Ceramic cartridge,${materialNumber}`,
    ...Array.from(
      { length: sealCount },
      (value, index) => `S${materialNumber}${index},Seal,${materialNumber}`,
    ),
  ]);
  await importCsv(backend, 'serials', ['serial,materialNumber', `${serial},${materialNumber}`]);

  const drawing = sharp({ create: { ...DRAWING_SIZE, channels: 3, background: 'gray' } });
  const file = new File([await drawing.png().toBuffer()], 'drawing.png');
  await backend.administrator.api.post(
    `/admin/products/${materialNumber}/media`,
    createFormData({ kind: 'drawing', title: 'Dimensions', file }),
  );
  return { materialNumber, serial };
}

async function openProductBySerial(backend, openPhone, productOptions) {
  const product = await createProduct(backend, productOptions);
  const phone = await openPhone(await registerOwner(backend));
  await phone.getTab('Scan').click();
  await phone.getField('Type serial number').fill(product.serial);
  await phone.getButton('Find product').click();
  return phone;
}

async function saveAndRestartOffline(phone) {
  await phone.getTab('Save offline').click();
  await phone.getButton('Save offline').click();
  await phone.getText('Available offline').waitFor();
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.getTab('Products').click();
  await phone.getButton(/^Offline library/).click();
}

async function openDrawing(phone) {
  await phone.getTab('Files').click();
  await phone.getButton(/^Dimensions/).click();
  const drawing = phone.getByRole('img', 'Dimensions');
  await expect(drawing).toHaveJSProperty('naturalWidth', DRAWING_SIZE.width);
  return drawing;
}

test('acceptance check 2: a typed serial opens its product with spare parts and files', async ({
  backend,
  openPhone,
}) => {
  const phone = await openProductBySerial(backend, openPhone);

  await expect(phone.getHeading('Basin mixer')).toBeVisible();
  await phone.getTab('Files').click();
  await expect(phone.getButton(/^Dimensions/)).toBeVisible();
  await phone.getTab('Spare parts').click();
  await expect(phone.getText('Ceramic cartridge')).toBeVisible();
});

test('acceptance check 3: a saved product shows its specs and drawings offline', async ({
  backend,
  openPhone,
}) => {
  const phone = await openProductBySerial(backend, openPhone);
  await saveAndRestartOffline(phone);

  await phone.getButton(/^Basin mixer/).click();

  await expect(phone.getText('You are offline')).toBeVisible();
  await expect(phone.getText('5 l/min')).toBeVisible();
  await expect(await openDrawing(phone)).toBeVisible();
});

test('a product imported after sign-in opens offline with its parts', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await registerOwner(backend));
  const { materialNumber } = await createProduct(backend);
  await phone.restartApp();
  await phone.getTab('Products').click();
  await phone.getButton(/^Offline library/).click();
  await phone.getText('Catalog on this phone').waitFor();
  await phone.page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await phone.setAirplaneMode(true);
  await phone.restartApp();

  await phone.getTab('Scan').click();
  await phone.scanCode(materialNumber);

  await expect(phone.getText('5 l/min')).toBeVisible();
  await expect(phone.getText('Ceramic cartridge')).toBeVisible();
});

test("a product's name and tabs stay visible below a long list of parts", async ({
  backend,
  openPhone,
}) => {
  const phone = await openProductBySerial(backend, openPhone, { sealCount: 20 });

  await phone.getButton('Contact service').scrollIntoViewIfNeeded();

  await expect(phone.getTab('Files')).toBeInViewport({ ratio: 1 });
  await expect(phone.page.getByRole('heading', { name: 'Basin mixer' }).first()).toBeInViewport();
});

test('a drawing zooms on a double tap', async ({ backend, openPhone }) => {
  const phone = await openProductBySerial(backend, openPhone);
  const drawing = await openDrawing(phone);

  await phone.page.mouse.dblclick(SCREEN_WIDTH / 2, 400);

  await expect
    .poll(async () => (await drawing.boundingBox()).width)
    .toBeCloseTo(6 * SCREEN_WIDTH, 1);
});

test('a drawing zooms on a pinch', async ({ backend, openPhone }) => {
  const phone = await openProductBySerial(backend, openPhone);
  const drawing = await openDrawing(phone);
  const session = await phone.page.context().newCDPSession(phone.page);

  for (const [index, distance] of [30, 50, 70, 90, 120, 150].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset) => ({
        x: SCREEN_WIDTH / 2 + offset,
        y: 400,
      })),
    });
  }

  await expect
    .poll(async () => (await drawing.boundingBox()).width)
    .toBeGreaterThan(2 * SCREEN_WIDTH);
});
