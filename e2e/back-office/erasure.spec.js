import { registerEmployee, registerOwner } from '../../dev/stack/accounts.js';
import { submitWebsiteRequest } from '../support/customerRequests.js';
import { expect, test } from '../support/fixtures.js';

test('an administrator erases a user on request', async ({ backend, openBackOffice }) => {
  const { email } = await registerEmployee(backend, await registerOwner(backend));
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Data erasure');
  await backOffice.page.getByPlaceholder('Name or e-mail address').fill(email);

  await backOffice.getRow(email).getByRole('button', { name: 'Erase' }).click();
  await backOffice.getButton('Erase permanently').click();

  await expect
    .poll(() => backend.administrator.api.get(`/admin/users?q=${email}`))
    .toMatchObject({ totalCount: 0 });
});

test('erasing a consumer names what was erased', async ({ backend, openBackOffice }) => {
  const consumerContact = { name: 'Ole Brandvold', email: 'ole.brandvold@home.example' };
  await submitWebsiteRequest(backend, { postcode: '98527', consumerContact });
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Data erasure');
  await backOffice.getButton('Erase a consumer').click();

  await backOffice.getField('E-mail address').fill(consumerContact.email);
  await backOffice.getButton('Erase permanently').click();

  await expect(
    backOffice.getText('Erased the consumer’s data in 1 customer request'),
  ).toBeVisible();
});
