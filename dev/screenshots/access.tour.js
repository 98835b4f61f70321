import {
  openCustomerRequests,
  registerGoldOwner,
  registerUnverifiedGoldOwner,
  submitWebsiteRequest,
} from '../../e2e/support/customerRequests.js';
import { test } from '../../e2e/support/fixtures.js';
import { registerEmployee, registerOwner } from '../stack/accounts.js';
import { fetchLatestCode } from '../stack/inboxClient.js';
import { capturePage, captureScreen } from './captureScreen.js';

const LONG_NAME = 'Oberschwäbische Sanitär- und Heizungstechnik Müller-Lüdenscheidt GmbH & Co. KG';

test('a company that waits for verification', async ({ backend, openBackOffice, openPhone }) => {
  const owner = await registerUnverifiedGoldOwner(backend, '88212', LONG_NAME);
  const request = await submitWebsiteRequest(backend, { postcode: '88214' });
  const phone = await openPhone(owner);
  await openCustomerRequests(phone);
  await phone.getHeading('We are checking your company').waitFor();
  await captureScreen(phone, 'verification-pending', { height: 568 });

  const backOffice = await openBackOffice();
  await backOffice.getRow(LONG_NAME).waitFor();
  await capturePage(backOffice, 'verification-dashboard');

  await backOffice.openPath(`/customer-requests/${request.id}/show`);
  await backOffice.getByRole('region', /^Nearby Gold companies/).waitFor();
  await capturePage(backOffice, 'verification-request');

  await backOffice.openPath(`/companies/${owner.companyId}/show`);
  await backOffice.getButton('Adjust points').click();
  await backOffice.getField('Points to add').fill('3000');
  await capturePage(backOffice, 'verification-adjustment');
});

test('a company that moves or is suspended', async ({ backend, openBackOffice, openPhone }) => {
  const owner = await registerGoldOwner(backend, '89073', 'Donaubad Ulm');
  const request = await submitWebsiteRequest(backend, { postcode: '89075' });
  await owner.api.post(`/customer-requests/${request.id}/accept`);
  await backend.administrator.api.post(`/admin/companies/${owner.companyId}/suspend`);
  const phone = await openPhone(owner);
  await phone.getText('Your company is suspended').waitFor();
  await captureScreen(phone, 'home-suspended', { height: 640 });

  await phone.getTab('Account').click();
  await phone.getButton(/^Company/).click();
  await phone.getText('Your company is suspended').waitFor();
  await captureScreen(phone, 'company-suspended');

  await phone.getButton('Edit').click();
  await phone.getField('Postcode').fill('70173');
  await captureScreen(phone, 'company-relocation', { height: 900 });

  const backOffice = await openBackOffice();
  await backOffice.page.setViewportSize({ width: 1024, height: 720 });
  await backOffice.openMenuItem('Companies');
  await backOffice.getRow('Donaubad Ulm').waitFor();
  await capturePage(backOffice, 'companies-narrow');

  await backOffice.getRow('Donaubad Ulm').click();
  await backOffice.getButton('Reopen').waitFor();
  await capturePage(backOffice, 'company-suspended');
});

test('a removed user', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend, { company: { name: LONG_NAME } });
  const employee = await registerEmployee(backend, owner);
  const phone = await openPhone(employee);
  await phone.setAirplaneMode(true);
  await owner.api.delete(`/company/users/${employee.id}`);
  await phone.setAirplaneMode(false);
  await phone.getText('You were removed').waitFor();
  await captureScreen(phone, 'sign-in-removed');

  await phone.getField('E-mail address').fill(employee.email);
  await phone.getButton('Send code').click();
  await phone.getField('Code').waitFor();
  await phone.getField('Code').fill(await fetchLatestCode(backend.inboxUrl, employee.email));
  await phone.getButton('Sign in').click();
  await phone.getButton('Delete my account').waitFor();
  await captureScreen(phone, 'registration-removed', { height: 1060 });
});
