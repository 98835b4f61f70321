import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { addProduct, summarizeProduct } from '../../../test/fake-api/routes/products';
import { addScan, listScans } from '../../../test/fake-api/routes/scans';
import { pressButton, pressTab, scanCode, setAirplaneMode } from '../../../test/interactions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';
import { getHistory } from '../../offline/scans/scanHistoryStore';

const MATERIAL_NUMBER = '410.101.00.1';

async function openHistory() {
  await pressTab('Scan');
  await pressButton('History');
}

async function openHistoryWithScan(code) {
  const user = addUser();
  addScan(user, { code });
  await renderApp({ user });
  await openHistory();
  await screen.findByRole('button', { name: /^Delete scan/ });
  return user;
}

beforeEach(() => {
  addProduct({ materialNumber: MATERIAL_NUMBER, name: 'Basin mixer' });
});

it('leads from an empty history to the camera', async () => {
  await renderApp();
  await openHistory();

  await pressButton('Scan a product');

  await waitFor(() => expect(testDevice.controls.isCameraActive()).toBe(true));
});

it('opens the product of a scan from another phone', async () => {
  await openHistoryWithScan(MATERIAL_NUMBER);

  await pressButton(/^Basin mixer/);

  expect(await screen.findByRole('heading', { name: 'Basin mixer' })).toBeOnTheScreen();
});

it('offers Contact service for an unknown code', async () => {
  await openHistoryWithScan('UNKNOWN1');

  expect(screen.getByRole('button', { name: /Contact service/ })).toHaveTextContent(
    /Product not found.*UNKNOWN1/,
  );
});

it('replaces an unknown code with its product once the server has matched it', async () => {
  const user = await openHistoryWithScan('NEW100');
  listScans(user)[0].product = summarizeProduct(
    addProduct({ materialNumber: 'NEW100', name: 'Fill valve' }),
  );

  await restartApp();
  await waitFor(() => expect(getHistory(user.id).scans[0].product).not.toBeNull());
  await setAirplaneMode(true);
  await openHistory();

  expect(await screen.findByText('Fill valve')).toBeOnTheScreen();
});

it('opens offline after a restart', async () => {
  await openHistoryWithScan(MATERIAL_NUMBER);
  await setAirplaneMode(true);

  await restartApp();
  await openHistory();

  expect(await screen.findByText('Basin mixer')).toBeOnTheScreen();
});

it('keeps an offline deletion through a restart, and sends it on reconnect', async () => {
  const user = await openHistoryWithScan(MATERIAL_NUMBER);
  await setAirplaneMode(true);
  await pressButton('Delete scan of Basin mixer');
  await pressButton('Delete');

  await restartApp();
  await openHistory();
  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();

  await setAirplaneMode(false);
  await waitFor(() => expect(listScans(user)).toEqual([]));
});

it('sends pending scans on the next start', async () => {
  const user = await renderApp();
  await pressTab('Scan');
  await setAirplaneMode(true);
  await scanCode(MATERIAL_NUMBER);
  screen.unmount();
  await setAirplaneMode(false);

  await renderApp({ user });

  await waitFor(() => expect(listScans(user)).toMatchObject([{ code: MATERIAL_NUMBER }]));
});

it('sends pending scans on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const user = await renderApp();
  await pressTab('Scan');
  fakeApi.refuseNextRequest('POST /scans', 503, { code: 'SERVICE_UNAVAILABLE' });
  await scanCode('UNKNOWN1');
  await waitFor(() => expect(fakeApi.listRequests('POST /scans')).toHaveLength(1));

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  // Shorter than the queue's retry interval, which would also send the scan.
  await waitFor(() => expect(listScans(user)).toHaveLength(1), { timeout: 15_000 });
});
