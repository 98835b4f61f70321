import { test } from '../../e2e/support/fixtures.js';
import { createEan } from '../seed/catalog/identifiers.js';
import { captureScreen } from './captureScreen.js';

test('scanning and the scan history', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.goldOwner);
  await phone.getTab('Scan').click();
  await captureScreen(phone, 'scan');

  await phone.getButton('Zoom in').click();
  await phone.scanCode('9529999999990');
  await phone.getText('Product not found').waitFor();
  await captureScreen(phone, 'scan-not-found', { height: 667 });

  await phone.scanCode(createEan('45010000'));
  await phone.getHeading('Which product is it?').waitFor();
  await captureScreen(phone, 'scan-product-choice');

  await phone.getButton('Close').click();
  await phone.getButton('History').click();
  await phone.getText(/^Serial /).waitFor();
  await captureScreen(phone, 'scan-history');

  await phone.getButton(/^Delete scan/).click();
  await captureScreen(phone, 'scan-history-delete');

  await phone.restartApp();
  await phone.getTab('Scan').click();
  await phone.setAirplaneMode(true);
  await phone.scanCode('ZZ99999999');
  await captureScreen(phone, 'scan-pending');

  await phone.getButton('History').click();
  await captureScreen(phone, 'scan-history-pending');
});

test('scanning without the camera', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await phone.page.evaluate(() => window.phone.setCameraPermission('denied'));
  await phone.getTab('Scan').click();
  await captureScreen(phone, 'scan-camera-denied', { height: 667 });

  await phone.getButton('History').click();
  await captureScreen(phone, 'scan-history-empty', { height: 667 });
});
