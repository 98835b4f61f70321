import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { getCompany } from '../../../test/fake-api/routes/company';
import { pressButton, pressTab, typeText } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

const RESTORED_NOTICE = 'Your unsent draft was restored.';

async function openForm() {
  await pressTab('Account');
  await pressButton(/^Company/);
  await pressButton('Edit');
  await screen.findByLabelText('City');
}

async function typeCityAndRestart(...texts) {
  await renderApp();
  await openForm();
  for (const text of texts) {
    await typeText('City', text);
  }
  await restartApp();
}

it('sends only the changed fields', async () => {
  await renderApp();
  await openForm();
  await typeText('City', 'Bonn');

  await pressButton('Save');

  await waitFor(() => expect(fakeApi.listRequests('PATCH /company')).toHaveLength(1));
  expect(fakeApi.listRequests('PATCH /company')[0].body).toEqual({ city: 'Bonn' });
});

it('restores a draft over the current data, with a notice', async () => {
  await typeCityAndRestart('Bonn');
  getCompany().street = 'Neue Straße 1';

  await openForm();

  expect(await screen.findByDisplayValue('Neue Straße 1')).toBeVisible();
  expect(screen.getByDisplayValue('Bonn')).toBeVisible();
  expect(screen.getByText(RESTORED_NOTICE)).toBeVisible();
});

it('stores no draft for a change that was undone', async () => {
  await typeCityAndRestart('Bonn', getCompany().city);
  getCompany().city = 'Ulm';

  await openForm();

  expect(await screen.findByDisplayValue('Ulm')).toBeVisible();
  expect(screen.queryByText(RESTORED_NOTICE)).toBeNull();
});

it("clears the server's error of only the corrected field", async () => {
  const fieldErrors = { phone: 'Invalid', postcode: 'Invalid' };
  fakeApi.refuseNextRequest('PATCH /company', 400, { code: 'VALIDATION_FAILED', fieldErrors });
  await renderApp();
  await openForm();
  await pressButton('Save');
  await screen.findByText('Not a postcode of this country.');

  await typeText('Postcode', '53111');

  expect(screen.queryByText('Not a postcode of this country.')).toBeNull();
  expect(screen.getByText(/with its area code/)).toBeVisible();
});

it('warns a verified company before it saves a move to another area', async () => {
  await renderApp();
  await openForm();

  await typeText('Postcode', '53111');

  expect(screen.getByText(/must be verified again/)).toBeVisible();
});
