import { screen, waitFor } from '@testing-library/react-native';
import {
  FILE_ROUTE,
  interruptNextDownload,
  listDevicePaths,
  pauseNextDownload,
} from '../../../test/downloads';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { createMediaAsset } from '../../../test/fake-api/routes/library';
import { addProduct, summarizeProduct } from '../../../test/fake-api/routes/products';
import { pressButton, pressElement, pressTab, setAirplaneMode } from '../../../test/interactions';
import { openProduct, saveOpenProduct } from '../../../test/productInteractions';
import { renderApp, testDevice } from '../../../test/renderApp';
import { restartOffline, waitForSnapshot } from '../../../test/snapshots';

const READABLE_PDF = {
  uri: expect.stringMatching(/^file:.*\/Manual - Basin mixer\.pdf$/),
  mimeType: 'application/pdf',
};

async function openProductTab(tabName, { videoBytes = 2e6 } = {}) {
  const manual = createMediaAsset('pdf', 'Manual', '.pdf', 1e6);
  const video = createMediaAsset('video', 'Fitting', '.mp4', videoBytes);
  await renderApp();
  await openProduct(addProduct({ media: [manual, video] }));
  await pressTab(tabName);
  return { manual, video };
}

function expectDeviceEvents(type, expectedEvents) {
  return waitFor(() => expect(testDevice.controls.listEvents(type)).toMatchObject(expectedEvents));
}

it('shows the rest of a long specification table on request', async () => {
  await renderApp();
  await openProduct(addProduct({ specs: { A: '1', B: '2', C: '3', D: '4', Weight: '2 kg' } }));

  await pressButton('Show all');

  expect(screen.getByText('2 kg')).toBeOnTheScreen();
});

it("keeps a numeric specification label at the catalog's index", async () => {
  const specs = { Weight: 'Value 1', 2024: 'Value 2' };
  await renderApp();

  await openProduct(addProduct({ specs, specLabels: ['Weight', '2024'] }));

  expect(screen.getAllByText(/^Value/)[1]).toHaveTextContent('Value 2');
});

it('opens another finish of the model', async () => {
  const blackMixer = addProduct({ series: 'Lumera', finish: 'Matte black' });
  await renderApp();
  await openProduct(addProduct({ otherFinishes: [summarizeProduct(blackMixer)] }));

  await pressButton(/^Matte black/);

  expect(await screen.findByRole('heading', { name: 'Lumera Basin mixer' })).toBeOnTheScreen();
});

describe('a product that was never opened', () => {
  let product;

  beforeEach(async () => {
    const media = [createMediaAsset('pdf', 'Manual', '.pdf')];
    product = addProduct({ category: 'Taps', specs: { Weight: '2 kg' }, media });
    await renderApp();
  });

  it('opens offline, and says that its files are not on the phone', async () => {
    await restartOffline();

    await openProduct(product);
    await pressTab('Files');

    expect(screen.getByText('2 kg')).toBeOnTheScreen();
    expect(screen.getByText(/^1 file is not on this phone/)).toBeOnTheScreen();
  });

  it('shows its files when the network returns', async () => {
    await restartOffline();
    await openProduct(product);
    await pressTab('Files');

    await setAirplaneMode(false);

    expect(await screen.findByText('Manual')).toBeOnTheScreen();
  });

  it('opens while its request hangs', async () => {
    await waitForSnapshot();
    const pendingResponse = new Promise((resolve) =>
      fakeApi.interceptNextResponse('GET /products/{materialNumber}', resolve),
    );
    await pressTab('Products');
    await pressButton(/^Taps/);

    await pressButton(/^Basin mixer/);

    expect(await screen.findByText('2 kg')).toBeOnTheScreen();
    expect((await pendingResponse).response.closed).toBe(false);
  });
});

describe('files', () => {
  it('opens a PDF in the browser', async () => {
    const { manual } = await openProductTab('Files');

    await pressButton(/^Manual/);

    await expectDeviceEvents('openInBrowser', [
      { url: `${process.env.EXPO_PUBLIC_API_URL}${manual.url}` },
    ]);
  });

  it('shares the file itself under a readable name', async () => {
    await openProductTab('Files');

    await pressButton('Share Manual');

    await expectDeviceEvents('shareFile', [READABLE_PDF]);
  });

  it('shares nothing when the download is cut halfway', async () => {
    await openProductTab('Files');
    interruptNextDownload();

    await pressButton('Share Manual');

    expect(await screen.findByText(/download didn’t finish/)).toBeOnTheScreen();
    await expectDeviceEvents('shareFile', []);
  });

  it('marks an unsaved file while offline', async () => {
    await openProductTab('Files');

    await setAirplaneMode(true);

    expect(screen.getByText('Online only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Manual/ })).toBeNull();
  });
});

describe('a saved PDF', () => {
  beforeEach(async () => {
    await openProductTab('Files');
    await saveOpenProduct();
    await setAirplaneMode(true);
    await pressTab('Files');
  });

  it('opens offline in the app', async () => {
    await pressButton(/^Manual/);

    expect((await screen.findByLabelText(/^Manual . Basin mixer$/)).props.src).toMatch(
      /^file:.*\.pdf$/,
    );
  });

  it('opens in another app on a platform without a PDF view', async () => {
    testDevice.fileViewer.PdfView = null;

    await pressButton(/^Manual/);

    await expectDeviceEvents('openLocalFile', [READABLE_PDF]);
  });

  it('suggests sharing when no app opens it', async () => {
    testDevice.fileViewer.PdfView = null;
    jest.spyOn(testDevice.fileViewer, 'openLocalFile').mockRejectedValue(new Error('No activity'));

    await pressButton(/^Manual/);

    expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen();
  });
});

describe('Save offline', () => {
  it('adds the videos to the size before saving', async () => {
    await openProductTab('Save offline');
    expect(screen.getByText('Needs 1 MB')).toBeOnTheScreen();

    await pressElement('checkbox', /Include videos/);

    expect(screen.getByText('Needs 3 MB')).toBeOnTheScreen();
  });

  it('plays a saved video from the phone', async () => {
    const { video } = await openProductTab('Save offline');
    await pressElement('checkbox', /Include videos/);
    await saveOpenProduct();
    await setAirplaneMode(true);

    await pressTab('Videos');
    await pressButton(/^Fitting/);

    const { player } = (await screen.findByLabelText('Fitting')).props;
    expect(player.source).toBe(`file:///documents/library${video.url}`);
  });

  it('cancels a save that is in progress', async () => {
    await openProductTab('Save offline');
    pauseNextDownload();
    await pressButton('Save offline');
    await screen.findByText('Saving … 49%');

    await pressButton('Cancel');

    expect(screen.queryByRole('progressbar')).toBeNull();
    await waitFor(() => expect(listDevicePaths('library', 'partial-downloads')).toEqual([]));
  });

  it('saves on Retry after a download was cut halfway', async () => {
    await openProductTab('Save offline');
    interruptNextDownload();
    await pressButton('Save offline');

    await pressButton('Retry');

    expect(await screen.findByText('Available offline')).toBeOnTheScreen();
  });

  it('offers to leave out the videos that exceed the 2 GB cap', async () => {
    await openProductTab('Save offline', { videoBytes: 2.1e9 });
    await pressElement('checkbox', /Include videos/);
    expect(screen.getByText(/holds 2 GB.* by 101 MB/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save offline' })).toBeNull();

    await pressButton('Leave out videos');
    await saveOpenProduct();

    expect(fakeApi.listRequests(FILE_ROUTE)).toHaveLength(1);
  });

  it('downloads nothing when the phone is full', async () => {
    await openProductTab('Save offline');
    testDevice.controls.store.setState({ freeBytes: 1000 });

    await pressButton('Save offline');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(fakeApi.listRequests(FILE_ROUTE)).toEqual([]);
  });
});
