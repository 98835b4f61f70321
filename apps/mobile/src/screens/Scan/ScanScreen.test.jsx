import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addProduct } from '../../../test/fake-api/routes/products';
import { listScans } from '../../../test/fake-api/routes/scans';
import {
  pressButton,
  pressTab,
  scanCode,
  setAirplaneMode,
  typeText,
} from '../../../test/interactions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';
import { listOfflineProducts } from '../../offline/library/offlineProducts';

const EAN = '9521000000018';
const LOOKUP_ROUTE = 'GET /products/lookup';
const PRODUCT_ROUTE = 'GET /products/{materialNumber}';

/** Fails if the screen waits for the 15 seconds after which a hanging request times out. */
function findHeadingBeforeRequestTimeout(name) {
  return screen.findByRole('heading', { name }, { timeout: 14_000 });
}

async function openScanScreen() {
  const user = await renderApp();
  await pressTab('Scan');
  return user;
}

it('looks a barcode up once for thirty camera callbacks', async () => {
  addProduct({ ean: EAN, name: 'Basin mixer' });
  await openScanScreen();

  await scanCode(...Array(30).fill(EAN));

  expect(await screen.findByRole('heading', { name: 'Basin mixer' })).toBeOnTheScreen();
  expect(fakeApi.listRequests(LOOKUP_ROUTE)).toHaveLength(1);
});

it('opens the product while the lookup of a courier label is still pending', async () => {
  addProduct({ ean: EAN, name: 'Basin mixer' });
  await openScanScreen();
  fakeApi.delayNextResponse(LOOKUP_ROUTE);
  await scanCode('JJD000390007882823450');
  await waitFor(() => expect(fakeApi.listRequests(LOOKUP_ROUTE)).toHaveLength(1));

  await scanCode(EAN);

  expect(await screen.findByRole('heading', { name: 'Basin mixer' })).toBeOnTheScreen();
});

it('lets the user choose among products that share an EAN', async () => {
  addProduct({ ean: EAN, name: 'Basin mixer' });
  addProduct({ ean: EAN, name: 'Basin set' });
  const user = await openScanScreen();
  await scanCode(EAN);

  await pressButton(/Basin set/);

  expect(await screen.findByRole('heading', { name: 'Basin set' })).toBeOnTheScreen();
  await waitFor(() => expect(listScans(user)).toMatchObject([{ product: { name: 'Basin set' } }]));
});

it('rejects a typed serial with fewer than 6 letters and digits', async () => {
  await openScanScreen();

  await typeText('Type serial number', 'AB-1 23');
  await pressButton('Find product');

  expect(await screen.findByText('A serial number has 6–20 letters and digits.')).toBeOnTheScreen();
});

it('returns an unknown serial to the field for correction', async () => {
  await openScanScreen();

  await typeText('Type serial number', 'AB123456');
  await pressButton('Find product');

  await screen.findByText('Product not found');
  expect(await screen.findByDisplayValue('AB123456')).toBeOnTheScreen();
});

it('clears the field for the next serial while one is pending', async () => {
  await openScanScreen();
  await setAirplaneMode(true);

  await typeText('Type serial number', 'AB123456');
  await pressButton('Find product');

  await screen.findByText('Will look up when online');
  expect(screen.getByLabelText('Type serial number')).toHaveDisplayValue('');
  expect(screen.queryByText('Please fill this in.')).toBeNull();
});

it('offers Retry after a server error, and records the scan once', async () => {
  addProduct({ ean: EAN, name: 'Basin mixer' });
  const user = await openScanScreen();
  fakeApi.refuseNextRequest(LOOKUP_ROUTE, 503, { code: 'SERVICE_UNAVAILABLE' });
  fakeApi.refuseNextRequest('POST /scans', 503, { code: 'SERVICE_UNAVAILABLE' });
  await scanCode(EAN);

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Basin mixer' })).toBeOnTheScreen();
  await waitFor(() => expect(listScans(user)).toHaveLength(1));
});

it('opens the product without waiting for the synchronization', async () => {
  addProduct({ ean: EAN, name: 'Basin mixer' });
  await openScanScreen();
  fakeApi.delayNextResponse('POST /scans');

  await scanCode(EAN);

  expect(await findHeadingBeforeRequestTimeout('Basin mixer')).toBeOnTheScreen();
  expect(fakeApi.listRequests(PRODUCT_ROUTE)).toEqual([]);
});

it('opens a product that is on the phone while requests hang', async () => {
  addProduct({ ean: EAN, name: 'Basin mixer' });
  const user = await openScanScreen();
  await scanCode(EAN);
  await waitFor(() => expect(listOfflineProducts(user.id)).toHaveLength(1));
  await restartApp();
  await pressTab('Scan');
  [LOOKUP_ROUTE, PRODUCT_ROUTE, 'POST /scans'].forEach((route) => fakeApi.delayNextResponse(route));

  await scanCode(EAN);

  expect(await findHeadingBeforeRequestTimeout('Basin mixer')).toBeOnTheScreen();
});

it('offers Contact service for an unknown code', async () => {
  await openScanScreen();

  await scanCode(EAN);

  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Contact service' })).toBeOnTheScreen();
});

it('replaces the pending notice with the product on reconnect', async () => {
  addProduct({ ean: EAN, name: 'Basin mixer' });
  await openScanScreen();
  await setAirplaneMode(true);
  await scanCode(EAN);
  await screen.findByText('Will look up when online');

  await setAirplaneMode(false);
  await pressButton('Open product');

  expect(await screen.findByRole('heading', { name: 'Basin mixer' })).toBeOnTheScreen();
});

it('links to the system settings when the camera is denied', async () => {
  testDevice.controls.setCameraPermission('denied');
  await openScanScreen();

  await pressButton('Open settings');

  expect(testDevice.controls.listEvents('openSystemSettings')).toHaveLength(1);
});

it('switches the camera off on another tab', async () => {
  await openScanScreen();
  await waitFor(() => expect(testDevice.controls.isCameraActive()).toBe(true));

  await pressTab('Home');

  expect(testDevice.controls.isCameraActive()).toBe(false);
});
