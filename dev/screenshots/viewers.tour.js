import { test } from '../../e2e/support/fixtures.js';
import { SAMPLE_SERIALS } from '../seed/catalog/sampleCodes.js';
import { captureScreen } from './captureScreen.js';

test('a saved PDF in airplane mode', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await phone.getTab('Scan').click();
  await phone.scanCode(SAMPLE_SERIALS[0]);
  await phone.getTab('Save offline').click();
  await phone.getButton('Save offline').click();
  await phone.getText('Available offline').waitFor();
  await phone.setAirplaneMode(true);
  await phone.getTab('Files').click();
  await phone.getButton(/PDF/).click();
  await phone.page.locator('iframe').waitFor();
  await captureScreen(phone, 'pdf-viewer');
});
