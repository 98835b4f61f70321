import {
  createInputFile,
  createPngInputFile,
  createProduct,
  fetchProduct,
} from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';

const MEDIA_ROUTE = '**/admin/products/*/media';

async function selectFiles(backOffice, files) {
  await backOffice.openMenuItem('File upload');
  await backOffice.getField('Choose files').setInputFiles(files);
}

async function dropFiles({ page }, files) {
  const dataTransfer = await page.evaluateHandle(
    (entries) => {
      const transfer = new DataTransfer();
      entries.forEach(([name, bytes]) =>
        transfer.items.add(new File([new Uint8Array(bytes)], name)),
      );
      return transfer;
    },
    files.map(({ name, buffer }) => [name, [...buffer]]),
  );
  await page.getByText('Drop files or a folder here').dispatchEvent('drop', { dataTransfer });
}

async function listMediaTitles(backend, materialNumber) {
  const { media } = await fetchProduct(backend, materialNumber);
  return media.map(({ title }) => title);
}

test('dropped files go to the products that their names match', async ({
  backend,
  openBackOffice,
}) => {
  const firstNumber = await createProduct(backend);
  const secondNumber = await createProduct(backend);
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('File upload');

  await dropFiles(backOffice, [
    await createPngInputFile(`${firstNumber}.png`),
    createInputFile(`${firstNumber}_care_instructions.pdf`),
    createInputFile(`${secondNumber}.ifc`),
    createInputFile('price list.pdf'),
  ]);
  await backOffice.getButton('Upload 3 files').click();
  await backOffice.getText('3 of 3 uploaded').waitFor();

  expect(await fetchProduct(backend, firstNumber)).toMatchObject({
    images: [expect.anything()],
    media: [{ kind: 'pdf', title: 'Care instructions' }],
  });
  expect(await fetchProduct(backend, secondNumber)).toMatchObject({ media: [{ kind: 'bim' }] });
  await expect(backOffice.getRow('price list.pdf')).toContainText('no known material number');
});

test('an unmatched file can be given products, a type and a title', async ({
  backend,
  openBackOffice,
}) => {
  const materialNumbers = [await createProduct(backend), await createProduct(backend)];
  const backOffice = await openBackOffice();
  await selectFiles(backOffice, [createInputFile('model.xyz')]);

  for (const materialNumber of materialNumbers) {
    await backOffice.getByRole('combobox', 'Products').fill(materialNumber);
    await backOffice.getByRole('option', `${materialNumber} Angle valve`).click();
  }
  await backOffice.selectOption('Type', 'BIM file');
  await backOffice.getField('Title').fill('Point cloud');
  await backOffice.getButton('Upload 1 file').click();
  await backOffice.getText('2 of 2 uploaded').waitFor();

  for (const materialNumber of materialNumbers) {
    expect(await listMediaTitles(backend, materialNumber)).toEqual(['Point cloud']);
  }
});

test('an ambiguous file name offers only the products that it matches', async ({
  backend,
  openBackOffice,
}) => {
  const materialNumbers = [await createProduct(backend), await createProduct(backend)];
  await createProduct(backend);
  const backOffice = await openBackOffice();
  await selectFiles(backOffice, [createInputFile(`${materialNumbers.join('_')}.pdf`)]);
  await expect(backOffice.getButton('Upload 0 files')).toBeDisabled();

  await backOffice.getByRole('combobox', 'Products').click();

  await expect(backOffice.page.getByRole('option')).toHaveText(
    materialNumbers.map((materialNumber) => `${materialNumber} Angle valve`),
  );
});

test('more files than one request can match are uploaded in name order', async ({
  backend,
  openBackOffice,
}) => {
  const materialNumber = await createProduct(backend);
  const titles = ['Sheet', ...Array.from({ length: 100 }, (value, index) => `Sheet ${index + 2}`)];
  const backOffice = await openBackOffice();
  await selectFiles(
    backOffice,
    titles.toReversed().map((title) => createInputFile(`${materialNumber} ${title}.pdf`)),
  );

  await backOffice.getButton('Upload 101 files').click();
  await backOffice.openMenuItem('Administrators');

  await expect
    .poll(() => listMediaTitles(backend, materialNumber), { timeout: 120_000 })
    .toEqual(titles);
});

test('a refused file shows its reason and does not block the others', async ({
  backend,
  openBackOffice,
}) => {
  const materialNumber = await createProduct(backend);
  const backOffice = await openBackOffice();
  await selectFiles(backOffice, [
    createInputFile(`${materialNumber}_blank.pdf`, ''),
    createInputFile(`${materialNumber}_manual.pdf`),
  ]);

  await backOffice.getButton('Upload 2 files').click();

  await expect(backOffice.getText('1 of 2 uploaded, 1 failed')).toBeVisible();
  await expect(backOffice.getRow('blank.pdf')).toContainText('is empty');
});

test('cancelling a running upload starts the next one', async ({ backend, openBackOffice }) => {
  const materialNumber = await createProduct(backend);
  const backOffice = await openBackOffice();
  // The first request is never sent on, so its upload stays at 0%.
  await backOffice.page.route(MEDIA_ROUTE, (route) => route.continue());
  await backOffice.page.route(MEDIA_ROUTE, () => {}, { times: 1 });
  await selectFiles(backOffice, [
    createInputFile(`${materialNumber}_first.pdf`),
    createInputFile(`${materialNumber}_second.pdf`),
  ]);
  await Promise.all([
    backOffice.page.waitForRequest(MEDIA_ROUTE),
    backOffice.getButton('Upload 2 files').click(),
  ]);

  await backOffice.getRow('Uploading… 0%').getByRole('button', { name: 'Cancel' }).click();

  await backOffice.getText('1 of 1 uploaded').waitFor();
  expect(await listMediaTitles(backend, materialNumber)).toEqual(['Second']);
});

test('a picture that is moved to the front becomes the main picture', async ({
  backend,
  openBackOffice,
}) => {
  const materialNumber = await createProduct(backend);
  const backOffice = await openBackOffice();
  await backOffice.openPath(`/products/${materialNumber}/show/pictures`);
  await backOffice
    .getField('Choose pictures')
    .setInputFiles([
      await createPngInputFile('a.png', 500),
      await createPngInputFile('b.png', 700),
    ]);

  await backOffice.getByRole('group', 'Picture 2').getByLabel('Move left').click();

  await expect(backOffice.getByRole('img', 'Picture')).toHaveJSProperty('naturalWidth', 700);
});

test('a stored file can be renamed and deleted', async ({ backend, openBackOffice }) => {
  const materialNumber = await createProduct(backend);
  const backOffice = await openBackOffice();
  await backOffice.openPath(`/products/${materialNumber}/show/files`);
  await backOffice.getField('Choose files').setInputFiles(createInputFile('manual.pdf'));
  await backOffice.getButton('Upload 1 file').click();

  await backOffice.getButton('Change').click();
  await backOffice.getField('Title').fill('Service manual');
  await backOffice.saveForm();
  await backOffice.getRow('Service manual').getByRole('button', { name: 'Delete' }).click();
  await backOffice.getButton('Delete').click();

  await expect(backOffice.getByRole('tab', 'Files (0)')).toBeVisible();
});
