import { test } from '../../e2e/support/fixtures.js';
import { capturePage, captureScreen } from './captureScreen.js';

test('catalog search and synonyms', async ({ backend, openPhone, openBackOffice }) => {
  const phone = await openPhone(backend.accounts.employee);
  const searchField = phone.getField('Search spare parts and products');
  await phone.getTab('Products').click();

  await searchField.fill('Lumera cartridge');
  await phone.getButton(/Discontinued/).waitFor();
  await captureScreen(phone, 'search-spare-parts');

  await phone.getTab(/^Products \(0\)/).click();
  await phone.getButton(/^Show \d+ spare parts/).waitFor();
  await captureScreen(phone, 'search-empty-tab');

  await searchField.fill('Pömpel');
  await phone.getText('Check the number or try fewer words.').waitFor();
  await phone.getTab(/^Spare parts/).click();
  await phone.setAirplaneMode(true);
  await searchField.fill('cartrige Pömpel');
  await phone.getButton(/Discontinued/).waitFor();
  await captureScreen(phone, 'search-offline');

  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Synonyms');
  await backOffice.getRow('pömpel').waitFor();
  await capturePage(backOffice, 'synonyms');

  await backOffice.getRow('Mischbatterie').click();
  await backOffice.getButton('Save').waitFor();
  await capturePage(backOffice, 'synonym-form');
});
