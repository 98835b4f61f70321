import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from '../../e2e/support/fixtures.js';
import {
  confirmGrant,
  fillWarrantyForm,
  getRecentInstallDate,
  openWarranties,
  registerSilverOwner,
  searchWarranties,
} from '../../e2e/support/warranties.js';
import { createEan, createSerial } from '../seed/catalog/identifiers.js';
import { PRODUCTS } from '../seed/catalog/products.js';
import { capturePage, captureScreen, SCREENSHOT_DIRECTORY } from './captureScreen.js';

function createInput(productIndex) {
  return {
    serial: createSerial(PRODUCTS[productIndex].materialNumber, 1),
    installDate: getRecentInstallDate(),
    consumerName: 'Theo Brandt',
    consumerEmail: 'theo.brandt@home.example',
  };
}

test('back-office warranty extensions', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Warranty extensions');
  await backOffice.getText('Nora Feldmann').waitFor();
  await capturePage(backOffice, 'warranties');

  await backOffice.getText('Nora Feldmann').click();
  await backOffice.getLink('Open PDF').waitFor();
  await capturePage(backOffice, 'warranty');

  await backOffice.getButton('Void').click();
  await capturePage(backOffice, 'warranty-void');

  await backOffice.getButton('Back').click();
  await backOffice.getButton('Erase this consumer').click();
  await capturePage(backOffice, 'warranty-erasure');

  await backOffice.getButton('Back').click();
  await backOffice.getLink('Vogel Sanitär & Heizung').click();
  await backOffice.getText('Erased consumer').waitFor();
  await capturePage(backOffice, 'warranty-company');

  await backOffice.getText('Erased consumer').click();
  await backOffice.getText('were erased on request').waitFor();
  await capturePage(backOffice, 'warranty-erased');

  await searchWarranties(backOffice, 'Kessler');
  await backOffice.getByRole('cell', 'Voided').click();
  await backOffice.getText('Reason for voiding').waitFor();
  await capturePage(backOffice, 'warranty-voided');
});

test('locked warranty extensions', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await openWarranties(phone);
  await phone.getHeading('Unlocks with Silver').waitFor();
  await captureScreen(phone, 'warranties-locked');
});

test('warranty list and detail', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.goldOwner);
  await openWarranties(phone);
  await phone.getButton(/Hausverwaltung/).waitFor();
  await captureScreen(phone, 'warranties');

  await phone.getButton(/Customer data erased/).click();
  await captureScreen(phone, 'warranty-erased');

  await phone.pressBack();
  await phone.getButton(/Hausverwaltung/).click();
  await phone.getText('Sent by e-mail').waitFor();
  await captureScreen(phone, 'warranty', { height: 1000 });

  await phone.getButton('Correct or resend e-mail').click();
  await captureScreen(phone, 'warranty-resend');

  const { items } = await backend.administrator.api.get(
    '/admin/warranty-extensions?q=Hausverwaltung',
  );
  const { body } = await fetch(new URL(items[0].certificateUrl, backend.apiUrl));
  await writeFile(path.join(SCREENSHOT_DIRECTORY, 'warranty-certificate.pdf'), body);
});

test('voided warranty extension', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.silverOwner);
  await openWarranties(phone);
  await phone.getButton(/Cancelled/).click();
  await captureScreen(phone, 'warranty-voided');
});

test('warranty form', async ({ backend, openPhone }) => {
  const phone = await openPhone(await registerSilverOwner(backend));
  await openWarranties(phone);
  await phone.getText('No extensions yet').waitFor();
  await captureScreen(phone, 'warranties-empty');

  await phone.getButton('New extension').click();
  await captureScreen(phone, 'warranty-form-empty');

  await phone.getField('Serial number').fill('AQ0000000000');
  await phone.getButton('Extend warranty').click();
  await phone.getText('We don’t know this serial number').waitFor();
  await captureScreen(phone, 'warranty-form-errors', { height: 940 });

  await phone.getButton('Scan serial number').click();
  await phone.scanCode(createEan(PRODUCTS[0].materialNumber));
  await phone.getText('This code has no serial number').waitFor();
  await captureScreen(phone, 'warranty-form-scan');

  await phone.scanCode(createInput(0).serial);
  await phone.getText(PRODUCTS[0].name).waitFor();
  await fillWarrantyForm(phone, createInput(0));
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'warranty-form-offline', { height: 1040 });

  await phone.setAirplaneMode(false);
  await phone.getButton('Extend warranty').click();
  await captureScreen(phone, 'warranty-form-confirmation');

  await phone.getButton('Extend now').click();
  await phone.getText('Sent by e-mail').waitFor();
  await captureScreen(phone, 'warranty-granted');
});

test('yearly warranty limit', async ({ backend, openPhone }) => {
  const owner = await registerSilverOwner(backend);
  for (let productIndex = 1; productIndex <= 10; productIndex += 1) {
    await owner.api.post('/warranty-extensions', createInput(productIndex));
  }
  const phone = await openPhone(owner);
  await openWarranties(phone);
  await phone.getText('With Gold you get').waitFor();
  await captureScreen(phone, 'warranties-limit');

  await phone.getButton('New extension').click();
  await fillWarrantyForm(phone, createInput(11));
  await confirmGrant(phone);
  await phone.getText('Yearly limit reached').waitFor();
  await captureScreen(phone, 'warranty-form-limit', { height: 1040 });
});
