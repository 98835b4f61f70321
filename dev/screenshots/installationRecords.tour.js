import { test } from '../../e2e/support/fixtures.js';
import {
  openRecord,
  openRecordList,
  saveRecordForm,
} from '../../e2e/support/installationRecords.js';
import { registerSilverOwner } from '../../e2e/support/warranties.js';
import { createSerial } from '../seed/catalog/identifiers.js';
import { capturePage, captureScreen } from './captureScreen.js';

test('back-office installation records', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Installation records');
  await backOffice.getText('Café Morgenrot').waitFor();
  await capturePage(backOffice, 'records');

  await backOffice.getText('Café Morgenrot').click();
  await backOffice.getText('Staff kitchen').waitFor();
  await capturePage(backOffice, 'record');

  await backOffice.getButton('Erase this consumer').click();
  await capturePage(backOffice, 'record-erasure');
});

test("owner's installation records", async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.goldOwner);
  await openRecordList(phone);
  await phone.getText('Ingrid Albrecht').waitFor();
  await captureScreen(phone, 'records');

  for (const [consumerName, screenName] of [
    [/Ingrid Albrecht/, 'record-extendable'],
    [/Nora Feldmann/, 'record-extended'],
    [/Walter Neumann/, 'record-expired'],
  ]) {
    await phone.getButton(consumerName).click();
    await captureScreen(phone, screenName, { height: 940 });
    await phone.pressBack();
  }

  await phone.getField('Search records').fill('Schmidt');
  await phone.getText('No matching record').waitFor();
  await captureScreen(phone, 'records-no-match');
});

test('warranty reminder', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.silverOwner);
  await phone.getButton(/^Notifications/).click();
  await phone.getButton(/Extend 2 warranties soon/).waitFor();
  await captureScreen(phone, 'records-reminder');

  await phone.getButton(/Extend 2 warranties soon/).click();
  await phone.getText('Gisela Brunner').waitFor();
  await captureScreen(phone, 'records-extendable');
});

test('installation record of a Bronze company', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await openRecord(phone, { consumerName: 'Deniz Aksoy' });
  await phone.getButton(/Silver/).waitFor();
  await captureScreen(phone, 'record-locked');
});

test('installation record form', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.employee);
  await phone.getTab('Scan').click();
  await phone.scanCode(createSerial('44110300', 9));
  await phone.getButton('Record installation').waitFor();
  await captureScreen(phone, 'record-product');

  await phone.getButton('Record installation').click();
  await captureScreen(phone, 'record-form', { height: 940 });

  await saveRecordForm(phone, { 'Customer’s name': 'Theo Brandt' });
  await phone.getText('The owner can see this record').waitFor();
  await captureScreen(phone, 'record-sent');
});

test('offline and rejected installation record', async ({ backend, openPhone }) => {
  const phone = await openPhone(await registerSilverOwner(backend));
  await openRecordList(phone);
  await phone.getText('No installations yet').waitFor();
  await captureScreen(phone, 'records-empty');

  await phone.setAirplaneMode(true);
  await phone.getButton('Record installation').click();
  await saveRecordForm(phone, {
    'Serial number': 'AQ0000000000',
    'Customer’s e-mail address': 'theo',
  });
  await phone.getText('Not checked yet').waitFor();
  await captureScreen(phone, 'record-form-offline', { height: 1100 });

  await saveRecordForm(phone, {
    'Customer’s name': 'Theo Brandt',
    'Customer’s e-mail address': '',
  });
  await phone.getText('Saved on this phone').waitFor();
  await captureScreen(phone, 'record-pending');

  await phone.pressBack();
  await captureScreen(phone, 'records-pending');

  await phone.setAirplaneMode(false);
  await phone.getText('Needs correcting').waitFor();
  await captureScreen(phone, 'records-rejected');

  await phone.getButton(/Theo Brandt/).click();
  await captureScreen(phone, 'record-rejected');

  await phone.getButton('Correct record').click();
  await captureScreen(phone, 'record-form-rejected');

  await phone.restartApp();
  await phone.getText('1 record needs correcting').waitFor();
  await captureScreen(phone, 'records-home');

  await phone.getTab('Products').click();
  await captureScreen(phone, 'records-shortcut');
});
