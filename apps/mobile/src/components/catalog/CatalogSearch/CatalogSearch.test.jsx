import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../../test/fake-api/fakeApi';
import { createSparePart } from '../../../../test/fake-api/routes/catalog';
import { addProduct } from '../../../../test/fake-api/routes/products';
import { pressButton, pressTab, setAirplaneMode, typeText } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { restartOffline, waitForSnapshot } from '../../../../test/snapshots';
import { getSnapshotFile } from '../../../offline/catalog/snapshotStore';

const SEARCH_ROUTE = 'GET /spare-parts';
const FILL_VALVE = createSparePart({ partNumber: '241.310.00.1', name: 'Fill valve' });
const CARTRIDGE = createSparePart({ partNumber: '04712000', name: 'Cartridge' });

function typeQuery(text) {
  return typeText('Search spare parts and products', text);
}

async function openProductsTab() {
  addProduct({ name: 'Cistern', spareParts: [FILL_VALVE] });
  for (const series of ['Arco', 'Vela']) {
    addProduct({ name: 'Basin mixer', series, finish: 'Chrome', spareParts: [CARTRIDGE] });
  }
  await renderApp();
  await pressTab('Products');
}

async function openProductsTabOffline() {
  await openProductsTab();
  await waitForSnapshot();
  await setAirplaneMode(true);
}

it('rejects a query of one character without a request', async () => {
  await openProductsTab();

  await typeQuery('F ');

  expect(await screen.findByText('Enter at least 2 characters.')).toBeOnTheScreen();
  expect(fakeApi.listRequests(SEARCH_ROUTE)).toEqual([]);
});

it("shows each tab's number of matches, and leads from an empty tab to the other", async () => {
  await openProductsTab();
  await typeQuery('Basin');

  await pressButton('Show 2 products');

  expect(await screen.findByText('Vela Basin mixer')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Products (2)' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Spare parts (0)' })).toBeOnTheScreen();
});

it('keeps the newer results when an older response arrives late', async () => {
  await openProductsTab();
  const releaseResponse = fakeApi.delayNextResponse(SEARCH_ROUTE);
  await typeQuery('Fill');
  await waitFor(() => expect(fakeApi.listRequests(SEARCH_ROUTE)).toHaveLength(1));
  await typeQuery('Cart');
  await screen.findByText('Cartridge');

  releaseResponse();
  await pressButton(/Cartridge/);
  await screen.findByRole('heading', { name: 'Cartridge' });

  expect(screen.queryByText('Fill valve', { includeHiddenElements: true })).toBeNull();
});

it("shows the phone's results and offers Retry when the server fails", async () => {
  await openProductsTab();
  await waitForSnapshot();
  fakeApi.refuseNextRequest(SEARCH_ROUTE, 503, { code: 'SERVICE_UNAVAILABLE' });

  await typeQuery('Fill');

  expect(await screen.findByText('Fill valve')).toBeOnTheScreen();
  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

it('names the product that matched and the word that was left out', async () => {
  await openProductsTabOffline();

  await typeQuery('Vela cartridge Xylophone');

  expect(await screen.findByText('Fits Vela Basin mixer, Chrome and 1 more')).toBeOnTheScreen();
  expect(screen.getByText(/^Nothing matches “Xylophone”/)).toBeOnTheScreen();
});

it('repeats a search offline after a restart, although its part is newer than the first snapshot', async () => {
  await openProductsTab();
  await waitForSnapshot();
  const firstPath = getSnapshotFile().path;
  addProduct({ spareParts: [createSparePart({ partNumber: '1', name: 'Aerator' })] });
  await typeQuery('Aerator');
  await waitFor(() => expect(getSnapshotFile().path).not.toBe(firstPath));
  await restartOffline();
  await pressTab('Products');

  await typeQuery('Aerator');

  expect(await screen.findByText('Aerator')).toBeOnTheScreen();
});

it('says offline that the catalog has not been downloaded', async () => {
  fakeApi.refuseNextRequest('GET /catalog-snapshot', 404, { code: 'NOT_FOUND' });
  await openProductsTab();
  await setAirplaneMode(true);

  await typeQuery('Fill');

  expect(await screen.findByText(/^The catalog is not on this phone yet/)).toBeOnTheScreen();
});

it('replaces the offline results when the network returns', async () => {
  await openProductsTabOffline();
  addProduct({ spareParts: [createSparePart({ partNumber: '1', name: 'Aerator' })] });
  await typeQuery('Aerator');
  await screen.findByText('No spare parts found');

  await setAirplaneMode(false);

  expect(await screen.findByText('Aerator')).toBeOnTheScreen();
  expect(screen.queryByText('Searching only what is on this phone.')).toBeNull();
});
