import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { createSparePart } from '../../../test/fake-api/routes/catalog';
import { addProduct } from '../../../test/fake-api/routes/products';
import { pressButton, pressTab, setAirplaneMode, typeText } from '../../../test/interactions';
import { openProduct, saveOpenProduct } from '../../../test/productInteractions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { listOfflineProducts } from '../../offline/library/offlineProducts';

const SEARCH_ROUTE = 'GET /spare-parts';
const FILL_VALVE = createSparePart({ partNumber: '241.310.00.1', name: 'Fill valve' });
const CARTRIDGE = createSparePart({ partNumber: '04712000', name: 'Cartridge' });

function typeQuery(text) {
  return typeText('Search spare parts and products', text);
}

async function openProductsTab() {
  addProduct({ name: 'Cistern', category: 'Flushing', spareParts: [FILL_VALVE] });
  addProduct({ name: 'Basin mixer', category: 'Taps', spareParts: [CARTRIDGE] });
  const user = await renderApp();
  await pressTab('Products');
  return user;
}

async function restartOffline() {
  await setAirplaneMode(true);
  await restartApp();
  await pressTab('Products');
}

it('rejects a query of one character without a request', async () => {
  await openProductsTab();

  await typeQuery('F ');

  expect(await screen.findByText('Enter at least 2 characters.')).toBeOnTheScreen();
  expect(fakeApi.listRequests(SEARCH_ROUTE)).toEqual([]);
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

it('leads from a short row to all products that the part fits', async () => {
  for (let number = 1; number <= 6; number += 1) {
    addProduct({ name: `Tap ${number}`, spareParts: [CARTRIDGE] });
  }
  await openProductsTab();
  await typeQuery('Cart');

  await pressButton(/Fits Tap 1, Tap 2 and 5 more/);
  await pressButton('Show all 7 products');

  expect(await screen.findByText('Tap 6')).toBeOnTheScreen();
});

it('leads from a discontinued part to its successor', async () => {
  const successor = { partNumber: FILL_VALVE.partNumber, name: FILL_VALVE.name, imageUrl: null };
  addProduct({ spareParts: [createSparePart({ partNumber: '1', name: 'Ballcock', successor })] });
  await openProductsTab();
  await typeQuery('Ballcock');

  await pressButton(/Discontinued/);
  await pressButton(/Fill valve/);

  expect(await screen.findByRole('heading', { name: 'Fill valve' })).toBeOnTheScreen();
});

it('lists the products of a category', async () => {
  await openProductsTab();

  await pressButton(/Taps/);

  expect(await screen.findByText('Basin mixer')).toBeOnTheScreen();
  expect(screen.queryByText('Cistern')).toBeNull();
});

it('offers Retry when the server fails', async () => {
  await openProductsTab();
  fakeApi.refuseNextRequest(SEARCH_ROUTE, 503, { code: 'SERVICE_UNAVAILABLE' });
  await typeQuery('Fill');

  await pressButton('Retry');

  expect(await screen.findByText('Fill valve')).toBeOnTheScreen();
});

it('finds and opens an earlier result offline after a restart', async () => {
  await openProductsTab();
  await typeQuery('Fill');
  await screen.findByText('Fill valve');
  await restartOffline();

  await typeQuery('241 310');
  await pressButton(/Fill valve/);

  expect(await screen.findByRole('heading', { name: 'Fill valve' })).toBeOnTheScreen();
  expect(screen.getByText('Cistern')).toBeOnTheScreen();
});

it('finds and opens a part of a recently viewed product offline', async () => {
  const user = await openProductsTab();
  await pressButton(/Taps/);
  await pressButton(/Basin mixer/);
  await waitFor(() => expect(listOfflineProducts(user.id)).toHaveLength(1));
  await restartOffline();

  await typeQuery('cartrige');
  await pressButton(/Fits Basin mixer/);

  expect(await screen.findByRole('heading', { name: 'Cartridge' })).toBeOnTheScreen();
});

it('finds the parts of a saved product offline by its material number', async () => {
  const product = addProduct({ name: 'Cistern', spareParts: [FILL_VALVE] });
  await renderApp();
  await openProduct(product);
  await saveOpenProduct();
  await restartOffline();

  await typeQuery(product.materialNumber);

  expect(await screen.findByText('Fill valve')).toBeOnTheScreen();
});

it('replaces the offline results when the network returns', async () => {
  await openProductsTab();
  await setAirplaneMode(true);
  await typeQuery('Fill');
  await screen.findByText('No spare parts found');

  await setAirplaneMode(false);

  expect(await screen.findByText('Fill valve')).toBeOnTheScreen();
});
