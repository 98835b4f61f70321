import { registerEmployee, registerOwner } from '../../dev/stack/accounts.js';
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

test("a consumer's mistyped address is marked, and erased once corrected", async ({
  openBackOffice,
}) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Data erasure');
  await backOffice.getButton('Erase a consumer').click();
  const emailField = backOffice.getField('E-mail address');

  await emailField.fill('eva.lang@home');
  await backOffice.getButton('Erase permanently').click();
  await expect(emailField).toHaveAccessibleDescription('Invalid e-mail address');
  await emailField.fill('eva.lang@home.example');
  await backOffice.getButton('Erase permanently').click();

  await expect(backOffice.getText('No consumer data remains')).toBeVisible();
});
