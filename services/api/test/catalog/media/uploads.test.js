import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import { createProduct, createSparePart } from '../../factories/catalog.js';
import { getFileStatus, sendRequest } from '../catalog-requests.js';
import { getProduct } from '../imports/import-requests.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

const IFC_CONTENT = Buffer.from('ISO-10303-21;');

function createPng(width = 40) {
  return sharp({ create: { width, height: 20, channels: 3, background: 'blue' } })
    .png()
    .toBuffer();
}

async function uploadFile(method, path, content, fileName, fields = {}) {
  const client = createClient(await createAdministrator());
  return client[method](`/admin/${path}`).field(fields).attach('file', content, fileName);
}

function uploadMedia(materialNumber, kind, fileName, content = IFC_CONTENT) {
  return uploadFile('post', `products/${materialNumber}/media`, content, fileName, {
    kind,
    title: 'Größe M',
  });
}

async function getImageMetadata(url) {
  return sharp((await createClient().get(url)).body).metadata();
}

async function listStoredFiles() {
  const entries = await readdir(testServer.config.storageDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

it('lists an uploaded media file with its product', async () => {
  const { materialNumber } = await createProduct();

  await uploadMedia(materialNumber, 'bim', 'Model.IFC');

  expect((await getProduct(materialNumber)).media).toMatchObject([
    {
      kind: 'bim',
      title: 'Größe M',
      url: expect.stringMatching(/\.ifc$/),
      sizeBytes: IFC_CONTENT.length,
    },
  ]);
});

it('serves an uploaded media file unchanged', async () => {
  const { body } = await uploadMedia((await createProduct()).materialNumber, 'bim', 'model.ifc');

  const response = await fetch(`${testServer.url}${body.url}`);

  expect(await response.text()).toBe(IFC_CONTENT.toString());
});

it('refuses a video with the extension of a document', async () => {
  const response = await uploadMedia((await createProduct()).materialNumber, 'video', 'clip.pdf');

  expect(response.body.code).toBe('INVALID_FILE');
});

it('keeps no file for an unknown product', async () => {
  const previousFiles = await listStoredFiles();

  const response = await uploadMedia('UNKNOWN', 'bim', 'model.ifc');

  expect(response.body.code).toBe('PRODUCT_NOT_FOUND');
  expect(await listStoredFiles()).toEqual(previousFiles);
});

it('deletes the file of a deleted media asset', async () => {
  const { materialNumber } = await createProduct();
  const { body } = await uploadMedia(materialNumber, 'bim', 'model.ifc');

  await createClient(await createAdministrator()).delete(
    `/admin/products/${materialNumber}/media/${body.id}`,
  );
  await runQueuedJobs();

  expect((await createClient().get(body.url)).status).toBe(404);
});

it('scales a product image down to 1,600 pixels', async () => {
  const { materialNumber } = await createProduct();
  await uploadFile('post', `products/${materialNumber}/images`, await createPng(3200), 'front.png');

  const { imageUrls } = await getProduct(materialNumber);

  expect(await getImageMetadata(imageUrls[0])).toMatchObject({ format: 'jpeg', width: 1600 });
});

it.each([
  ['text', 'not an image'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s that is named as a JPEG', async (description, content) => {
  const { materialNumber } = await createProduct();

  const response = await uploadFile(
    'post',
    `products/${materialNumber}/images`,
    Buffer.from(content),
    'front.jpg',
  );

  expect(response.body.code).toBe('INVALID_FILE');
});

it("shows a spare part's newest image with its product", async () => {
  const product = await createProduct();
  const path = `spare-parts/${(await createSparePart({ products: [product] })).partNumber}/image`;
  await uploadFile('put', path, await createPng(), 'old.png');

  const { body } = await uploadFile('put', path, await createPng(), 'new.png');

  expect((await getProduct(product.materialNumber)).spareParts[0].imageUrl).toBe(body.imageUrl);
});

it.each([
  ['a truncated picture', 'drawing', 'view.png', async () => (await createPng()).subarray(0, 70)],
  ['a web page', 'pdf', 'manual.pdf', () => Buffer.from('\n<!DOCTYPE html><title>Sign in')],
])('refuses %s as a %s', async (description, kind, fileName, createContent) => {
  const { materialNumber } = await createProduct();

  const response = await uploadMedia(materialNumber, kind, fileName, await createContent());

  expect(response.body.code).toBe('INVALID_FILE');
});

it.each([
  [4096, { format: 'png', width: 4096 }],
  [9000, { format: 'jpeg', width: 4096 }],
])('stores a drawing of %i pixels as %j', async (width, expectedMetadata) => {
  const { materialNumber } = await createProduct();

  const { body } = await uploadMedia(materialNumber, 'drawing', 'view.png', await createPng(width));

  expect(await getImageMetadata(body.url)).toMatchObject(expectedMetadata);
});

it('stores one file for the products in sharedWith', async () => {
  const [first, second] = [await createProduct(), await createProduct()];

  const { body } = await uploadFile(
    'post',
    `products/${first.materialNumber}/images`,
    await createPng(),
    'front.png',
    { sharedWith: second.materialNumber },
  );

  expect((await getProduct(second.materialNumber)).imageUrls).toEqual([body.url]);
});

it('stores an upload once for a repeated Idempotency-Key', async () => {
  const { materialNumber } = await createProduct();
  const client = createClient(await createAdministrator());
  const content = await createPng();
  const sendUpload = () =>
    client
      .post(`/admin/products/${materialNumber}/images`)
      .set('Idempotency-Key', 'upload-1')
      .attach('file', content, 'front.png');
  await sendUpload();
  const previousFiles = await listStoredFiles();

  const { body } = await sendUpload();

  expect((await getProduct(materialNumber)).imageUrls).toEqual([body.url]);
  expect(await listStoredFiles()).toEqual(previousFiles);
});

describe('a thumbnail', () => {
  async function createProductWithImage() {
    const path = `products/${(await createProduct()).materialNumber}`;
    await uploadFile('post', `${path}/images`, await createPng(1600), 'front.png');
    return (await sendRequest('get', path)).body;
  }

  it("is the imageUrl of a product's summary", async () => {
    const { imageUrl } = await createProductWithImage();

    expect(await getImageMetadata(imageUrl)).toMatchObject({ format: 'jpeg', width: 320 });
  });

  it('is the thumbnailUrl of a spare part', async () => {
    const path = `spare-parts/${(await createSparePart()).partNumber}`;
    await uploadFile('put', `${path}/image`, await createPng(800), 'part.png');

    const { body } = await sendRequest('get', path);

    expect(await getImageMetadata(body.thumbnailUrl)).toMatchObject({ width: 320 });
  });

  it('is deleted with its picture', async () => {
    const { materialNumber, imageUrl } = await createProductWithImage();
    await getFileStatus(imageUrl);

    await sendRequest('delete', `products/${materialNumber}`);
    await runQueuedJobs();

    expect(await getFileStatus(imageUrl)).toBe(404);
  });

  it('does not exist for a file that is no picture', async () => {
    const { body } = await uploadMedia((await createProduct()).materialNumber, 'bim', 'model.ifc');

    expect(await getFileStatus(body.url.replace('files', 'thumbnails'))).toBe(404);
  });
});
