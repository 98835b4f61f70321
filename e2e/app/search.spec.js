import { registerOwner } from '../../dev/stack/accounts.js';
import { importCsv } from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';

const SEARCH_LABEL = 'Search spare parts and products';

async function openSearch(backend, openPhone) {
  await importCsv(backend, 'products', [
    'materialNumber,name,category',
    '558.103.00.1,Spülkasten Lagora,Cisterns',
    '558.204.00.1,Brausearmatur Tessin,Showers',
  ]);
  await importCsv(backend, 'spare-parts', [
    'partNumber,name,materialNumber',
    '551.310.00.1,Schwimmerventil,558.103.00.1',
    '551.320.00.1,Heberglocke,558.103.00.1',
    '551.330.00.1,Umstellknopf,558.204.00.1',
  ]);
  const phone = await openPhone(await registerOwner(backend));
  await phone.getTab('Products').click();
  return phone;
}

test('acceptance check 5: one character is rejected, and a material number finds its parts', async ({
  backend,
  openPhone,
}) => {
  const phone = await openSearch(backend, openPhone);

  await phone.getField(SEARCH_LABEL).fill('5');
  await expect(phone.getText('Enter at least 2 characters.')).toBeVisible();

  await phone.getField(SEARCH_LABEL).fill('558.103.00.1');
  await expect(
    phone.getButton(/Schwimmerventil.*551\.310\.00\.1.*Fits Spülkasten Lagora/),
  ).toBeVisible();
  await expect(phone.getButton(/Heberglocke/)).toBeVisible();
  await expect(phone.getButton(/Umstellknopf/)).toBeHidden();
});

test('an earlier search with a trade word and a typo finds the same offline after a restart', async ({
  backend,
  openPhone,
}) => {
  const phone = await openSearch(backend, openPhone);
  const resultRow = phone.getButton(/Schwimmerventil.*Fits Spülkasten Lagora/);
  await phone.getField(SEARCH_LABEL).fill('lagira fill valve');
  await resultRow.waitFor();
  await phone.page.waitForFunction(() =>
    localStorage['fitterly.catalogSnapshot']?.includes('etag'),
  );
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.getTab('Products').click();

  await phone.getField(SEARCH_LABEL).fill('lagira fill valve');

  await expect(phone.getText('Searching only what is on this phone.')).toBeVisible();
  await expect(resultRow).toBeVisible();
});
