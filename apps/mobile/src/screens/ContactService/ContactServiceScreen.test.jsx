import { act, screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addProduct } from '../../../test/fake-api/routes/products';
import { parseFormParts } from '../../../test/fake-api/routes/tickets';
import {
  pressButton,
  pressElement,
  pressTab,
  scanCode,
  signInWithCode,
  typeText,
} from '../../../test/interactions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';
import { restartAppDuringCapture } from '../../../test/restartAppDuringCapture';
import { endSession } from '../../auth/sessionStore';

const CREATE_ROUTE = 'POST /tickets';
const TEXT = 'The mixer drips at the spout.';

async function openForm() {
  await pressTab('Account');
  await pressButton(/^Contact service/);
}

async function addPhoto(buttonName, photoNumber) {
  await pressButton(buttonName);
  await screen.findByLabelText(`Photo ${photoNumber}`);
}

/** Writes a ticket with one photo, and returns the user. */
async function writeDraft() {
  const user = await renderApp();
  await openForm();
  await pressButton(/^Topic/);
  await pressElement('radio', 'Installation');
  await typeText('Message', TEXT);
  await addPhoto('Camera', 1);
  return user;
}

async function chooseProduct() {
  const product = addProduct({ name: 'Basin mixer' });
  await pressButton(/^Product:/);
  await pressButton(/Basin mixer/);
  await screen.findByRole('button', { name: 'Remove product' });
  return product;
}

function listStoredPhotos() {
  return [...testDevice.controls.files.keys()].filter((path) => path.startsWith('draft-photos/'));
}

describe('sending', () => {
  it('uploads the topic, text, product and stored photos, then deletes the photos', async () => {
    await writeDraft();
    const { materialNumber } = await chooseProduct();
    await addPhoto('Library', 2);
    const photoUris = listStoredPhotos().map(testDevice.fileSystem.getUri);

    await pressButton('Send');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
    const [{ body }] = fakeApi.listRequests(CREATE_ROUTE);
    expect(parseFormParts(body)).toMatchObject({
      topic: 'installation',
      text: TEXT,
      materialNumber,
      photoUris,
    });
    expect(listStoredPhotos()).toEqual([]);
  });

  it('shows field errors for a missing topic and a short message', async () => {
    await renderApp();
    await openForm();
    await typeText('Message', 'It drips');

    await pressButton('Send');

    expect(await screen.findByText('Please choose a topic.')).toBeOnTheScreen();
    expect(screen.getByText('Enter at least 10 characters.')).toBeOnTheScreen();
  });

  it('shows the progress while photos are being uploaded', async () => {
    await writeDraft();
    fakeApi.delayNextResponse(CREATE_ROUTE);

    await pressButton('Send');

    expect(
      await screen.findByRole('progressbar', { name: 'Sending photos: 100%' }),
    ).toBeOnTheScreen();
  });

  it('uploads the same photo under the same idempotency key on Retry', async () => {
    await writeDraft();
    fakeApi.dropNextResponse(CREATE_ROUTE);
    await pressButton('Send');

    await pressButton('Retry');

    await screen.findByText('Open');
    const [firstRequest, secondRequest] = fakeApi.listRequests(CREATE_ROUTE);
    expect(firstRequest.headers).toHaveProperty('idempotency-key');
    expect(secondRequest).toEqual(firstRequest);
  });
});

describe('photos', () => {
  it('are limited to three, also if the library returns more', async () => {
    await writeDraft();
    const uris = ['a', 'b', 'c'].map((name) => `file:///cache/${name}.jpg`);
    jest.spyOn(testDevice.imagePicker, 'pickPhotos').mockResolvedValue(uris);

    await addPhoto('Library', 3);

    expect(listStoredPhotos()).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  });

  it('are deleted from the phone when removed', async () => {
    await writeDraft();

    await pressButton('Remove photo 1');

    expect(screen.queryByLabelText('Photo 1')).toBeNull();
    expect(listStoredPhotos()).toEqual([]);
  });

  it('are deleted from the phone at sign-out', async () => {
    await writeDraft();

    await act(async () => endSession());

    expect(listStoredPhotos()).toEqual([]);
  });

  it('offer the system settings if the camera permission is denied', async () => {
    await writeDraft();
    testDevice.controls.setCameraPermission('denied');

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(testDevice.controls.listEvents('openSystemSettings')).toHaveLength(1);
  });

  it('are reported if they cannot be stored', async () => {
    await writeDraft();
    jest.spyOn(testDevice.fileSystem, 'copyFromUri').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Camera');

    expect(await screen.findByText(/^The photo could not be added/)).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('survives a restart', async () => {
    await writeDraft();

    await restartApp();
    await openForm();

    expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
  });

  it('stays in the form with a message when the daily quota is exceeded', async () => {
    await writeDraft();
    fakeApi.refuseNextRequest(CREATE_ROUTE, 429, { code: 'DAILY_LIMIT_REACHED', retryAfter: 3600 });

    await pressButton('Send');

    expect(await screen.findByText(/^You have reached today’s limit/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
  });

  it('is restored with its text, product and photo after an expired session', async () => {
    const user = await writeDraft();
    await chooseProduct();
    fakeApi.refuseNextRequest(CREATE_ROUTE, 401, { code: 'UNAUTHENTICATED' });
    await pressButton('Send');

    await signInWithCode(user.email);

    expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Basin mixer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
    expect(listStoredPhotos()).toHaveLength(1);
  });

  it('does not restore a removed product after an expired session', async () => {
    const user = await writeDraft();
    await chooseProduct();
    await pressButton('Remove product');
    fakeApi.refuseNextRequest(CREATE_ROUTE, 401, { code: 'UNAUTHENTICATED' });
    await pressButton('Send');

    await signInWithCode(user.email);

    await screen.findByDisplayValue(TEXT);
    expect(screen.queryByText('Basin mixer')).toBeNull();
  });

  it('reopens with the new photo after Android killed the process during a capture', async () => {
    await writeDraft();
    await chooseProduct();

    await restartAppDuringCapture({ pendingPhotoCount: 1 });

    expect(await screen.findByLabelText('Photo 2')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Basin mixer')).toBeOnTheScreen();
  });

  it('reopens only once after Android killed the process during a cancelled capture', async () => {
    await writeDraft();
    await restartAppDuringCapture({ pendingPhotoCount: 0 });
    await screen.findByRole('button', { name: 'Camera', disabled: false });

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(TEXT)).toBeNull();
  });

  it('is deleted with its photos when it is discarded', async () => {
    await writeDraft();

    await pressButton('Discard draft');
    await pressButton('Discard');
    await openForm();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
    expect(listStoredPhotos()).toEqual([]);
  });
});

describe('a draft whose subject differs from the scanned code', () => {
  beforeEach(async () => {
    await writeDraft();
    await restartApp();
    await pressTab('Scan');
    await scanCode('UNKNOWN123');
    await pressButton('Contact service');
  });

  it('can be continued without that code', async () => {
    await pressButton('Continue draft');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
    expect(screen.queryByText('UNKNOWN123')).toBeNull();
  });

  it('can be replaced by a new ticket with that code', async () => {
    await pressButton('Start a new ticket');

    expect(await screen.findByText('UNKNOWN123')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});
