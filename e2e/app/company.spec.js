import { registerEmployee, registerOwner } from '../../dev/stack/accounts.js';
import { expect, test } from '../support/fixtures.js';

async function openAccountEntry(phone, name) {
  await phone.getTab('Account').click();
  await phone.getButton(name).click();
}

test('an owner edits the company and sees the normalized VAT ID', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await registerOwner(backend));
  await openAccountEntry(phone, /^Company/);
  await phone.getButton('Edit').click();

  await phone.getField('VAT ID').fill('de 136 695 976');
  await phone.getButton('Save').click();

  await expect(phone.getText('DE136695976')).toBeVisible();
});

test('a promoted employee invites without signing in again', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend);
  const employeePhone = await openPhone(await registerEmployee(backend, owner));
  const ownerPhone = await openPhone(owner);
  await openAccountEntry(ownerPhone, /^Company/);
  await ownerPhone.getButton(/Tim Roth/).click();
  await ownerPhone.getButton('Make owner').click();
  await ownerPhone.getButton('Change role').click();
  await ownerPhone.getButton('Make employee').waitFor();

  await openAccountEntry(employeePhone, /^Company/);
  await employeePhone.getButton('Invite employee').click();

  await expect(employeePhone.getButton(/^Share invite/)).toBeVisible();
});

test('the last owner closes the company and is erased', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  await openAccountEntry(phone, /^Profile/);
  await phone.getButton('Delete account').click();

  await phone.getButton('Close company').click();
  await phone.getButton('Close permanently').click();

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await expect
    .poll(() => backend.administrator.api.get(`/admin/users?companyId=${owner.companyId}`))
    .toMatchObject({ totalCount: 0 });
});
