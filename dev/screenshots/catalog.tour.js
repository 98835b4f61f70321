import { createInputFile, importCsv } from '../../e2e/support/catalog.js';
import { test } from '../../e2e/support/fixtures.js';
import { capturePage } from './captureScreen.js';

test.use({ isSeeded: true });

const PRODUCT_LINES = [
  'Artikelnummer;Bezeichnung;EAN;Listenpreis',
  '49010100;Eckventil mit Rückflussverhinderer;;24,90',
  '49010200;Geräteventil;;31,50',
  '49010300;Brauseschlauch 1,60 m;4.00518E+12;18,00',
  '49010400;Handbrause;9521234500019;42,00',
  '49010500;;;12,00',
];

const FILE_NAMES = [
  '41010200_care_instructions.pdf',
  '41010200_dimensions.dwg',
  '42010300.jpg',
  '42010300_installation.mp4',
  '44010100.rfa',
  '44010100_44020100_data_sheet.pdf',
  'IMG_41020100.jpg',
  'Price list 2027.pdf',
];

test('back-office products', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Products');
  await backOffice.getRow('41010100').waitFor();
  await capturePage(backOffice, 'products');

  await backOffice.getRow('41110100').click();
  for (const tabName of ['Specifications', 'Pictures', 'Files', 'Serial numbers', 'Spare parts']) {
    await backOffice.getByRole('tab', new RegExp(`^${tabName}`)).click();
    await capturePage(backOffice, `product-${tabName.toLowerCase().replace(' ', '-')}`);
  }

  await backOffice.getButton('Add spare part').click();
  await backOffice.getByRole('combobox', /^Spare part/).fill('cartridge');
  await capturePage(backOffice, 'product-add-spare-part');
  await backOffice.page.keyboard.press('Escape');
  await backOffice.getButton('Back').click();

  await backOffice.getRow('Aerator M22').getByRole('button', { name: 'Change position' }).click();
  await backOffice.getButton('Add position or period').click();
  await capturePage(backOffice, 'product-part-periods');
  await backOffice.getButton('Back').click();

  await backOffice.getLink('Edit').click();
  await backOffice.getButton('Save').waitFor();
  await capturePage(backOffice, 'product-edit');

  await backOffice.openMenuItem('Products');
  await backOffice.getLink('New product').click();
  await backOffice.getButton('Save').waitFor();
  await capturePage(backOffice, 'product-create');
});

test('back-office spare parts and serials', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Spare parts');
  await capturePage(backOffice, 'spare-parts');

  await backOffice.selectOption('Availability', 'Discontinued');
  await backOffice.page.waitForURL(/discontinued/);
  await backOffice.getRow('replaced by').first().getByRole('cell').first().click();
  await capturePage(backOffice, 'spare-part');

  await backOffice.getLink('Edit').click();
  await backOffice.getButton('Save').waitFor();
  await capturePage(backOffice, 'spare-part-edit');

  await backOffice.openMenuItem('Spare parts');
  await backOffice.getLink('New spare part').click();
  await backOffice.getButton('Save').waitFor();
  await capturePage(backOffice, 'spare-part-create');

  await backOffice.openMenuItem('Serial numbers');
  await capturePage(backOffice, 'serials');

  await backOffice.page.getByRole('cell').first().click();
  await backOffice.getButton('Save').waitFor();
  await capturePage(backOffice, 'serial-edit');

  await backOffice.openMenuItem('Serial numbers');
  await backOffice.getLink('New serial number').click();
  await backOffice.getButton('Save').waitFor();
  await capturePage(backOffice, 'serial-create');
});

test('back-office import', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Import');
  await capturePage(backOffice, 'import');

  await backOffice
    .getField('Choose file')
    .setInputFiles(createInputFile('ERP export.csv', PRODUCT_LINES.join('\n')));
  await backOffice.getByRole('table', /^First rows/).waitFor();
  await capturePage(backOffice, 'import-mapping');

  await backOffice.getButton('Save mapping and check rows').click();
  await backOffice.getButton('Import 2 products').waitFor();
  await capturePage(backOffice, 'import-preview');

  await backOffice.getButton('Import 2 products').click();
  await backOffice.getLink('Show products').waitFor();
  await capturePage(backOffice, 'import-result');

  for (const path of ['import-runs', 'import-mappings', 'import-keys']) {
    await backOffice.openPath(`/${path}`);
    await capturePage(backOffice, path);
  }
});

test('back-office file upload', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('File upload');
  await capturePage(backOffice, 'file-upload');

  await backOffice
    .getField('Choose files')
    .setInputFiles(FILE_NAMES.map((name) => createInputFile(name, name.repeat(40_000))));
  await backOffice.getButton('Upload 5 files').waitFor();
  await capturePage(backOffice, 'file-upload-matches');

  // This request is never forwarded, so the page shows every status at once.
  await backOffice.page.route('**/admin/products/42010300/media', () => {});
  await backOffice.getButton('Upload 5 files').click();
  await backOffice.getText('2 of 5 uploaded, 1 failed').waitFor();
  await capturePage(backOffice, 'file-upload-progress');
});

test('back-office imported files', async ({ backend, openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Imported files');
  await capturePage(backOffice, 'imported-files-empty');

  // No origin is allowed, so the URL fails without a request.
  await importCsv(backend, 'products', [
    'materialNumber,name,series,finish,pdf,video',
    '49020100,Wall-mounted basin mixer with long spout,Lumera,Chrome,care.pdf;data-sheet.pdf,https://cdn.aquellia.example/videos/installation/wall-mounted-mixer.webm',
    '49020200,Wall-mounted basin mixer with long spout,Lumera,Matte black,care.pdf;data-sheet.pdf,',
  ]);
  await backOffice.openMenuItem('File upload');
  await backOffice.getField('Choose files').setInputFiles(createInputFile('care.pdf'));
  await capturePage(backOffice, 'file-upload-awaited');
  await backOffice.getButton('Upload 1 file').click();
  await backOffice.getText('1 of 1 uploaded').waitFor();

  await backOffice.openMenuItem('Imported files');
  await capturePage(backOffice, 'imported-files');
});
