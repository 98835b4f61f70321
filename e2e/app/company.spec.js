import { registerOwner } from '../../dev/stack/accounts.js';
import { dropNextResponse } from '../support/dropNextResponse.js';
import { expect, test } from '../support/fixtures.js';

async function openAccountEntry(phone, name) {
  await phone.getTab('Account').click();
  await phone.getButton(name).click();
}

test('the last owner is erased, also from the phone, although the response was lost', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await openAccountEntry(phone, /^Profile/);
  await phone.getButton('Delete account').click();
  await dropNextResponse(phone.page, 'DELETE', '**/me?*');

  await phone.getButton('Close company').click();
  await phone.getButton('Close permanently').click();

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(window.localStorage)))
    .not.toContain(owner.email);
  await expect
    .poll(() => backend.administrator.api.get(`/admin/users?companyId=${owner.companyId}`))
    .toMatchObject({ totalCount: 0 });
});
