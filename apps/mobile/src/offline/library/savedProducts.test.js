import {
  FILE_ROUTE,
  interruptNextDownload,
  listDevicePaths,
  pauseNextDownload,
} from '../../../test/downloads';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addFile, createMediaAsset } from '../../../test/fake-api/routes/library';
import { addProduct } from '../../../test/fake-api/routes/products';
import { testDevice } from '../../../test/testDevice';
import { STALL_TIMEOUT_MS } from '../files/runWithStallTimeout';
import { getSavedFilePath } from './libraryFiles';
import { refreshLibrary } from './libraryRefresh';
import { MAX_LIBRARY_BYTES } from './librarySize';
import { getSavedEntries, useLibraryStore } from './libraryStore';
import { loadOfflineProduct } from './offlineProducts';
import {
  cancelSave,
  changeSavedProduct,
  deleteSavedProduct,
  saveProduct,
  useSaveJobStore,
} from './savedProducts';

let fileSystem;

beforeEach(() => {
  ({ fileSystem } = testDevice);
  useLibraryStore.setState(useLibraryStore.getInitialState());
  useSaveJobStore.setState(useSaveJobStore.getInitialState());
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

function listErrorCodes() {
  return useSaveJobStore.getState().jobs.map((job) => job.error?.code);
}

describe('saving', () => {
  it('keeps nothing of a download that is cut halfway', async () => {
    interruptNextDownload();

    await addSavedProduct();

    expect(listErrorCodes()).toEqual(['DOWNLOAD_FAILED']);
    expect(getSavedEntries()).toEqual([]);
    expect(testDevice.controls.files.size).toBe(0);
  });

  it('rejects a file that ends early without an error', async () => {
    pauseNextDownload().then((response) => response.end());

    await addSavedProduct();

    expect(listErrorCodes()).toEqual(['DOWNLOAD_FAILED']);
  });

  it('fails when a download stalls', async () => {
    jest.useFakeTimers();
    jest
      .spyOn(fileSystem, 'downloadFile')
      .mockImplementation(
        (url, path, { signal }) =>
          new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
      );

    addSavedProduct();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    jest.useRealTimers();

    expect(listErrorCodes()).toEqual(['DOWNLOAD_FAILED']);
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
    expect(testDevice.controls.files.size).toBe(0);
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
    const refresh = refreshLibrary(fileSystem);
    await pausedDownload;

    await Promise.all([deleteSavedProduct(fileSystem, product.materialNumber), refresh]);

    expect(getSavedEntries()).toEqual([]);
    expect(testDevice.controls.files.size).toBe(0);
  });
});

describe('refreshing', () => {
  it('requests only the versions while the catalog is unchanged', async () => {
    await addSavedProduct({ media: [] });

    await refreshLibrary(fileSystem);

    expect(fakeApi.requests.map(({ route }) => route)).toEqual(['POST /products/versions']);
  });

  it('replaces a changed file without downloading an unchanged one', async () => {
    const product = await addSavedProduct({ imageUrls: [addFile('.jpg')] });
    replaceManual(product);

    await refreshLibrary(fileSystem);

    const expectedPaths = [product.imageUrls[0], product.media[0].url].map(getSavedFilePath);
    expect(listDevicePaths('library/files')).toEqual(expectedPaths);
    expect(fakeApi.listRequests(FILE_ROUTE)).toHaveLength(3);
    expect(await loadOfflineProduct(fileSystem, null, product.materialNumber)).toEqual(product);
  });

  it('keeps the previous copy when a download is cut halfway', async () => {
    const product = await addSavedProduct();
    const previousCopy = { ...product };
    replaceManual(product);
    interruptNextDownload();

    await refreshLibrary(fileSystem);

    expect(await loadOfflineProduct(fileSystem, null, product.materialNumber)).toEqual(
      previousCopy,
    );
    expect(listDevicePaths('library/files')).toEqual([getSavedFilePath(previousCopy.media[0].url)]);
  });

  it('does not repeat the completed downloads of a failed refresh', async () => {
    const product = await addSavedProduct({ media: [] });
    replaceManual(product);
    product.imageUrls = [addFile('.jpg')];
    interruptNextDownload();
    await refreshLibrary(fileSystem);

    await refreshLibrary(fileSystem);

    expect(fakeApi.listRequests(FILE_ROUTE)).toHaveLength(3);
  });

  it('continues after a refresh whose response was lost', async () => {
    const product = await addSavedProduct();
    replaceManual(product);
    fakeApi.dropNextResponse('POST /products/versions');
    await refreshLibrary(fileSystem);

    await refreshLibrary(fileSystem);

    expect(getSavedEntries()).toMatchObject([{ updatedAt: product.updatedAt }]);
  });
});
