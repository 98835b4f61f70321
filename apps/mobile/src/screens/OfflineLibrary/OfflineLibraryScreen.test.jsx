import { act, screen, waitFor } from '@testing-library/react-native';
import { listDevicePaths, pauseNextDownload } from '../../../test/downloads';
import { getCollection } from '../../../test/fake-api/collections';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { createMediaAsset } from '../../../test/fake-api/routes/library';
import { addProduct } from '../../../test/fake-api/routes/products';
import {
  pressButton,
  pressTab,
  setAirplaneMode,
  signInWithCode,
  typeText,
} from '../../../test/interactions';
import { loadDrawing } from '../../../test/partsListInteractions';
import {
  openOfflineLibrary,
  openProduct,
  saveOpenProduct,
} from '../../../test/productInteractions';
import { writeReleasedCatalogStorage } from '../../../test/releasedCatalogStorage';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';
import { restartOffline } from '../../../test/snapshots';
import { endSession } from '../../auth/sessionStore';
import { useLibraryStore } from '../../offline/library/libraryStore';
import { cancelSave, saveProduct } from '../../offline/library/savedProducts';
import { restoreOfflineState } from '../../offline/restoreOfflineState';

async function restartWithSavedProduct() {
  const product = addProduct({ media: [createMediaAsset('drawing', 'Dimensions', '.png')] });
  await renderApp();
  await openProduct(product);
  await saveOpenProduct();
  await restartOffline();
  return product;
}

/** Leaves the device's files as they were halfway through a download. */
async function terminateDuringSave(product) {
  const { fileSystem, controls } = testDevice;
  await restoreOfflineState(fileSystem);
  const pausedDownload = pauseNextDownload();
  saveProduct(fileSystem, product, false);
  await pausedDownload;
  const filesAtTermination = new Map(controls.files);
  await cancelSave(fileSystem, product.materialNumber);
  await restoreOfflineState(fileSystem);
  filesAtTermination.forEach((chunks, path) => controls.files.set(path, chunks));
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

it('shows the date and size of the catalog, whose download Home does not wait for', async () => {
  const releaseResponse = fakeApi.delayNextResponse('GET /catalog-snapshot');
  await renderApp();
  await openOfflineLibrary();
  await screen.findByText('Downloading …');

  releaseResponse();

  expect(await screen.findByText(/1 KB · as of \d+ \w+ \d{4}/)).toBeOnTheScreen();
});

it('downloads the catalog on Retry after a lost response', async () => {
  fakeApi.dropNextResponse('GET /catalog-snapshot');
  await renderApp();
  await openOfflineLibrary();

  await pressButton('Retry');

  expect(await screen.findByText('Catalog on this phone')).toBeOnTheScreen();
});

it('opens a saved product that has left the catalog with a warning', async () => {
  await restartWithSavedProduct();
  getCollection('products').pop();
  await setAirplaneMode(false);
  await openOfflineLibrary();

  await pressButton('No longer in the catalog');

  expect(await screen.findByText(/^This is your saved copy/)).toBeOnTheScreen();
});

it('reports a save that a restart interrupted, and completes it on Retry', async () => {
  const product = addProduct({ media: [createMediaAsset('pdf', 'Manual', '.pdf')] });
  await terminateDuringSave(product);
  await renderApp();
  await pressTab('Products');
  await pressButton('Saving 1 product didn’t finish');
  await screen.findByText('Saving was interrupted when the app closed.');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Delete Basin mixer' })).toBeOnTheScreen();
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
  await useLibraryStore.setState({ needsCleanup: true });
  await testDevice.fileSystem.writeText('library/files/orphan.pdf', 'complete');
  await testDevice.fileSystem.writeText('partial-downloads/1', 'partial');

  await restartApp();

  await waitFor(() =>
    expect(listDevicePaths('library', 'partial-downloads')).toEqual(expectedPaths),
  );
});

it('starts without reading the snapshot or a payload', async () => {
  await restartWithSavedProduct();
  const readText = jest.spyOn(testDevice.fileSystem, 'readText');

  await restartApp();

  expect(readText.mock.calls.flat().filter((path) => !path.startsWith('stores/'))).toEqual([]);
});

describe('offline, with the storage of version 1.0', () => {
  beforeEach(async () => {
    const user = addUser();
    await writeReleasedCatalogStorage(user);
    await setAirplaneMode(true);
    await renderApp({ user });
    await restartApp();
  });

  it('opens a saved product with its drawing', async () => {
    await openOfflineLibrary();

    await pressButton(/^Saved cistern/);
    await loadDrawing();

    expect(screen.getByRole('button', { name: 'Position 1' })).toBeOnTheScreen();
  });

  it('opens a recently viewed product', async () => {
    await pressTab('Products');

    await pressButton(/^Viewed mixer/);

    expect(await screen.findByText('2 kg')).toBeOnTheScreen();
  });

  it('finds and opens an earlier search result', async () => {
    await pressTab('Products');

    await typeText('Search spare parts and products', 'aerator');
    await pressButton(/^Found aerator/);

    expect(await screen.findByRole('heading', { name: 'Found aerator' })).toBeOnTheScreen();
  });
});
