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
