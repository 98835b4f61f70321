import { createProduct } from '../../e2e/support/catalog.js';
import { test } from '../../e2e/support/fixtures.js';
import {
  createSerial,
  openNotifications,
  publishNotice,
  recordInstallation,
  scanProduct,
  waitForMail,
} from '../../e2e/support/safetyNotices.js';
import { NOTICE_SERIALS } from '../seed/steps/85-safety-notices.js';
import { registerOwner } from '../stack/accounts.js';
import { capturePage, captureScreen } from './captureScreen.js';

test('back-office safety notices', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Safety notices');
  await backOffice.getText('Risk of scalding').waitFor();
  await capturePage(backOffice, 'safety-notices');

  await backOffice.getText('Risk of scalding').click();
  await backOffice.getRow(NOTICE_SERIALS.undated).waitFor();
  await capturePage(backOffice, 'safety-notice');

  await backOffice.getLink('Correct').click();
  await capturePage(backOffice, 'safety-notice-correction');

  await backOffice.openMenuItem('Safety notices');
  await backOffice.getLink('New notice').click();
  await capturePage(backOffice, 'safety-notice-form');

  await backOffice.openMenuItem('Safety notices');
  await backOffice.getByRole('cell', 'Withdrawn').click();
  await capturePage(backOffice, 'safety-notice-withdrawn');

  await backOffice.openMenuItem('Safety notices');
  await backOffice.getByRole('cell', 'Draft').click();
  await backOffice.getButton('Publish').click();
  await capturePage(backOffice, 'safety-notice-publication');
});

test('safety notice on a product', async ({ backend, openPhone }) => {
  const phone = await openPhone(await registerOwner(backend));
  await scanProduct(phone, NOTICE_SERIALS.last);
  await captureScreen(phone, 'safety-notice-product');

  await phone.getButton('Check your installations').click();
  await phone.getText('None of them is affected').waitFor();
  await captureScreen(phone, 'safety-notice-empty', { height: 1040 });

  await phone.restartApp();
  await scanProduct(phone, NOTICE_SERIALS.undated);
  await captureScreen(phone, 'safety-notice-undated');

  await phone.getTab('Save offline').click();
  await phone.getButton('Save offline').click();
  await phone.getText('Available offline').waitFor();
  await phone.setAirplaneMode(true);
  await phone.pressBack();
  await phone.getTab('Products').click();
  await phone.getButton(/^Offline library/).click();
  await captureScreen(phone, 'safety-notice-library');

  await phone.getButton(/^Calvia/).click();
  await phone.getText('Check the production date').waitFor();
  await captureScreen(phone, 'safety-notice-saved-copy');
});

test('safety notice with affected serials', async ({ backend, openPhone }) => {
  const owner = backend.accounts.goldOwner;
  await waitForMail(backend, owner, NOTICE_SERIALS.undated);
  const phone = await openPhone(owner);
  await openNotifications(phone);
  await phone.getButton(/Safety notice: Risk of scalding/).click();
  await phone.getText('Pension Seeblick').waitFor();
  await captureScreen(phone, 'safety-notice', { height: 1200 });
});

test('withdrawn safety notice', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend);
  const phone = await openPhone(owner);
  const materialNumber = await createProduct(backend);
  const { serial } = await recordInstallation(owner, await createSerial(backend, materialNumber));
  const { id } = await publishNotice(backend, materialNumber);
  await waitForMail(backend, owner, serial);
  const reason = 'Our tests found no defect.';
  await backend.administrator.api.post(`/admin/safety-notices/${id}/withdraw`, { reason });
  await waitForMail(backend, owner, reason);

  await openNotifications(phone);
  await phone.getText('Safety notice withdrawn').waitFor();
  await captureScreen(phone, 'safety-notice-notifications');

  await phone.getButton(/Safety notice withdrawn/).click();
  await phone.getText(reason).waitFor();
  await captureScreen(phone, 'safety-notice-withdrawn', { height: 940 });
});

test('corrected safety notice', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend);
  const materialNumber = await createProduct(backend);
  await recordInstallation(owner, await createSerial(backend, materialNumber, '2024-03-05'));
  const { serial } = await recordInstallation(owner, await createSerial(backend, materialNumber));
  const { id } = await publishNotice(backend, materialNumber);
  await waitForMail(backend, owner, serial);
  await backend.administrator.api.patch(`/admin/safety-notices/${id}`, {
    producedFrom: '2024-03-10',
    announcesCorrection: true,
  });

  const phone = await openPhone(owner);
  await phone.getButton(/^Risk of water damage/).click();
  await phone.getText('No longer affected').waitFor();
  await captureScreen(phone, 'safety-notice-corrected', { height: 1200 });
});
