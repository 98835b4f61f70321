import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { createSparePart } from '../../../test/fake-api/routes/catalog';
import { addProduct, addSerial } from '../../../test/fake-api/routes/products';
import { listScans } from '../../../test/fake-api/routes/scans';
import {
  pressButton,
  pressTab,
  scanCode,
  setAirplaneMode,
  typeText,
} from '../../../test/interactions';
import { renderApp, testDevice } from '../../../test/renderApp';
import { waitForSnapshot } from '../../../test/snapshots';
import { scanQueue } from '../../offline/scans/scanQueues';

const EAN = '9521000000018';
const SERIAL = 'AB123456';
const GS1_CODE = `010${EAN}21${SERIAL}`;
const LOOKUP_ROUTE = 'GET /products/lookup';
const PRODUCT_ROUTE = 'GET /products/{materialNumber}';

/** Fails if the screen waits for the 15 seconds after which a hanging request times out. */
function findHeadingBeforeRequestTimeout(name) {
  return screen.findByRole('heading', { name }, { timeout: 14_000 });
}

async function openScanScreen() {
  const user = await renderApp();
  await waitForSnapshot();
  await pressTab('Scan');
  return user;
}

async function typeCode(text) {
  await typeText('Type serial number', text);
  await pressButton('Find product');
}

it.each([
  ['its GS1 code', [EAN, GS1_CODE, EAN]],
  ['a batch number and a plain serial', [EAN, 'LOT20260504', `]C1${SERIAL}`]],
])('makes one scan with the serial from an EAN beside %s', async (description, codes) => {
  addSerial(addProduct({ ean: EAN }), SERIAL);
  const user = await openScanScreen();

  await scanCode(...codes);

  await screen.findByRole('heading', { name: 'Basin mixer' });
  expect(await screen.findByText(new RegExp(SERIAL))).toBeOnTheScreen();
  await waitFor(() =>
    expect(listScans(user)).toMatchObject([{ serialRecord: { serial: SERIAL } }]),
  );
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

describe('a shared EAN', () => {
  beforeEach(() => {
    addProduct({ ean: EAN, name: 'Basin mixer' });
    addProduct({ ean: EAN, name: 'Basin set' });
  });

  it('records a choice that is made after the scan was sent', async () => {
    const user = await openScanScreen();
    await scanCode(EAN);
    await waitFor(() => expect(listScans(user)).toHaveLength(1));

    await pressButton(/Basin set/);

    expect(await screen.findByRole('heading', { name: 'Basin set' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(listScans(user)).toMatchObject([{ product: { name: 'Basin set' } }]),
    );
  });

  it('offers the choice offline for a serial that the phone does not know, and queues it', async () => {
    const user = await openScanScreen();
    await setAirplaneMode(true);
    await scanCode(GS1_CODE);

    await pressButton(/Basin set/);
    await setAirplaneMode(false);

    await waitFor(() =>
      expect(listScans(user)).toMatchObject([{ serial: SERIAL, product: { name: 'Basin set' } }]),
    );
  });

  it('offers a dismissed choice again in the history', async () => {
    await openScanScreen();
    await scanCode(EAN);
    await pressButton('Close');
    await pressButton('History');

    await pressButton(/^Several products match/);
    await pressButton(/Basin set/);

    expect(await screen.findByRole('heading', { name: 'Basin set' })).toBeOnTheScreen();
  });
});

it.each([false, true])(
  'opens a short typed part number without a scan, with airplane mode %s',
  async (isOffline) => {
    addProduct({ spareParts: [createSparePart({ partNumber: '4711', name: 'Cartridge' })] });
    const user = await openScanScreen();
    await setAirplaneMode(isOffline);

    await typeCode('4711');

    expect(await screen.findByRole('heading', { name: 'Cartridge' })).toBeOnTheScreen();
    expect([...scanQueue.getItems(user.id), ...listScans(user)]).toEqual([]);
  },
);

it('rejects a typed serial with fewer than 6 characters, until the next scan', async () => {
  addSerial(addProduct(), 'AB123');
  await openScanScreen();
  await typeCode('AB123');
  const error = await screen.findByText('A serial number has 6–20 letters and digits.');

  await scanCode(EAN);

  await screen.findByText('Product not found');
  expect(error).not.toBeOnTheScreen();
});

it('returns an unknown serial to the field for correction', async () => {
  await openScanScreen();

  await typeCode(SERIAL);

  await screen.findByText('Product not found');
  expect(await screen.findByDisplayValue(SERIAL)).toBeOnTheScreen();
});

it('clears the field for the next serial while one is pending', async () => {
  await openScanScreen();
  await setAirplaneMode(true);

  await typeCode(SERIAL);

  await screen.findByText('Will look up when online');
  expect(screen.getByLabelText('Type serial number')).toHaveDisplayValue('');
  expect(screen.queryByText('Please fill this in.')).toBeNull();
});

it('offers Retry after a server error, and records the scan once', async () => {
  addSerial(addProduct(), SERIAL);
  const user = await openScanScreen();
  fakeApi.refuseNextRequest(LOOKUP_ROUTE, 503, { code: 'SERVICE_UNAVAILABLE' });
  fakeApi.refuseNextRequest('POST /scans', 503, { code: 'SERVICE_UNAVAILABLE' });
  await scanCode(SERIAL);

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
  await openScanScreen();
  [LOOKUP_ROUTE, PRODUCT_ROUTE, 'POST /scans'].forEach((route) => fakeApi.delayNextResponse(route));

  await scanCode(EAN);

  expect(await findHeadingBeforeRequestTimeout('Basin mixer')).toBeOnTheScreen();
});

it('offers Contact service for a wrong check digit, and announces that it looks misread', async () => {
  await openScanScreen();

  await scanCode('9521000000019');

  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
  expect(screen.getByText(/looks misread/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Contact service' })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Product not found.*looks misread/),
  );
});

it('replaces the pending notice with the product on reconnect', async () => {
  addSerial(addProduct(), SERIAL);
  await openScanScreen();
  await setAirplaneMode(true);
  await scanCode(SERIAL);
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
