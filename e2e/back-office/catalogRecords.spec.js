import {
  createPngInputFile,
  createProduct,
  fetchProduct,
  generateCatalogNumber,
  importCsv,
} from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';

function getSpecificationRow(backOffice, rowNumber) {
  return backOffice.getByRole('group', `Specification ${rowNumber}`);
}

async function addSpecification(backOffice, label, value) {
  await backOffice.getButton('Add specification').click();
  await backOffice.getField('Label').fill(label);
  await backOffice.getField('Value').fill(value);
}

async function selectSuggestion(backOffice, label, searchText) {
  await backOffice.getByRole('combobox', new RegExp(`^${label}`)).fill(searchText);
  await backOffice.getByRole('option', new RegExp(searchText)).click();
}

/** Resolves to the part number, whose slash must be encoded in every URL. */
async function createSparePart(backend, fields) {
  const partNumber = `9/${generateCatalogNumber()}`;
  await backend.administrator.api.post('/admin/spare-parts', {
    partNumber,
    name: 'Spindle',
    ...fields,
  });
  return partNumber;
}

test('a new product keeps its category and the order of its specifications', async ({
  backend,
  openBackOffice,
}) => {
  const materialNumber = `12/${generateCatalogNumber()}`;
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Products');
  await backOffice.getLink('New product').click();
  await backOffice.getByRole('textbox', 'Material number').fill(materialNumber);
  await backOffice.getField('Name').fill('Garden tap');
  await backOffice.getByRole('combobox', 'Category').fill('Outdoor taps');
  await backOffice.getField('Name').click();
  await addSpecification(backOffice, 'Finish', 'Brass');
  await addSpecification(backOffice, 'Max. pressure', '10 bar');

  await getSpecificationRow(backOffice, 2).getByLabel('Move up').click();
  await backOffice.saveForm();

  await expect(backOffice.page.getByRole('rowheader')).toHaveText(['Max. pressure', 'Finish']);
  expect(await fetchProduct(backend, materialNumber)).toMatchObject({ category: 'Outdoor taps' });
});

test('the product list filters by category', async ({ backend, openBackOffice }) => {
  const category = `Series ${generateCatalogNumber()}`;
  const materialNumber = await createProduct(backend, { category });
  await createProduct(backend);
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Products');

  await selectSuggestion(backOffice, 'Category', category);

  await expect(backOffice.getRow('Angle valve')).toHaveText([new RegExp(materialNumber)]);
});

test("a part that is added to a product shows its position and period on the part's page", async ({
  backend,
  openBackOffice,
}) => {
  const materialNumber = await createProduct(backend, {
    materialNumber: `7/${generateCatalogNumber()}`,
  });
  const partNumber = await createSparePart(backend);
  const backOffice = await openBackOffice();
  await backOffice.openPath(`/products/${encodeURIComponent(materialNumber)}/show/spare-parts`);

  await backOffice.getButton('Add spare part').click();
  await selectSuggestion(backOffice, 'Spare part', partNumber);
  await backOffice.getField('Position').fill('4a');
  await backOffice.getField('Made before').fill('2019-06-01');
  await backOffice.getButton('Add').click();
  await backOffice.getLink('Spindle').click();

  await expect(backOffice.getRow(materialNumber)).toContainText(/4a.*Before 1 Jun 2019/);
});

test('a spare part takes a successor and a picture', async ({ backend, openBackOffice }) => {
  const successorNumber = await createSparePart(backend, { name: 'Steel spindle' });
  const backOffice = await openBackOffice();
  await backOffice.openPath(`/spare-parts/${encodeURIComponent(await createSparePart(backend))}`);

  await selectSuggestion(backOffice, 'Successor', successorNumber);
  await backOffice.saveForm();
  await backOffice.getField('Picture file').setInputFiles(await createPngInputFile('a.png', 500));

  await expect(backOffice.getLink(`Steel spindle (${successorNumber})`)).toBeVisible();
  await expect(backOffice.getByRole('img', 'Picture')).toHaveJSProperty('naturalWidth', 500);
});

test('the server filters, sorts and pages the serials', async ({ backend, openBackOffice }) => {
  const materialNumber = await createProduct(backend);
  const rows = Array.from(
    { length: 26 },
    (value, index) => `${materialNumber}X${10 + index},${materialNumber},${26 - index}.01.2026`,
  );
  await importCsv(backend, 'serials', [
    'serial,materialNumber,productionDate',
    `${materialNumber}Y,${await createProduct(backend)},`,
    ...rows,
  ]);
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Serial numbers');

  await selectSuggestion(backOffice, 'Product', materialNumber);
  await backOffice.getText('1-25 of 26').waitFor();
  await backOffice.getText('Production date').click();
  await backOffice.getRow(`${materialNumber}X35`).waitFor();
  await backOffice.getButton('Go to next page').click();

  await expect(backOffice.getRow(materialNumber)).toHaveText([/X10.*26 Jan 2026/]);
});
