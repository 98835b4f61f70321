import { describe, expect, it } from 'vitest';
import { createProduct, createSparePart } from '../../factories/catalog.js';
import { getProduct } from '../imports/import-requests.js';
import { runQueuedJobs, useTestServer } from '../../support/test-server.js';
import {
  advanceClock,
  getFileStatus,
  sendRequest,
  uploadDrawing,
  uploadPng,
} from '../catalog-requests.js';

useTestServer();

function updateMediaAsset({ materialNumber }, { id }, changes) {
  return sendRequest('patch', `products/${materialNumber}/media/${id}`, changes);
}

it('retitles a media file, and advances updatedAt', async () => {
  const product = await createProduct();
  const drawing = await uploadDrawing(product);
  const updatedAt = advanceClock();

  await updateMediaAsset(product, drawing, { title: 'Exploded view' });

  expect(await getProduct(product.materialNumber)).toMatchObject({
    media: [{ kind: 'drawing', title: 'Exploded view' }],
    updatedAt,
  });
});

it('refuses the kind video for a PNG file', async () => {
  const product = await createProduct();

  const response = await updateMediaAsset(product, await uploadDrawing(product), { kind: 'video' });

  expect(response.body.fieldErrors).toHaveProperty('kind');
  expect((await getProduct(product.materialNumber)).media[0].kind).toBe('drawing');
});

it("returns 404 for another product's media file", async () => {
  const drawing = await uploadDrawing(await createProduct());

  const response = await updateMediaAsset(await createProduct(), drawing, { title: 'Other' });

  expect(response.status).toBe(404);
});

describe.each(['images', 'media'])('the order of %s', (collection) => {
  async function createFiles() {
    const productPath = `products/${(await createProduct()).materialNumber}`;
    const fields = { kind: 'drawing', title: 'Drawing' };
    const addFile = async () =>
      (await uploadPng('post', `${productPath}/${collection}`, fields)).id;
    return { productPath, addFile, ids: [await addFile(), await addFile()] };
  }

  it('can be set, and a later upload comes last', async () => {
    const { productPath, addFile, ids } = await createFiles();

    await sendRequest('put', `${productPath}/${collection}/order`, { ids: ids.toReversed() });
    const lastId = await addFile();

    const { body: product } = await sendRequest('get', productPath);
    expect(product[collection].map((file) => file.id)).toEqual([ids[1], ids[0], lastId]);
  });

  it('must list each file', async () => {
    const { productPath, ids } = await createFiles();

    const response = await sendRequest('put', `${productPath}/${collection}/order`, {
      ids: [ids[0], ids[0]],
    });

    expect(response.body.fieldErrors).toHaveProperty('ids');
  });
});

it("deletes a spare part's picture", async () => {
  const path = `spare-parts/${(await createSparePart()).partNumber}/image`;
  const { imageUrl } = await uploadPng('put', path);

  const response = await sendRequest('delete', path);
  await runQueuedJobs();

  expect(response.body.imageUrl).toBeNull();
  expect(await getFileStatus(imageUrl)).toBe(404);
});
