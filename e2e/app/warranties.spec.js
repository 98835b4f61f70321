import { registerEmployee } from '../../dev/stack/accounts.js';
import { fetchMails } from '../../dev/stack/inboxClient.js';
import { expect, test } from '../support/fixtures.js';
import {
  confirmGrant,
  createWarrantyInput,
  fillWarrantyForm,
  grantWarranty,
  openWarranties,
  PRODUCT_NAME,
  registerSilverOwner,
} from '../support/warranties.js';

let owner;

test.beforeEach(async ({ backend }) => {
  owner = await registerSilverOwner(backend);
});

async function openForm(phone) {
  await openWarranties(phone);
  await phone.getButton('New extension').click();
}

async function openWarranty(phone, { consumerName }) {
  await openWarranties(phone);
  await phone.getButton(new RegExp(consumerName)).click();
}

test('acceptance check 9: the 11th grant of a Silver owner shows "Yearly limit reached"', async ({
  backend,
  openPhone,
}) => {
  for (let grantCount = 0; grantCount < 10; grantCount += 1) {
    await grantWarranty(backend, owner);
  }
  const phone = await openPhone(owner);
  await openForm(phone);
  await fillWarrantyForm(phone, await createWarrantyInput(backend));
  await expect(phone.getText('Yearly limit reached')).toBeHidden();

  await confirmGrant(phone);

  await expect(phone.getText('Yearly limit reached')).toBeVisible();
  expect((await owner.api.get('/warranty-extensions')).items).toHaveLength(10);
});

test('acceptance check 10: an employee has no entry, and a direct call returns "Owner only"', async ({
  backend,
  openPhone,
}) => {
  const employee = await registerEmployee(backend, owner);
  const input = await createWarrantyInput(backend);
  const expected = { status: 403, body: { message: 'Owner only' } };
  const phone = await openPhone(employee);

  await phone.getTab('Program').click();

  await expect(phone.getButton(/^Certifications/)).toBeVisible();
  await expect(phone.getText('Warranty extensions')).toBeHidden();
  await expect(employee.api.get('/warranty-extensions')).rejects.toMatchObject(expected);
  await expect(employee.api.post('/warranty-extensions', input)).rejects.toMatchObject(expected);
});

test('a grant mails the certificate to the consumer', async ({ backend, openPhone }) => {
  const input = await createWarrantyInput(backend, { consumerName: "Łukasz <b>O'Neil</b>" });
  const phone = await openPhone(owner);
  await openForm(phone);
  await fillWarrantyForm(phone, input);
  await phone.getText(PRODUCT_NAME).waitFor();

  await confirmGrant(phone);

  await expect(phone.getText('Sent by e-mail')).toBeVisible();
  await expect
    .poll(() => fetchMails(backend.inboxUrl, input.consumerEmail))
    .toMatchObject([
      {
        subject: 'Your warranty has been extended',
        attachments: [{ contentType: 'application/pdf' }],
        text: expect.stringContaining(input.consumerName),
      },
    ]);
});

test('an owner shares the certificate as a PDF', async ({ backend, openPhone }) => {
  const warranty = await grantWarranty(backend, owner);
  const phone = await openPhone(owner);
  await openWarranty(phone, warranty);

  await phone.getButton('Share certificate').click();

  await expect
    .poll(() => phone.listDeviceEvents('shareFile'))
    .toMatchObject([{ mimeType: 'application/pdf' }]);
});
