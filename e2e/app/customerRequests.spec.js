import {
  CONSUMER_CONTACT,
  openCustomerRequests,
  registerGoldOwner,
  submitWebsiteRequest,
} from '../support/customerRequests.js';
import { expect, test } from '../support/fixtures.js';

async function openOffer(phone) {
  await openCustomerRequests(phone);
  await phone.getButton(/shower mixer/).click();
}

/** Returns the HTTP status of the accept. */
async function confirmAccept(phone) {
  const response = phone.page.waitForResponse('**/accept');
  await phone.getButton('Accept request').click();
  return (await response).status();
}

test('acceptance check 11: of two companies that accept, one gets the contact details', async ({
  backend,
  openPhone,
}) => {
  const owners = [
    await registerGoldOwner(backend, '50667'),
    await registerGoldOwner(backend, '50823'),
  ];
  await submitWebsiteRequest(backend, { postcode: '50674' });
  const phones = [];
  for (const owner of owners) {
    const phone = await openPhone(owner);
    await openOffer(phone);
    await phone.getButton('Accept').click();
    phones.push(phone);
  }

  const statuses = await Promise.all(phones.map(confirmAccept));

  expect(new Set(statuses)).toEqual(new Set([200, 409]));
  const winningPhone = phones[statuses.indexOf(200)];
  const losingPhone = phones[statuses.indexOf(409)];
  await expect(winningPhone.getText(CONSUMER_CONTACT.email)).toBeVisible();
  await losingPhone.getButton('Show open requests').waitFor();
  await expect(losingPhone.getText('Already taken')).toBeVisible();
  await expect(losingPhone.page.locator('body')).not.toContainText(/sommerfeld|23125333/i);
});

test('an owner follows the notification, accepts and calls the consumer', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerGoldOwner(backend, '51063');
  await submitWebsiteRequest(backend, { postcode: '51103' });
  const phone = await openPhone(owner);

  await phone.getButton(/^Notifications/).click();
  await phone.getButton(/New customer request/).click();
  await phone.getButton('Accept').click();
  await confirmAccept(phone);
  await phone.getButton(/^Call/).click();

  await expect
    .poll(() => phone.listDeviceEvents('openUrl'))
    .toMatchObject([{ url: 'tel:+493023125333' }]);
});
