import { fetchMails } from '../../dev/stack/inboxClient.js';
import { expect, test } from '../support/fixtures.js';
import {
  grantWarranty,
  openWarranties,
  registerSilverOwner,
  searchWarranties,
} from '../support/warranties.js';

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

for (const fieldName of ['serial', 'consumerName', 'consumerEmail']) {
  test(`an extension is found by its ${fieldName}`, async ({ backend }) => {
    await grantWarranty(backend, owner);

    await searchWarranties(backOffice, warranty[fieldName]);

    await expect(backOffice.getRow('@home.example')).toHaveText([new RegExp(warranty.serial)]);
  });
}

test('an extension links to its certificate', async ({ backend }) => {
  await openWarranty();

  const certificateUrl = await backOffice.getLink('Open PDF').getAttribute('href');

  const response = await fetch(new URL(certificateUrl, backend.apiUrl));
  expect(await response.text()).toMatch(/^%PDF/);
});

test('voiding frees the allowance in the app, and tells the owner why', async ({ openPhone }) => {
  await voidWarranty('Wrong serial number');

  await expect(backOffice.getText('Reason for voiding: Wrong serial number')).toBeVisible();
  const phone = await openPhone(owner);
  await openWarranties(phone);
  await expect(phone.getText('10 of 10 left')).toBeVisible();
  await phone.getButton(/Cancelled/).click();
  await expect(phone.getText('Wrong serial number')).toBeVisible();
});

test('voiding mails a cancellation to the consumer', async ({ backend }) => {
  await voidWarranty('Wrong serial number');

  await expect
    .poll(() => fetchMails(backend.inboxUrl, warranty.consumerEmail))
    .toContainEqual(
      expect.objectContaining({ subject: 'Your warranty extension has been cancelled' }),
    );
});

test('a reason above the maximum length is marked at its field', async () => {
  await voidWarranty('x'.repeat(501));

  await expect(backOffice.getField('Reason')).toHaveAccessibleDescription(/500/);
});

test('erasing the consumer removes their name from the app, and keeps the extension', async ({
  openPhone,
}) => {
  await openWarranty();

  await backOffice.getButton('Erase this consumer').click();
  await backOffice.getButton('Erase permanently').click();

  await expect(backOffice.getText('were erased on request')).toBeVisible();
  const phone = await openPhone(owner);
  await openWarranties(phone);
  await expect(phone.getText('Customer data erased')).toBeVisible();
  await expect(phone.getText('9 of 10 left')).toBeVisible();
});
