import { test } from '../../e2e/support/fixtures.js';
import { SAMPLE_SERIALS } from '../seed/catalog/sampleCodes.js';
import { captureScreen } from './captureScreen.js';

const FILE_URL_PATTERN = '**/api/files/**';

test.use({ isSeeded: true });

async function openProduct(phone, serial) {
  await phone.restartApp();
  await phone.getTab('Scan').click();
  await phone.scanCode(serial);
  await phone.getTab('Save offline').waitFor();
}

async function startSave(phone) {
  await phone.getTab('Save offline').click();
  await phone.getButton('Save offline').click();
}

async function openLibrary(phone) {
  await phone.restartApp();
  await phone.getTab('Products').click();
  await phone.getButton(/^Offline library/).click();
}

test('product detail and its files', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await openProduct(phone, SAMPLE_SERIALS[0]);
  await captureScreen(phone, 'product-detail');

  await phone.getTab('Save offline').click();
  await captureScreen(phone, 'product-save');

  await phone.getTab('Files').click();
  await captureScreen(phone, 'product-files');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'product-files-offline');
  await phone.setAirplaneMode(false);

  await phone.getButton(/^Enlarge/).click();
  await captureScreen(phone, 'image-viewer');
});

test('offline library', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await openLibrary(phone);
  await captureScreen(phone, 'offline-library-empty');

  for (const serial of SAMPLE_SERIALS.slice(1, 4)) {
    await openProduct(phone, serial);
    await startSave(phone);
    await phone.getText('Available offline').waitFor();
  }
  await captureScreen(phone, 'product-saved');

  await openProduct(phone, SAMPLE_SERIALS[0]);
  await phone.page.route(FILE_URL_PATTERN, (route) => route.abort());
  await startSave(phone);
  await phone.getButton('Cancel').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'product-save-failed');

  await phone.page.route(FILE_URL_PATTERN, () => {});
  await phone.getButton('Retry').click();
  await captureScreen(phone, 'product-saving');

  await openLibrary(phone);
  await captureScreen(phone, 'offline-library');
});
