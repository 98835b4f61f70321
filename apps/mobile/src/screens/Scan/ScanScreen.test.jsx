import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addProduct } from '../../../test/fake-api/routes/products';
import { pressButton, pressTab, scanCode, typeText } from '../../../test/interactions';
import { renderApp, testDevice } from '../../../test/renderApp';

const EAN = '9521000000018';
const LOOKUP_ROUTE = 'GET /products/lookup';

async function openScanScreen() {
  await renderApp();
  await pressTab('Scan');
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
  await openScanScreen();
  await scanCode(EAN);

  await pressButton(/Basin set/);

  expect(await screen.findByRole('heading', { name: 'Basin set' })).toBeOnTheScreen();
});

it('rejects a typed serial with fewer than 6 letters and digits', async () => {
  await openScanScreen();

  await typeText('Type serial number', 'AB-1 23');
  await pressButton('Find product');

  expect(await screen.findByText('A serial number has 6–20 letters and digits.')).toBeOnTheScreen();
});

it('offers Retry after a server error', async () => {
  addProduct({ ean: EAN, name: 'Basin mixer' });
  await openScanScreen();
  fakeApi.refuseNextRequest(LOOKUP_ROUTE, 503, { code: 'SERVICE_UNAVAILABLE' });
  await scanCode(EAN);

  await pressButton('Retry');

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
