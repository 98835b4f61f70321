import { test } from '../../e2e/support/fixtures.js';
import { SAMPLE_SERIALS } from '../seed/catalog/sampleCodes.js';
import { capturePage, captureScreen } from './captureScreen.js';

test.use({ isSeeded: true });

test('exploded drawing and parts list', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await phone.getTab('Products').click();
  await phone.getButton(/^Parts list/).click();
  await captureScreen(phone, 'parts-list-empty');

  await phone.getButton('Scan a product').click();
  await phone.scanCode(SAMPLE_SERIALS[0]);
  await phone.getButton('Position 1').click();
  await captureScreen(phone, 'exploded-drawing');

  await phone.getButton('Add to parts list').click();
  await phone.getButton('Zoom in').click();
  await captureScreen(phone, 'exploded-drawing-zoomed');

  await phone.getButton('Fit to screen').click();
  await phone.getButton(/^Add Ceramic cartridge 35 mm, type A/).click();
  await phone.getButton(/^Ceramic cartridge 35 mm, type A/).click();
  await captureScreen(phone, 'exploded-drawing-successor', { height: 1500 });

  await phone.getButton(/on your parts list/).click();
  await phone.getButton(/^One more Ceramic/).click();
  await phone.getField('Note').fill('Job Lindenstraße 12, pickup on Friday');
  await captureScreen(phone, 'parts-list');

  await phone.getButton(/^Ceramic cartridge/).click();
  await phone.getButton('Add to parts list').click();
  await captureScreen(phone, 'spare-part-added');
});

test('back-office exploded drawing', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openPath('/products/41010100/show/exploded-drawing');
  await backOffice.getButton('Marker 2').click();
  await capturePage(backOffice, 'product-exploded-drawing');
});
