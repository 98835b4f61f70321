import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openBookingList } from '../eventInteractions';
import { fakeApi } from '../fake-api/fakeApi';
import { addUser } from '../fake-api/routes/auth';
import { addProduct, addSerial } from '../fake-api/routes/products';
import { listScans } from '../fake-api/routes/scans';
import { pressButton, pressTab, setAirplaneMode, typeText } from '../interactions';
import { openPartsList } from '../partsListInteractions';
import { openOfflineLibrary, openProduct } from '../productInteractions';
import { openProject, openProjectList } from '../projectInteractions';
import { renderApp, testDevice } from '../renderApp';
// What version 1 (commit 807f630) stored on a phone. The content of each picture is null.
import version1Storage from './version1Storage.json';

let user;

async function openFromTab(tabName, ...buttonNames) {
  await pressTab(tabName);
  for (const name of buttonNames) {
    await pressButton(name);
  }
}

beforeEach(async () => {
  const { asyncStorage, files } = version1Storage;
  for (const [key, value] of Object.entries(asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  for (const [path, content] of Object.entries(files)) {
    await testDevice.fileSystem.writeText(path, JSON.stringify(content));
  }
  await setAirplaneMode(true);
  user = await renderApp({ user: addUser(asyncStorage['fitterly.sessionUser']) });
});

it.each([
  ['Home', () => {}, 'New thermostats'],
  ['the scan history', () => openFromTab('Products', /^Scan history/), 'Will look up when online'],
  [
    'a queued installation record',
    () => openProject({ consumerName: 'Eva Lang' }),
    /Guest bathroom/,
  ],
  ['the bookings', openBookingList, 'Thermostat service'],
  ['a ticket', () => openFromTab('Account', /^My tickets/, /The mixer drips/), 'Your reply'],
])('opens %s offline', async (description, openScreen, expectedText) => {
  await openScreen();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens a saved product with its exploded drawing', async () => {
  await openOfflineLibrary();

  await pressButton(/^Basin mixer/);

  expect(await screen.findByLabelText('Exploded drawing')).toBeOnTheScreen();
});

it('opens a recently scanned serial', async () => {
  await openProduct({ materialNumber: 'AB123456', name: 'Cistern' });

  expect(screen.getByText('Fill valve')).toBeOnTheScreen();
});

it('repeats an earlier search', async () => {
  await pressTab('Products');

  await typeText('Search spare parts and products', 'valve');

  expect(await screen.findByText('Fill valve')).toBeOnTheScreen();
});

it('keeps the parts list with its note', async () => {
  await openPartsList();

  expect(await screen.findByText('Lever')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Job Müller')).toBeOnTheScreen();
});

it('keeps a ticket draft with its photo', async () => {
  await openFromTab('Account', /^Contact service/);

  expect(await screen.findByDisplayValue('Which seal fits here?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});

it("keeps an installation record's draft as that of a new project", async () => {
  await openProjectList();

  await pressButton('New project');

  expect(await screen.findByDisplayValue('Ida Sommer')).toBeOnTheScreen();
});

it('sends the queued scan and installation record after a reconnect', async () => {
  addSerial(addProduct(), 'AB123456');

  await setAirplaneMode(false);

  await waitFor(() => {
    expect(listScans(user)).toMatchObject([{ code: 'ZZ999999' }]);
    expect(fakeApi.listRequests('POST /installation-records')).toMatchObject([
      { body: { serial: 'AB123456' } },
    ]);
  });
});
