import { registerOwner } from '../../dev/stack/accounts.js';
import { createProduct } from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';
import { addProducts, createProject } from '../support/projects.js';
import {
  createSerial,
  NOTICE_FIELDS,
  openNotifications,
  publishNotice,
  scanProduct,
  waitForMail,
} from '../support/safetyNotices.js';

let materialNumber;
let owner;
let phone;

test.beforeEach(async ({ backend, openPhone }) => {
  materialNumber = await createProduct(backend);
  owner = await registerOwner(backend);
  phone = await openPhone(owner);
});

test('an affected serial shows the notice without scrolling', async ({ backend }) => {
  await publishNotice(backend, materialNumber);
  const serial = await createSerial(backend, materialNumber, '2024-03-31');

  await scanProduct(phone, serial);

  await expect(phone.getText(`Serial ${serial} is affected`)).toBeInViewport();
});

test('a serial outside the date range shows no notice', async ({ backend }) => {
  await publishNotice(backend, materialNumber);

  await scanProduct(phone, await createSerial(backend, materialNumber, '2024-04-01'));

  await expect(phone.getText('Made 1 Apr 2024')).toBeVisible();
  await expect(phone.getText(NOTICE_FIELDS.title)).toBeHidden();
});

test('a copy saved before publication shows the notice offline', async ({ backend }) => {
  await scanProduct(phone, materialNumber);
  await phone.getTab('Save offline').click();
  await phone.getButton('Save offline').click();
  await phone.getText('Available offline').waitFor();

  await publishNotice(backend, materialNumber);
  await phone.restartApp();
  await phone.getTab('Products').click();
  await phone.getButton(/^Offline library/).click();
  await phone.getText('Safety notice').waitFor();
  await phone.setAirplaneMode(true);
  await phone.getButton(/^Angle valve/).click();

  await expect(phone.getText('units made from 1 Mar 2024 to 31 Mar 2024')).toBeVisible();
});

test('an offline record that arrives after publication is notified, and opens from the notice', async ({
  backend,
}) => {
  const serial = await createSerial(backend, materialNumber);
  await phone.setAirplaneMode(true);
  await createProject(phone, { 'Customer’s name': 'Eva Lang', Address: 'Lindenweg 4' });
  await addProducts(phone, [serial]);
  await publishNotice(backend, materialNumber);

  await phone.setAirplaneMode(false);

  await waitForMail(backend, owner, serial);
  await phone.restartApp();
  await openNotifications(phone);
  await phone.getButton(/Safety notice: Risk of water damage/).click();
  await phone.getButton(new RegExp(serial)).click();
  await expect(phone.getText('Lindenweg 4')).toBeVisible();
});
