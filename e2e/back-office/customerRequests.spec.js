import {
  CONSUMER_CONTACT,
  registerGoldOwner,
  registerUnverifiedGoldOwner,
  submitWebsiteRequest,
} from '../support/customerRequests.js';
import { expect, test } from '../support/fixtures.js';

test('a new customer request is offered in its area', async ({ backend, openBackOffice }) => {
  await registerGoldOwner(backend, '53111', 'Rheinbad Bonn');
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Customer requests');
  await backOffice.getLink('New request').click();

  await backOffice.getField('Description').fill('Fit a new bath mixer.');
  await backOffice.getField('Postcode').fill('D-53113');
  await backOffice.getField('Name').fill(CONSUMER_CONTACT.name);
  await backOffice.getField('E-mail address').fill(CONSUMER_CONTACT.email);
  await backOffice.saveForm();

  await expect(backOffice.getRow('Rheinbad Bonn')).toContainText('Offered');
});

test('a company that staff verify on the dashboard gets the unserved request', async ({
  backend,
  openBackOffice,
}) => {
  const owner = await registerUnverifiedGoldOwner(backend, '55116', 'Dombad Mainz');
  const { id } = await submitWebsiteRequest(backend, { postcode: '55118' });
  const backOffice = await openBackOffice();

  await backOffice.getRow('Dombad Mainz').getByRole('button', { name: 'Verify' }).click();
  await backOffice.getButton('Verify company').click();

  await backOffice.getText('Company verified').waitFor();
  expect(await owner.api.get('/customer-requests')).toMatchObject({ items: [{ id }] });
});

test("a request is reopened from its company's page", async ({ backend, openBackOffice }) => {
  const owner = await registerGoldOwner(backend, '56068', 'Moselbad Koblenz');
  const { id } = await submitWebsiteRequest(backend, { postcode: '56070' });
  await owner.api.post(`/customer-requests/${id}/accept`);
  const backOffice = await openBackOffice();
  await backOffice.openPath(`/companies/${owner.companyId}/show`);

  await backOffice.getButton('Reopen').click();
  await backOffice.getButton('Reopen request').click();

  await expect(backOffice.getText('This company holds no customer request.')).toBeVisible();
});
