import { registerOwner } from '../../dev/stack/accounts.js';
import { importCsv } from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';

const EAN = '9520700000014';
const SERIAL = 'DR5951';
const PRODUCT_NAME = 'Cellar drain valve';
const PRODUCT_ROW_NAME = new RegExp(`^${PRODUCT_NAME}`);

test.beforeAll(async ({ backend }) => {
  await importCsv(backend, 'products', [
    'materialNumber,name,ean',
    `700.100.00.1,${PRODUCT_NAME},${EAN}`,
  ]);
  await importCsv(backend, 'serials', ['serial,materialNumber', `${SERIAL},700.100.00.1`]);
});

test('a label with several codes makes one scan, whatever is outside the frame', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await phone.getTab('Scan').click();
  await phone.getButton('Zoom in').click();

  await phone.page.evaluate(
    (codes) => {
      window.phone.emitBarcode('010952999999999321NEIGHBOR1', { x: 4, y: 4 });
      return window.phone.showLabel(codes);
    },
    [EAN, 'LOT20260504', `]C1${SERIAL}`],
  );

  await expect(phone.getHeading(PRODUCT_NAME)).toBeVisible();
  await expect(phone.getText(SERIAL)).toBeVisible();
  await expect
    .poll(() => owner.api.get('/scans'))
    .toMatchObject({ items: [{ serialRecord: { serial: SERIAL } }] });
});

test('acceptance check 4: an offline scan resolves to its product when back online', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await phone.setAirplaneMode(true);
  await phone.getTab('Scan').click();
  // The catalog on the phone resolves an EAN at once, but holds no serials.
  await phone.scanCode(SERIAL);
  await expect(phone.getText('Will look up when online')).toBeVisible();
  await phone.getButton('History').click();
  await expect(phone.getHeading('Scan history')).toBeVisible();
  await expect(phone.getText('Will look up when online')).toBeVisible();

  await phone.setAirplaneMode(false);

  await phone.getButton(PRODUCT_ROW_NAME).click();
  await expect(phone.getHeading(PRODUCT_NAME)).toBeVisible();
  expect(await owner.api.get('/company')).toMatchObject({ points: 1 });
});
