import { expect, it } from 'vitest';
import { advanceClock, sendRequest, uploadDrawing } from '../catalog-requests.js';
import { createAdministrator } from '../../factories/accounts.js';
import { createProduct, createSparePart } from '../../factories/catalog.js';
import { getProduct, lookUpCode } from '../imports/import-requests.js';
import { createClient, useTestServer } from '../../support/test-server.js';

useTestServer();

const MARKER = { position: '2', x: 0.25, y: 0.5 };

async function createProductWithDrawing() {
  const product = await createProduct();
  await createSparePart({ products: [product], position: MARKER.position });
  return { product, drawing: await uploadDrawing(product) };
}

function setMarkers({ materialNumber }, { id }, markers, isExplodedDrawing) {
  const path = `products/${materialNumber}/exploded-drawing`;
  return sendRequest('put', path, { mediaAssetId: id, markers, isExplodedDrawing });
}

async function getExplodedDrawing({ materialNumber }) {
  return (await getProduct(materialNumber)).explodedDrawing;
}

it('returns no exploded drawing until it has markers', async () => {
  const { product } = await createProductWithDrawing();

  expect(await getExplodedDrawing(product)).toBeNull();
});

it('returns the markers in the lookup, and advances updatedAt', async () => {
  const { product, drawing } = await createProductWithDrawing();
  const updatedAt = advanceClock();

  await setMarkers(product, drawing, [MARKER]);

  expect((await lookUpCode(product.materialNumber)).product).toMatchObject({
    explodedDrawing: { url: drawing.url, markers: [MARKER] },
    updatedAt,
  });
});

it('accepts several markers for one position', async () => {
  const { product, drawing } = await createProductWithDrawing();
  const markers = [MARKER, { ...MARKER, x: 0, y: 1 }];

  const response = await setMarkers(product, drawing, markers);

  expect(response.body).toMatchObject({ mediaAssetId: drawing.id, markers });
});

it('rounds coordinates to four digits', async () => {
  const { product, drawing } = await createProductWithDrawing();

  const response = await setMarkers(product, drawing, [{ ...MARKER, x: 1 / 3 }]);

  expect(response.body.markers[0].x).toBe(0.3333);
});

it('lists several drawings, each with its own markers or none', async () => {
  const { product, drawing } = await createProductWithDrawing();
  const markedDrawing = await uploadDrawing(product);
  await setMarkers(product, markedDrawing, [MARKER]);

  await setMarkers(product, drawing, []);

  expect(await getProduct(product.materialNumber)).toMatchObject({
    explodedDrawings: [
      { url: drawing.url, markers: [] },
      { url: markedDrawing.url, markers: [MARKER] },
    ],
    explodedDrawing: { url: markedDrawing.url },
  });
});

it('makes an exploded drawing an ordinary one again', async () => {
  const { product, drawing } = await createProductWithDrawing();
  await setMarkers(product, drawing, [MARKER]);

  await setMarkers(product, drawing, [MARKER], false);

  expect(await getProduct(product.materialNumber)).toMatchObject({
    explodedDrawings: [],
    media: [{ id: drawing.id }],
  });
});

it('removes the exploded drawing with its file', async () => {
  const { product, drawing } = await createProductWithDrawing();
  await setMarkers(product, drawing, [MARKER]);

  await sendRequest('delete', `products/${product.materialNumber}/media/${drawing.id}`);

  expect(await getExplodedDrawing(product)).toBeNull();
});

it.each([
  ['markers.1.position', [MARKER, { ...MARKER, position: '9' }]],
  ['markers.0.x', [{ ...MARKER, x: 1.01 }]],
  ['markers.0.y', [{ ...MARKER, y: -0.01 }]],
  ['markers', Array(201).fill(MARKER)],
])('refuses an invalid %s, and keeps the stored markers', async (fieldName, markers) => {
  const { product, drawing } = await createProductWithDrawing();
  await setMarkers(product, drawing, [MARKER]);

  const response = await setMarkers(product, drawing, markers);

  expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  expect((await getExplodedDrawing(product)).markers).toEqual([MARKER]);
});

it("refuses another product's drawing", async () => {
  const { product } = await createProductWithDrawing();

  const response = await setMarkers(product, await uploadDrawing(await createProduct()), [MARKER]);

  expect(response.body.fieldErrors).toHaveProperty('mediaAssetId');
});

it('refuses a drawing that is not an image', async () => {
  const { product } = await createProductWithDrawing();
  const { body: cadFile } = await createClient(await createAdministrator())
    .post(`/admin/products/${product.materialNumber}/media`)
    .field({ kind: 'drawing', title: 'CAD' })
    .attach('file', Buffer.from('AC1032'), 'drawing.dwg');

  const response = await setMarkers(product, cadFile, [MARKER]);

  expect(response.body.fieldErrors.mediaAssetId).toContain('PNG, JPEG or WebP');
});

it('lists the positions in numeric order, with the current part first', async () => {
  const product = await createProduct();
  const fit = { products: [product], position: '10' };
  const successor = await createSparePart({ ...fit, partNumber: 'Z1', name: 'Seal' });
  await createSparePart({ ...fit, name: 'Seal, type A', successor });
  await createSparePart({ ...fit, name: 'Lever', position: '2' });
  await createSparePart({ ...fit, name: 'Grease', position: null });

  const response = await sendRequest('get', `products/${product.materialNumber}/exploded-drawing`);

  expect(response.body.positions).toEqual([
    { position: '2', partNames: ['Lever'] },
    { position: '10', partNames: ['Seal', 'Seal, type A'] },
  ]);
});
