import {
  openCustomerRequests,
  registerGoldOwner,
  submitWebsiteRequest,
} from '../../e2e/support/customerRequests.js';
import { test } from '../../e2e/support/fixtures.js';
import { capturePage, captureScreen } from './captureScreen.js';

test('back-office customer requests', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Customer requests');
  await backOffice.getRow('Theresa Huber').waitFor();
  await capturePage(backOffice, 'customer-requests');

  await backOffice.getLink('New request').click();
  await backOffice.getField('Description').waitFor();
  await capturePage(backOffice, 'customer-request-new');

  for (const [consumerName, state] of [
    ['Theresa Huber', 'open'],
    ['Eva Lindqvist', 'accepted'],
    ['Jonas Petersen', 'offered'],
  ]) {
    await backOffice.openMenuItem('Customer requests');
    await backOffice.getRow(consumerName).click();
    await backOffice.getByRole('region', state === 'open' ? 'Job' : 'Offers').waitFor();
    await capturePage(backOffice, `customer-request-${state}`);
  }

  await backOffice.getLink('Edit').click();
  await backOffice.getField('Description').waitFor();
  await capturePage(backOffice, 'customer-request-edit');
});

test('locked customer requests', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.silverOwner);
  await openCustomerRequests(phone);
  await phone.getHeading('Unlocks with Gold').waitFor();
  await captureScreen(phone, 'customer-requests-locked');
});

test('customer requests', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.goldOwner);
  await openCustomerRequests(phone);
  await phone.getButton(/Complete renovation/).waitFor();
  await captureScreen(phone, 'customer-requests');

  await phone.getButton(/Complete renovation/).click();
  await captureScreen(phone, 'customer-request-offer');

  await phone.getButton('Accept').click();
  await captureScreen(phone, 'customer-request-accept');
  await phone.getButton('Cancel').click();

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'customer-request-offline', { height: 640 });
  await phone.setAirplaneMode(false);

  await phone.pressBack();
  await phone.getTab('Accepted').click();
  await captureScreen(phone, 'customer-requests-accepted');

  await phone.getButton(/Eva Lindqvist/).click();
  await captureScreen(phone, 'customer-request-contact');
});

test('a customer request that is already taken', async ({ backend, openPhone }) => {
  const phone = await openPhone(await registerGoldOwner(backend, '50667', 'Dombad Köln'));
  const competitor = await registerGoldOwner(backend, '50823', 'Ehrenfelder Haustechnik');
  const { id } = await submitWebsiteRequest(backend, { postcode: '50674' });
  await openCustomerRequests(phone);
  await phone.getButton(/shower mixer/).waitFor();
  await competitor.api.post(`/customer-requests/${id}/accept`);

  await phone.getButton(/shower mixer/).click();
  await phone.getText('Already taken').waitFor();
  await captureScreen(phone, 'customer-request-taken');

  await phone.getButton('Show open requests').click();
  await phone.getText('No open requests').waitFor();
  await captureScreen(phone, 'customer-requests-empty');
});
