import { expect, test } from '../support/fixtures.js';
import { grantWarranty, openWarranties, registerSilverOwner } from '../support/warranties.js';

let owner;
let warranty;
let backOffice;

test.beforeEach(async ({ backend, openBackOffice }) => {
  owner = await registerSilverOwner(backend);
  warranty = await grantWarranty(backend, owner);
  backOffice = await openBackOffice();
});

async function openWarranty() {
  await backOffice.openMenuItem('Warranty extensions');
  await backOffice.getByRole('cell', new RegExp(`^${warranty.serial}`)).click();
}

async function voidWarranty(reason) {
  await openWarranty();
  await backOffice.getButton('Void').click();
  await backOffice.getField('Reason').fill(reason);
  await backOffice.getButton('Void extension').click();
}

test('an extension links to its certificate', async ({ backend }) => {
  await openWarranty();

  const certificateUrl = await backOffice.getLink('Open PDF').getAttribute('href');

  const response = await fetch(new URL(certificateUrl, backend.apiUrl));
  expect(await response.text()).toMatch(/^%PDF/);
});

test('the app tells the owner why an extension was voided', async ({ openPhone }) => {
  await voidWarranty('Wrong serial number');
  await backOffice.getText('Reason for voiding: Wrong serial number').waitFor();
  const phone = await openPhone(owner);
  await openWarranties(phone);

  await phone.getButton(/Cancelled/).click();

  await expect(phone.getText('Wrong serial number')).toBeVisible();
});
