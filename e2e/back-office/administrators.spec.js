import { generateEmailAddress } from '../../dev/stack/accounts.js';
import { expect, test } from '../support/fixtures.js';

async function fillAdministratorForm(backOffice, email) {
  await backOffice.openMenuItem('Administrators');
  await backOffice.getLink('New administrator').click();
  await backOffice.getField('Name').fill('Ole Brandt');
  await backOffice.getField('E-mail address').fill(email);
}

test('a new administrator can sign in', async ({ openBackOffice }) => {
  const email = generateEmailAddress();
  const backOffice = await openBackOffice();
  await fillAdministratorForm(backOffice, email);
  await backOffice.saveForm();

  const secondBackOffice = await openBackOffice({ email });

  await expect(secondBackOffice.getButton('Profile')).toContainText('Ole Brandt');
});

test("the server's validation error appears at its field", async ({ backend, openBackOffice }) => {
  const backOffice = await openBackOffice();
  await fillAdministratorForm(backOffice, backend.administrator.email);

  await backOffice.getButton('Save').click();

  await expect(backOffice.getField('E-mail address')).toHaveAccessibleDescription(
    'An administrator with this address exists',
  );
});
