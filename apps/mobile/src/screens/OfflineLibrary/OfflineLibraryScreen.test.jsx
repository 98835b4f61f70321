import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { listDevicePaths } from '../../../test/downloads';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { createMediaAsset } from '../../../test/fake-api/routes/library';
import { addProduct } from '../../../test/fake-api/routes/products';
import { pressButton, pressTab, setAirplaneMode, signInWithCode } from '../../../test/interactions';
import {
  openOfflineLibrary,
  openProduct,
  saveOpenProduct,
} from '../../../test/productInteractions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';
import { endSession } from '../../auth/sessionStore';
import { useLibraryStore } from '../../offline/library/libraryStore';
import { saveProduct } from '../../offline/library/savedProducts';

async function restartWithSavedProduct() {
  const product = addProduct({ media: [createMediaAsset('drawing', 'Dimensions', '.png')] });
  await renderApp();
  await openProduct(product);
  await saveOpenProduct();
  await setAirplaneMode(true);
  await restartApp();
  return product;
}

it('reaches Home on a cold start without a network', async () => {
  await restartWithSavedProduct();

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('shows the size, the save date and the total usage', async () => {
  await restartWithSavedProduct();

  await openOfflineLibrary();

  expect(screen.getByText(/^5 KB · \d+ \w+ \d{4}$/)).toBeOnTheScreen();
  expect(screen.getByText('5 KB of 2 GB used')).toBeOnTheScreen();
});

it('deletes a product and its files after a confirmation', async () => {
  await restartWithSavedProduct();
  await openOfflineLibrary();

  await pressButton('Delete Basin mixer');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  await waitFor(() => expect(listDevicePaths('library')).toEqual([]));
});

it('shows a saved drawing after the documents directory has moved', async () => {
  const product = await restartWithSavedProduct();
  testDevice.controls.store.setState({ documentsUri: 'file:///moved' });
  await restartApp();
  await openOfflineLibrary();

  await pressButton(/^Basin mixer/);
  await pressButton('Enlarge Dimensions');

  expect(await screen.findByLabelText('Dimensions')).toHaveProp('source', {
    uri: `file:///moved/library${product.media[0].url}`,
  });
});

it('opens a recently viewed product while its request hangs', async () => {
  await renderApp();
  await openProduct(addProduct({ specs: { Finish: 'Chrome' } }));
  await waitFor(() => expect(listDevicePaths('recent-products')).toHaveLength(1));
  await restartApp();
  await openOfflineLibrary();
  await pressTab('Recently viewed');
  const pendingResponse = new Promise((resolve) =>
    fakeApi.interceptNextResponse('GET /products/{materialNumber}', resolve),
  );

  await pressButton(/^Basin mixer/);

  expect(await screen.findByText('Chrome')).toBeOnTheScreen();
  expect((await pendingResponse).response.closed).toBe(false);
});

it('updates a saved product on reconnect', async () => {
  const product = await restartWithSavedProduct();
  await openOfflineLibrary();
  Object.assign(product, { name: 'Basin mixer XL', updatedAt: '2026-02-01T09:00:00.000Z' });

  await setAirplaneMode(false);

  expect(await screen.findByText('Basin mixer XL')).toBeOnTheScreen();
});

it('shows another user the saved products, but not the viewed ones', async () => {
  await restartWithSavedProduct();
  await act(async () => endSession());
  await setAirplaneMode(false);
  await signInWithCode(addUser({ email: 'tim@installer.example' }).email);

  await openOfflineLibrary();

  expect(screen.getByText('Basin mixer')).toBeOnTheScreen();
  await pressTab('Recently viewed');
  expect(screen.getByText('No products viewed yet')).toBeOnTheScreen();
  expect(listDevicePaths('recent-products')).toEqual([]);
});

it('deletes the leftovers of a terminated save at the next start', async () => {
  await restartWithSavedProduct();
  const expectedPaths = listDevicePaths('library');
  useLibraryStore.setState({ needsCleanup: true });
  await testDevice.fileSystem.writeText('library/files/orphan.pdf', 'complete');
  await testDevice.fileSystem.writeText('partial-downloads/1', 'partial');

  await restartApp();

  await waitFor(() =>
    expect(listDevicePaths('library', 'partial-downloads')).toEqual(expectedPaths),
  );
});

describe('with 500 saved products', () => {
  beforeEach(async () => {
    useLibraryStore.setState(useLibraryStore.getInitialState());
    const name = 'Concealed cistern with dual flush for drywall installation, 112 cm';
    for (let index = 0; index < 500; index += 1) {
      const product = addProduct({ name, specs: { Description: 'x'.repeat(20_000) } });
      await saveProduct(testDevice.fileSystem, product, false);
    }
  });

  it('keeps AsyncStorage below 2 MB', async () => {
    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(useLibraryStore.getState().savedEntries).toHaveLength(500);
    expect(Buffer.byteLength(storedItems.join())).toBeLessThan(2e6);
  });

  it('starts and opens the library without reading a payload', async () => {
    const readText = jest.spyOn(testDevice.fileSystem, 'readText');
    await renderApp();

    await openOfflineLibrary();

    expect(screen.getByText(/^500 products, /)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });
});
