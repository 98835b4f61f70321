import { registerOwner } from '../../dev/stack/accounts.js';
import { createProduct } from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';
import {
  createSerial,
  NOTICE_FIELDS,
  publishNotice,
  recordInstallation,
  waitForMail,
} from '../support/safetyNotices.js';

let backOffice;
let materialNumber;
let owner;
let serial;

test.beforeEach(async ({ backend, openBackOffice }) => {
  materialNumber = await createProduct(backend);
  serial = await createSerial(backend, materialNumber);
  owner = await registerOwner(backend);
  await recordInstallation(owner, serial);
  backOffice = await openBackOffice();
});

async function fillNewNotice() {
  await backOffice.openMenuItem('Safety notices');
  await backOffice.getLink('New notice').click();
  await backOffice.getByRole('combobox', /^Product/).fill(materialNumber);
  await backOffice.getByRole('option', new RegExp(materialNumber)).click();
  await backOffice.getField('Made on or after').fill(NOTICE_FIELDS.producedFrom);
  await backOffice.getField('Title').fill(NOTICE_FIELDS.title);
  await backOffice.getField('What can happen').fill(NOTICE_FIELDS.description);
  await backOffice.getField('What to do').fill(NOTICE_FIELDS.instructions);
}

function openNotice({ id }) {
  return backOffice.openPath(`/safety-notices/${id}/show`);
}

async function fetchProductNotices() {
  return (await owner.api.get(`/products/${materialNumber}`)).safetyNotices;
}

test('publishing a draft mails the affected company and lists it', async ({ backend }) => {
  await fillNewNotice();
  await backOffice.saveForm();

  await backOffice.getButton('Publish').click();
  await backOffice.page.getByRole('dialog').getByText('Affects 1 company').waitFor();
  await backOffice.getButton('Publish notice').click();

  await waitForMail(backend, owner, serial);
  await expect(backOffice.getRow(serial)).toBeVisible();
});

test('a correction reaches the product and the notified company', async ({ backend }) => {
  await openNotice(await publishNotice(backend, materialNumber));
  await waitForMail(backend, owner, serial);
  const instructions = 'Replace the valve and the seal.';

  await backOffice.getLink('Correct').click();
  await backOffice.getField('Made on or before').clear();
  await backOffice.getField('What to do').fill(instructions);
  await backOffice.saveForm();

  await waitForMail(backend, owner, instructions);
  expect(await fetchProductNotices()).toMatchObject([{ instructions, producedUntil: null }]);
});

test('a withdrawal removes the notice and mails the reason', async ({ backend }) => {
  await openNotice(await publishNotice(backend, materialNumber));
  await waitForMail(backend, owner, serial);

  await backOffice.getButton('Withdraw').click();
  await backOffice.getField('Reason').fill('The batch passed all tests.');
  await backOffice.getButton('Withdraw notice').click();

  await waitForMail(backend, owner, 'The batch passed all tests.');
  expect(await fetchProductNotices()).toEqual([]);
});
