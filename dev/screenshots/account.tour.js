import { test } from '../../e2e/support/fixtures.js';
import { capturePage, captureScreen } from './captureScreen.js';

async function openAccountTab(openPhone, account) {
  const phone = await openPhone(account);
  await phone.getTab('Account').click();
  await phone.getButton(/^Call service/).waitFor();
  return phone;
}

test('account, company and team', async ({ backend, openPhone }) => {
  const phone = await openAccountTab(openPhone, backend.accounts.goldOwner);
  await captureScreen(phone, 'account');

  await phone.getButton(/^Company/).click();
  await phone.getButton('Invite employee').click();
  await phone.getButton(/^Share invite/).waitFor();
  await captureScreen(phone, 'company', { height: 1200 });

  await phone.getButton(/Tim Roth/).click();
  await phone.getButton('Make owner').waitFor();
  await captureScreen(phone, 'team-member', { height: 568 });
});

test('company form', async ({ backend, openPhone }) => {
  const phone = await openAccountTab(openPhone, backend.accounts.silverOwner);
  await phone.getButton(/^Company/).click();
  await phone.getButton('Edit').click();
  await phone.getField('VAT ID').fill('DE 123');
  await phone.getButton('Save').click();
  await phone.getText('This VAT ID is not valid.').waitFor();
  await captureScreen(phone, 'company-form');
});

test("an employee's company offline", async ({ backend, openPhone }) => {
  const phone = await openAccountTab(openPhone, backend.accounts.employee);
  await phone.getButton(/^Company/).click();
  await phone.getText('Tim Roth (you)').waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'company-employee');
});

test('profile and account deletion', async ({ backend, openPhone }) => {
  const phone = await openAccountTab(openPhone, backend.accounts.goldOwner);
  await phone.getButton(/^Profile/).click();
  await captureScreen(phone, 'profile');

  await phone.getButton('Delete account').click();
  await phone.getButton('Close company').waitFor();
  await captureScreen(phone, 'account-deletion');

  await phone.getButton('Close company').click();
  await captureScreen(phone, 'company-closure', { height: 640 });
});

test('back-office companies, erasure and settings', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Companies');
  await backOffice.getRow('Vogel Sanitär').waitFor();
  await capturePage(backOffice, 'companies');

  await backOffice.getRow('Vogel Sanitär').click();
  await backOffice.getButton('Make owner').waitFor();
  await capturePage(backOffice, 'company');

  await backOffice.openMenuItem('Program settings');
  await backOffice.getField('Terms link').waitFor();
  await capturePage(backOffice, 'program-settings');

  await backOffice.openMenuItem('Data erasure');
  await backOffice.getButton('Erase').waitFor();
  await capturePage(backOffice, 'data-erasure');

  await backOffice.getRow('Markus Vogel').getByRole('button').click();
  await capturePage(backOffice, 'erase-last-owner');
});
