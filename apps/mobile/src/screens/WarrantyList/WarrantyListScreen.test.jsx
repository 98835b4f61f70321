import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addWarranty } from '../../../test/fake-api/routes/warranties';
import { pressButton, setAirplaneMode } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { openWarrantyList, renderWarrantyList } from '../../../test/warrantyInteractions';

it('shows the extensions and how many remain this year', async () => {
  addWarranty({ consumerName: 'Eva Lang' });

  await renderWarrantyList();

  expect(await screen.findByText('9 of 10 left')).toBeOnTheScreen();
  expect(screen.getByText('Eva Lang')).toBeOnTheScreen();
});

it('shows a Bronze company its missing points, and no way to the form', async () => {
  await renderWarrantyList({ points: 990, status: 'Bronze' });

  expect(await screen.findByRole('heading', { name: 'Unlocks with Silver' })).toBeOnTheScreen();
  expect(screen.getByText('10 points to Silver')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New extension' })).toBeNull();
});

it('names the limit of the next status once the yearly limit is reached', async () => {
  Array.from({ length: 10 }, () => addWarranty());

  await renderWarrantyList();

  expect(await screen.findByText('Yearly limit reached')).toBeOnTheScreen();
  expect(await screen.findByText(/With Gold you get 50 a year/)).toBeOnTheScreen();
});

it('keeps earlier extensions below the lock of a company that is back at Bronze', async () => {
  addWarranty({ consumerName: 'Eva Lang' });

  await renderWarrantyList({ points: 400, status: 'Bronze' });

  expect(await screen.findByRole('heading', { name: 'Unlocks with Silver' })).toBeOnTheScreen();
  expect(screen.getByText('Eva Lang')).toBeOnTheScreen();
});

it.each([
  [{ state: 'voided' }, 'Cancelled'],
  [{ consumerName: null, consumerEmail: null }, 'Customer data erased'],
])('labels an extension with %j as "%s"', async (fields, expected) => {
  addWarranty(fields);

  await renderWarrantyList();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('loads on Retry after a server error', async () => {
  fakeApi.refuseNextRequest('GET /warranty-extensions', 503, { code: 'SERVICE_UNAVAILABLE' });
  await renderWarrantyList();

  await pressButton('Retry');

  expect(await screen.findByText('No extensions yet')).toBeOnTheScreen();
});

it('opens the form offline', async () => {
  await renderApp();
  await setAirplaneMode(true);
  await openWarrantyList();

  await pressButton('New extension');

  expect(await screen.findByText(/Your draft stays on this phone/)).toBeOnTheScreen();
});
