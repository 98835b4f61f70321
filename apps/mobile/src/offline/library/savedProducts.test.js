import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import {
  FILE_ROUTE,
  interruptNextDownload,
  listDevicePaths,
  pauseNextDownload,
} from '../../../test/downloads';
import { getCollection } from '../../../test/fake-api/collections';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addFile, createMediaAsset } from '../../../test/fake-api/routes/library';
import { addProduct } from '../../../test/fake-api/routes/products';
import { testDevice } from '../../../test/testDevice';
import { renewSnapshot } from '../catalog/renewSnapshot';
import { STALL_TIMEOUT_MS } from '../files/runWithStallTimeout';
import { restoreOfflineState } from '../restoreOfflineState';
import { getSavedFilePath } from './libraryFiles';
import { refreshLibrary } from './libraryRefresh';
import { MAX_LIBRARY_BYTES } from './librarySize';
import { getSavedEntries, useLibraryStore } from './libraryStore';
import { loadProductCopy } from './productCopies';
import { cancelSave, changeSavedProduct, deleteSavedProduct, saveProduct } from './savedProducts';
import { listJobs } from './saveJobStore';

let fileSystem;

beforeEach(async () => {
  ({ fileSystem } = testDevice);
  await restoreOfflineState(fileSystem);
});

function addProductWithManual(fields) {
  return addProduct({ media: [createMediaAsset('pdf', 'Manual', '.pdf')], ...fields });
}

async function addSavedProduct(fields) {
  const product = addProductWithManual(fields);
  await saveProduct(fileSystem, product, true);
  return product;
}

function replaceManual(product) {
  const media = [createMediaAsset('pdf', 'New manual', '.pdf')];
  Object.assign(product, { media, updatedAt: '2026-02-01T09:00:00.000Z' });
}

async function renewAndRefresh() {
  await renewSnapshot(fileSystem);
  await refreshLibrary(fileSystem);
}

function listErrorCodes() {
  return listJobs().map((job) => job.error?.code);
}

describe('saving', () => {
  it('keeps nothing of a download that is cut halfway', async () => {
    interruptNextDownload();

    await addSavedProduct();

    expect(listErrorCodes()).toEqual(['DOWNLOAD_FAILED']);
    expect(getSavedEntries()).toEqual([]);
    expect(listDevicePaths('library', 'partial-downloads')).toEqual([]);
  });

  it('rejects a file that ends early without an error', async () => {
    pauseNextDownload().then((response) => response.end());

    await addSavedProduct();

    expect(listErrorCodes()).toEqual(['DOWNLOAD_FAILED']);
  });

  it.each([
    ['active', 'DOWNLOAD_FAILED'],
    ['background', undefined],
  ])('ends a download without progress in app state %s with %s', async (appState, errorCode) => {
    jest.useFakeTimers();
    AppState.currentState = appState;
    jest
      .spyOn(fileSystem, 'downloadFile')
      .mockImplementation(
        (url, path, { signal }) =>
          new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
      );
    const product = addProductWithManual();

    saveProduct(fileSystem, product, false);
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    const errorCodes = listErrorCodes();
    AppState.currentState = 'active';
    jest.useRealTimers();
    await cancelSave(fileSystem, product.materialNumber);
    expect(errorCodes).toEqual([errorCode]);
  });

  it('starts all downloads of a product before the first completes', async () => {
    const imageUrls = Array.from({ length: 8 }, () => addFile('.jpg'));
    Promise.all(imageUrls.map(pauseNextDownload)).then((responses) =>
      responses.forEach((response) => response.end()),
    );

    await addSavedProduct({ imageUrls, media: [] });

    expect(listDevicePaths('library/files')).toHaveLength(8);
  });

  it('downloads only the missing file on retry', async () => {
    interruptNextDownload();
    const product = await addSavedProduct({ imageUrls: [addFile('.jpg')] });

    await saveProduct(fileSystem, product, true);

    expect(getSavedEntries()).toHaveLength(1);
    expect(fakeApi.listRequests(FILE_ROUTE)).toHaveLength(3);
  });

  it('saves once for two concurrent calls', async () => {
    const product = addProductWithManual();

    await Promise.all([1, 2].map(() => saveProduct(fileSystem, product, false)));

    expect(listDevicePaths('library/products')).toEqual([getSavedEntries()[0].payloadPath]);
  });

  it('leaves no file and no error after a cancellation', async () => {
    const product = addProductWithManual({ imageUrls: [addFile('.jpg')] });
    const pausedDownload = pauseNextDownload();
    saveProduct(fileSystem, product, false);
    await pausedDownload;

    await cancelSave(fileSystem, product.materialNumber);

    expect(listErrorCodes()).toEqual([]);
    expect(getSavedEntries()).toEqual([]);
    expect(listDevicePaths('library', 'partial-downloads')).toEqual([]);
  });

  it('refuses the second of two saves that exceed the cap together', async () => {
    useLibraryStore.setState({ savedEntries: [{ sizeBytes: MAX_LIBRARY_BYTES - 6000 }] });

    await Promise.all([addSavedProduct(), addSavedProduct()]);

    expect(listErrorCodes()).toEqual(['LIBRARY_FULL']);
  });

  it('reports a phone that becomes full during the download', async () => {
    pauseNextDownload().then((response) => {
      testDevice.controls.store.setState({ freeBytes: 0 });
      response.end(Buffer.alloc(2000));
    });

    await addSavedProduct();

    expect(listErrorCodes()).toEqual(['STORAGE_FULL']);
  });

  it('omits a WebM video on iOS', async () => {
    await addSavedProduct({ media: [createMediaAsset('video', 'Fitting', '.webm')] });

    expect(getSavedEntries()).toHaveLength(1);
    expect(listDevicePaths('library/files')).toEqual([]);
  });

  it('deletes the videos that the user deselects', async () => {
    const product = await addSavedProduct({
      media: [createMediaAsset('video', 'Fitting', '.mp4')],
    });

    await changeSavedProduct(fileSystem, product, false);

    expect(listDevicePaths('library')).toEqual([getSavedEntries()[0].payloadPath]);
  });
});

describe('deleting', () => {
  it('keeps only the files that another saved product uses', async () => {
    const part = { partNumber: 'P1', name: 'Seal', imageUrl: addFile('.jpg') };
    await addSavedProduct({ spareParts: [part], media: [] });
    const product = await addSavedProduct({ spareParts: [part] });

    await deleteSavedProduct(fileSystem, product.materialNumber);

    expect(listDevicePaths('library/files')).toEqual([getSavedFilePath(part.imageUrl)]);
  });

  it('is not undone by a running refresh', async () => {
    const product = await addSavedProduct();
    replaceManual(product);
    const pausedDownload = pauseNextDownload();
    const refresh = renewAndRefresh();
    await pausedDownload;

    await Promise.all([deleteSavedProduct(fileSystem, product.materialNumber), refresh]);

    expect(getSavedEntries()).toEqual([]);
    expect(listDevicePaths('library', 'partial-downloads')).toEqual([]);
  });
});

describe('refreshing', () => {
  it('requests only the snapshot while the catalog is unchanged', async () => {
    await addSavedProduct({ media: [] });

    await renewAndRefresh();

    expect(fakeApi.requests.map(({ route }) => route)).toEqual(['GET /catalog-snapshot']);
  });

  it('marks a product that has left the catalog, and keeps its files', async () => {
    await addSavedProduct();
    getCollection('products').pop();

    await renewAndRefresh();

    expect(getSavedEntries()).toMatchObject([{ isRemoved: true }]);
    expect(listDevicePaths('library/files')).toHaveLength(1);
  });

  it('does not mark a product that is newer than the snapshot', async () => {
    await renewSnapshot(fileSystem);
    await addSavedProduct();

    await refreshLibrary(fileSystem);

    expect(getSavedEntries()[0]).not.toHaveProperty('isRemoved');
  });

  it('clears the mark of a product that returns to the catalog', async () => {
    const product = await addSavedProduct();
    getCollection('products').pop();
    await renewAndRefresh();
    addProduct({ ...product, updatedAt: '2026-02-01T09:00:00.000Z' });

    await renewAndRefresh();

    expect(getSavedEntries()[0]).not.toHaveProperty('isRemoved');
  });

  it('replaces a changed file without downloading an unchanged one', async () => {
    const product = await addSavedProduct({ imageUrls: [addFile('.jpg')] });
    replaceManual(product);

    await renewAndRefresh();

    const expectedPaths = [product.imageUrls[0], product.media[0].url].map(getSavedFilePath);
    expect(listDevicePaths('library/files')).toEqual(expectedPaths);
    expect(fakeApi.listRequests(FILE_ROUTE)).toHaveLength(3);
    expect(await loadProductCopy(fileSystem, null, product.materialNumber)).toEqual(product);
  });

  it('keeps the previous copy when a download is cut halfway', async () => {
    const product = await addSavedProduct();
    const previousCopy = { ...product };
    replaceManual(product);
    interruptNextDownload();

    await renewAndRefresh();

    expect(await loadProductCopy(fileSystem, null, product.materialNumber)).toEqual(previousCopy);
    expect(listDevicePaths('library/files')).toEqual([getSavedFilePath(previousCopy.media[0].url)]);
  });

  it('does not repeat the completed downloads of a failed refresh', async () => {
    const product = await addSavedProduct({ media: [] });
    replaceManual(product);
    product.imageUrls = [addFile('.jpg')];
    interruptNextDownload();
    await renewAndRefresh();

    await renewAndRefresh();

    expect(fakeApi.listRequests(FILE_ROUTE)).toHaveLength(3);
  });

  it('continues after a refresh whose response was lost', async () => {
    const product = await addSavedProduct();
    replaceManual(product);
    fakeApi.dropNextResponse('GET /products/{materialNumber}');
    await renewAndRefresh();

    await renewAndRefresh();

    expect(getSavedEntries()).toMatchObject([{ updatedAt: product.updatedAt }]);
  });
});

describe('the index', () => {
  it('stays out of AsyncStorage with 2 GB of 100 KB products', async () => {
    await addSavedProduct({ name: 'Concealed cistern with dual flush for drywall, 112 cm' });
    const savedEntries = Array.from({ length: MAX_LIBRARY_BYTES / 1e5 }, (value, index) => ({
      ...getSavedEntries()[0],
      materialKey: String(index),
    }));

    await useLibraryStore.setState({ savedEntries });
    await restoreOfflineState(fileSystem);

    expect(getSavedEntries()).toHaveLength(20_000);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('is restored after a termination during the replacement of its file', async () => {
    await addSavedProduct();
    await fileSystem.moveFile('stores/fitterly.library.json', 'stores/fitterly.library.tmp');

    await restoreOfflineState(fileSystem);

    expect(getSavedEntries()).toHaveLength(1);
  });
});
