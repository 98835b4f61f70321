import {
  CONSUMER_CONTACT,
  openCustomerRequests,
  registerGoldOwner,
  submitWebsiteRequest,
} from '../support/customerRequests.js';
import { expect, test } from '../support/fixtures.js';

async function fillNewRequest(backOffice, { postcode, phone = CONSUMER_CONTACT.phone }) {
  await backOffice.openMenuItem('Customer requests');
  await backOffice.getLink('New request').click();
  await backOffice.getField('Description').fill('Fit a new bath mixer.');
  await backOffice.getField('Postcode').fill(postcode);
  await backOffice.getField('Name').fill(CONSUMER_CONTACT.name);
  await backOffice.getField('E-mail address').fill(CONSUMER_CONTACT.email);
  await backOffice.getField('Phone').fill(phone);
}

async function openWebsiteRequest(backOffice, postcode) {
  await submitWebsiteRequest(backOffice.backend, { postcode });
  await backOffice.openMenuItem('Customer requests');
  await backOffice.getRow(postcode).click();
  // The grouped number appears once the full record has replaced the list's row.
  await backOffice.getLink('+49 30 23125333').waitFor();
}

test('a new customer request reaches the app', async ({ backend, openBackOffice, openPhone }) => {
  const owner = await registerGoldOwner(backend, '53111', 'Rheinbad Bonn');
  const backOffice = await openBackOffice();

  await fillNewRequest(backOffice, { postcode: 'D-53113' });
  await backOffice.saveForm();
  await expect(backOffice.getRow('Rheinbad Bonn')).toContainText('Offered');

  const phone = await openPhone(owner);
  await openCustomerRequests(phone);
  await phone.getButton(/Fit a new bath mixer/).click();
  await phone.getButton('Accept').click();
  await phone.getButton('Accept request').click();
  await expect(phone.getText(CONSUMER_CONTACT.email)).toBeVisible();

  await backOffice.page.reload();
  await expect(backOffice.getRow('Rheinbad Bonn')).toContainText('Accepted');
});

test('the errors for the chosen country appear at their fields', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await fillNewRequest(backOffice, { postcode: '53113', phone: 'evenings' });
  await backOffice.selectOption('Country', 'Austria');

  await backOffice.getButton('Save').click();

  await expect(backOffice.getField('Postcode')).toHaveAccessibleDescription(
    'Invalid postcode for country AT',
  );
  await expect(backOffice.getField('Phone')).toHaveAccessibleDescription(
    'Invalid phone for country AT',
  );
});

test('saving again after an error response creates one request', async ({
  backend,
  openBackOffice,
}) => {
  const backOffice = await openBackOffice();
  await fillNewRequest(backOffice, { postcode: '58095' });
  await backOffice.page.route(
    '**/admin/customer-requests',
    async (route) => {
      await route.fetch();
      // Stands for a dropped connection, which would fail the fixture's console check.
      await route.fulfill({ status: 409, json: { message: 'The response was lost' } });
    },
    { times: 1 },
  );
  await backOffice.getButton('Save').click();
  await backOffice.getText('The response was lost').waitFor();

  await backOffice.saveForm();

  const { totalCount } = await backend.administrator.api.get('/admin/customer-requests?q=58095');
  expect(totalCount).toBe(1);
});

test('a link with the filter state=open lists only unserved requests', async ({
  backend,
  openBackOffice,
}) => {
  await registerGoldOwner(backend, '54290');
  await submitWebsiteRequest(backend, { postcode: '54292' });
  await submitWebsiteRequest(backend, { postcode: '99084' });
  const backOffice = await openBackOffice();

  await backOffice.page.goto(
    `${backend.apiUrl}/back-office/#/customer-requests?filter={"state":"open"}`,
  );

  await expect(backOffice.getRow('99084')).toContainText('Unserved');
  await expect(backOffice.getRow('54292')).toHaveCount(0);
});

test('a corrected postcode offers an unserved request', async ({ backend, openBackOffice }) => {
  await registerGoldOwner(backend, '55116', 'Dombad Mainz');
  const backOffice = await openBackOffice();
  await openWebsiteRequest(backOffice, '98527');

  await backOffice.getLink('Edit').click();
  await backOffice.getField('Postcode').fill('55118');
  await backOffice.saveForm();

  await expect(backOffice.getRow('Dombad Mainz')).toContainText('Offered');
});

test('withdrawing a request ends its offers', async ({ backend, openBackOffice }) => {
  await registerGoldOwner(backend, '56068', 'Moselbad Koblenz');
  const backOffice = await openBackOffice();
  await openWebsiteRequest(backOffice, '56070');

  await backOffice.getButton('Withdraw').click();
  await backOffice.getButton('Withdraw request').click();

  await expect(backOffice.getRow('Moselbad Koblenz')).toContainText('Withdrawn');
});
