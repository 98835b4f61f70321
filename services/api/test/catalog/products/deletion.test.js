import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createProduct, createSerial, createSparePart } from '../../factories/catalog.js';
import { getProduct, lookUpCode } from '../imports/import-requests.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import {
  advanceClock,
  getFileStatus,
  sendRequest,
  uploadDrawing,
  uploadPng,
} from '../catalog-requests.js';

useTestServer();

it('deletes a product with its stored files', async () => {
  const product = await createProduct();
  const image = await uploadPng('post', `products/${product.materialNumber}/images`);
  const drawing = await uploadDrawing(product);

  await sendRequest('delete', `products/${product.materialNumber}`);
  await runQueuedJobs();

  expect(await getProduct(product.materialNumber)).toBeUndefined();
  expect([await getFileStatus(image.url), await getFileStatus(drawing.url)]).toEqual([404, 404]);
});

it('keeps a product that has serials, and its files', async () => {
  const product = await createProduct();
  const drawing = await uploadDrawing(product);
  await createSerial({ product });

  const response = await sendRequest('delete', `products/${product.materialNumber}`);
  await runQueuedJobs();

  expect(response.status).toBe(409);
  expect(response.body).toEqual({
    code: 'RECORD_IN_USE',
    message: `Product ${product.materialNumber} cannot be deleted, because serials refer to it`,
  });
  expect(await getFileStatus(drawing.url)).toBe(200);
});

it('keeps a product that was scanned', async () => {
  const { materialNumber } = await createProduct();
  const scan = { id: randomUUID(), code: materialNumber, at: new Date() };
  await createClient(await createUser())
    .post('/scans')
    .send({ items: [scan] });

  const response = await sendRequest('delete', `products/${materialNumber}`);

  expect(response.body.message).toContain('because scans refer to it');
});

it('deletes a spare part with its picture, and advances updatedAt of its products', async () => {
  const product = await createProduct();
  const { partNumber } = await createSparePart({ products: [product] });
  const { imageUrl } = await uploadPng('put', `spare-parts/${partNumber}/image`);
  const updatedAt = advanceClock();

  await sendRequest('delete', `spare-parts/${partNumber}`);
  await runQueuedJobs();

  expect(await getProduct(product.materialNumber)).toMatchObject({ spareParts: [], updatedAt });
  expect(await getFileStatus(imageUrl)).toBe(404);
});

it("keeps a spare part that is another's successor", async () => {
  const successor = await createSparePart();
  await createSparePart({ successor });

  const response = await sendRequest('delete', `spare-parts/${successor.partNumber}`);

  expect(response.body.code).toBe('RECORD_IN_USE');
});

it('deletes a serial', async () => {
  const { serial } = await createSerial();

  await sendRequest('delete', `serials/${serial}`);

  expect((await lookUpCode(serial)).code).toBe('PRODUCT_NOT_FOUND');
});

it.each(['NO ACTION', 'RESTRICT'])('names any table with a %s foreign key', async (action) => {
  const { serial } = await createSerial();
  await testServer.database.sendQuery(`
    DROP TABLE IF EXISTS inspection_reports;
    CREATE TABLE inspection_reports (serial text REFERENCES serials ON DELETE ${action});
    INSERT INTO inspection_reports VALUES ('${serial}')`);

  const response = await sendRequest('delete', `serials/${serial}`);

  expect(response.body.message).toContain('because inspection reports refer to it');
});
