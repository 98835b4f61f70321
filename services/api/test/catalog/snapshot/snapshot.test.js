import { describe, expect, it, vi } from 'vitest';
import { catalogSnapshotSchema } from '../../../src/catalog/snapshot/catalog-snapshot.schemas.js';
import { CatalogSnapshotService } from '../../../src/catalog/snapshot/catalog-snapshot.service.js';
import { createUser } from '../../factories/accounts.js';
import { createProduct, createSparePart } from '../../factories/catalog.js';
import { createDraftNotice, createPublishedNotice } from '../../factories/safety-notices.js';
import {
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { sendRequest, uploadDrawing } from '../catalog-requests.js';

useTestServer();

async function getSnapshot(headers = {}) {
  return createClient(await createUser({ role: 'employee' }))
    .get('/catalog-snapshot')
    .set(headers);
}

function readRow(table, index) {
  return Object.fromEntries(Object.entries(table).map(([name, values]) => [name, values[index]]));
}

describe('GET /catalog-snapshot', () => {
  it('matches its documented schema for an empty catalog', async () => {
    const { body } = await getSnapshot();

    expect(catalogSnapshotSchema.parse(body).products.name).toEqual([]);
  });

  it('holds what the detail of a product shows', async () => {
    const specs = { Height: '160 mm', Flow: '5 l/min' };
    const product = await createProduct({
      ean: '9521000000018',
      series: 'Vela',
      finish: 'Chrome',
      specs,
    });
    const successor = await createSparePart({ name: 'New cartridge' });
    await createSparePart({
      products: [product],
      position: '7.1',
      validTo: '2009-12-07',
      successor,
    });
    await uploadDrawing(product);
    await createPublishedNotice(product);
    await createDraftNotice(product);
    const detail = await createClient(await createUser()).get(
      `/products/${product.materialNumber}`,
    );

    const snapshot = catalogSnapshotSchema.parse((await getSnapshot()).body);

    const productIndex = snapshot.products.id.indexOf(product.id);
    const row = readRow(snapshot.products, productIndex);
    const { materialNumber, ean, name, series, finish, updatedAt } = detail.body;
    expect(row).toMatchObject({ materialNumber, ean, name, series, finish, updatedAt });
    expect(row).toMatchObject({ specs: Object.entries(specs), documentCount: 1, videoCount: 0 });
    const fit = readRow(snapshot.fits, row.fitIndexes[0]);
    expect(fit).toMatchObject({ position: '7.1', validFrom: null, validTo: '2009-12-07' });
    const { successorIndex } = readRow(snapshot.spareParts, fit.sparePartIndex);
    expect(snapshot.spareParts.name[successorIndex]).toBe('New cartridge');
    expect(snapshot.safetyNotices).toEqual([{ ...detail.body.safetyNotices[0], productIndex }]);
  });

  it.each([
    [
      'a product is edited',
      200,
      (product) => sendRequest('patch', `products/${product.materialNumber}`, { name: 'Tap' }),
    ],
    [
      'a part is added',
      200,
      () => sendRequest('post', 'spare-parts', { partNumber: '1', name: 'Seal' }),
    ],
    ['a notice is published', 200, (product) => createPublishedNotice(product)],
    ['a synonym is added', 200, () => sendRequest('post', 'synonyms', { words: ['Hahn', 'Kran'] })],
    [
      'a serial is added',
      304,
      ({ materialNumber }) =>
        sendRequest('post', 'serials', { serial: 'AB123456', materialNumber }),
    ],
  ])(
    'answers an earlier ETag after %s with %i',
    async (description, expectedStatus, applyChange) => {
      const product = await createProduct();
      const { etag } = (await getSnapshot()).headers;
      await applyChange(product);

      const response = await getSnapshot({ 'If-None-Match': etag });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each([
    ['gzip, deflate', 'gzip'],
    ['identity', undefined],
  ])('answers Accept-Encoding %j with the encoding %s', async (accepted, expectedEncoding) => {
    const response = await getSnapshot({ 'Accept-Encoding': accepted });

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
    expect(response.body.formatVersion).toBe(1);
  });

  it('is built once for instances that load it at the same time', async () => {
    await createProduct();
    const { config, database, application } = testServer;
    const { searchIndexService, repository } = application.get(CatalogSnapshotService);
    const buildSpy = vi.spyOn(repository, 'buildDocument');

    const [first, second] = await sendConcurrentRequests(2, () =>
      new CatalogSnapshotService(config, database, searchIndexService, repository).getSnapshot(),
    );

    expect(second.etag).toBe(first.etag);
    expect(buildSpy).toHaveBeenCalledOnce();
  });
});

async function listVersions(materialNumbers) {
  return createClient(await createUser({ role: 'employee' }))
    .post('/products/versions')
    .send({ materialNumbers });
}

describe('POST /products/versions', () => {
  it('returns the same updatedAt as the product detail', async () => {
    const { materialNumber } = await createProduct({ materialNumber: '458.103.00.1' });
    const detail = await createClient(await createUser()).get(`/products/${materialNumber}`);

    const response = await listVersions([materialNumber]);

    expect(response.body.items).toEqual([{ materialNumber, updatedAt: detail.body.updatedAt }]);
  });

  it('omits an unknown material number', async () => {
    await createProduct();

    const response = await listVersions(['UNKNOWN']);

    expect(response.body.items).toEqual([]);
  });

  it('returns 400 for more than 100 material numbers', async () => {
    const response = await listVersions(Array(101).fill('M1'));

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors.materialNumbers).toContain('100');
  });
});
