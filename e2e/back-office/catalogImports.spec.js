import { readFile, utimes, writeFile } from 'node:fs/promises';
import { registerOwner } from '../../dev/stack/accounts.js';
import {
  createInputFile,
  createPngInputFile,
  fetchProduct,
  generateCatalogNumber,
} from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';

async function selectCsvFile(backOffice, lines, encoding = 'utf8') {
  await backOffice.openMenuItem('Import');
  const file = createInputFile('products.csv', Buffer.from(lines.join('\r\n'), encoding));
  await backOffice.getField('Choose file').setInputFiles(file);
}

async function confirmImport(backOffice) {
  await backOffice.getButton('Import 1 product').click();
  await backOffice.getByRole('heading', 'Import finished').waitFor();
}

test('an imported product with an uploaded drawing reaches the app', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const materialNumber = generateCatalogNumber();
  const backOffice = await openBackOffice();
  await selectCsvFile(backOffice, [
    'Material number;Name;spec:Flow rate',
    `${materialNumber};Bidet mixer;5 l/min`,
  ]);
  await confirmImport(backOffice);
  await backOffice.getLink('Show products').click();
  await backOffice.page.getByPlaceholder('Material number, name or EAN').fill(materialNumber);
  await backOffice.page.waitForURL(new RegExp(materialNumber));
  await backOffice.getRow(materialNumber).click();
  await backOffice.getByRole('tab', 'Files (0)').click();
  await backOffice
    .getField('Choose files')
    .setInputFiles(await createPngInputFile('dimensions.png', 900));
  await backOffice.getButton('Upload 1 file').click();
  await backOffice.getLink('Dimensions').waitFor();

  const phone = await openPhone(await registerOwner(backend));
  await phone.getTab('Scan').click();
  await phone.scanCode(materialNumber);

  await expect(phone.getHeading('Bidet mixer')).toBeVisible();
  await expect(phone.getText('5 l/min')).toBeVisible();
  await phone.getTab('Files').click();
  await phone.getButton(/^Dimensions/).click();
  await expect(phone.getByRole('img', 'Dimensions')).toHaveJSProperty('naturalWidth', 900);
});

test('a Windows-1252 export with its own headers imports through a mapping', async ({
  backend,
  openBackOffice,
}) => {
  const materialNumber = generateCatalogNumber();
  const backOffice = await openBackOffice();
  await selectCsvFile(
    backOffice,
    ['Artikelnummer;Bezeichnung;Serie', `${materialNumber};Spültisch<br />hoch;Nova`],
    'latin1',
  );
  await backOffice.getText(/The file is not utf-8 text/).waitFor();

  await backOffice.selectOption('Encoding', 'Western European (Windows-1252)');
  await backOffice.getButton('Save mapping and check rows').click();
  await confirmImport(backOffice);

  expect(await fetchProduct(backend, materialNumber)).toMatchObject({
    name: 'Spültisch hoch',
    series: 'Nova',
  });
});

test('a file that changed after its dry run is not imported', async ({ openBackOffice }) => {
  const filePath = test.info().outputPath('products.csv');
  await writeFile(filePath, `materialNumber,name\n${generateCatalogNumber()},Hand shower`);
  await utimes(filePath, 1, 1);
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Import');
  await backOffice.getField('Choose file').setInputFiles(filePath);
  await backOffice.getButton('Import 1 product').waitFor();

  await writeFile(filePath, 'materialNumber,name');
  await backOffice.getButton('Import 1 product').click();

  await expect(backOffice.getText(/^The file was changed or moved/)).toBeVisible();
});

test('a list leads to the template of its own import', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Serial numbers');
  await backOffice.getLink('Import').click();

  const [download] = await Promise.all([
    backOffice.page.waitForEvent('download'),
    backOffice.getButton('Template').click(),
  ]);

  expect(download.suggestedFilename()).toBe('serials-template.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /serial.materialNumber.productionDate/,
  );
});
