import { registerOwner } from '../../dev/stack/accounts.js';
import { importCsv } from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';

const EAN = '9520700000014';
const PRODUCT_NAME = 'Cellar drain valve';
const PRODUCT_ROW_NAME = new RegExp(`^${PRODUCT_NAME}`);

test.beforeAll(({ backend }) =>
  importCsv(backend, 'products', [
    'materialNumber,name,ean',
    `700.100.00.1,${PRODUCT_NAME},${EAN}`,
  ]),
);

test('acceptance check 4: an offline scan resolves to its product when back online', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await phone.setAirplaneMode(true);
  await phone.getTab('Scan').click();
  await phone.scanCode(EAN);
  await expect(phone.getText('Will look up when online')).toBeVisible();
  await phone.getButton('History').click();
  await expect(phone.getHeading('Scan history')).toBeVisible();
  await expect(phone.getText('Will look up when online')).toBeVisible();

  await phone.setAirplaneMode(false);

  await phone.getButton(PRODUCT_ROW_NAME).click();
  await expect(phone.getHeading(PRODUCT_NAME)).toBeVisible();
  expect(await owner.api.get('/company')).toMatchObject({ points: 1 });
});

test('a scan appears on a new phone, and its deletion keeps the point', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const firstPhone = await openPhone(owner);
  await firstPhone.getTab('Scan').click();
  await firstPhone.scanCode(EAN);
  await expect.poll(() => owner.api.get('/company')).toMatchObject({ points: 1 });

  const secondPhone = await openPhone(owner);
  await secondPhone.getTab('Scan').click();
  await secondPhone.getButton('History').click();
  await secondPhone.getButton(`Delete scan of ${PRODUCT_NAME}`).click();
  await secondPhone.getButton('Delete').click();

  await expect(secondPhone.getHeading('No scans yet')).toBeVisible();
  await expect.poll(() => owner.api.get('/scans')).toMatchObject({ items: [] });
  expect(await owner.api.get('/company')).toMatchObject({ points: 1 });
});
