import { generateEmailAddress } from '../../dev/stack/accounts.js';
import { expect, test } from '../support/fixtures.js';

test('a new administrator can sign in', async ({ openBackOffice }) => {
  const email = generateEmailAddress();
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Administrators');
  await backOffice.getLink('New administrator').click();
  await backOffice.getField('E-mail address').fill(email);
  await backOffice.getField('Name').fill('Ole Brandt');
  await backOffice.saveForm();

  const secondBackOffice = await openBackOffice({ email });

  await expect(secondBackOffice.getButton('Profile')).toContainText('Ole Brandt');
});
