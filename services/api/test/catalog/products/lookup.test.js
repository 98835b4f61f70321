import { describe, expect, it } from 'vitest';
import { lookupResultSchema } from '../../../src/catalog/products/products.schemas.js';
import { createUser } from '../../factories/accounts.js';
import { createProduct, createSerial, createSparePart } from '../../factories/catalog.js';
import { createClient, useTestServer } from '../../support/test-server.js';
import { sendRequest, uploadDrawing, uploadPng } from '../catalog-requests.js';

useTestServer();

async function lookUpProduct(query) {
  return createClient(await createUser({ role: 'employee' }))
    .get('/products/lookup')
    .query(query);
}

describe('GET /products/lookup', () => {
  it('compares GTINs as 14 digits', async () => {
    const product = await createProduct({ ean: '0952000000019' });

    const response = await lookUpProduct({ code: '952000000019', gtin: '00952000000019' });

    expect(response.body).toMatchObject({
      product: { materialNumber: product.materialNumber },
      serialRecord: null,
      alternativeProducts: [],
    });
  });

  it('finds a serial typed in lowercase with spaces and hyphens', async () => {
    const product = await createProduct();
    await createSerial({ product, serial: 'AB123456', productionDate: '2026-11-03' });

    const response = await lookUpProduct({ code: 'ab-123 456' });

    expect(response.body.serialRecord).toEqual({
      serial: 'AB123456',
      materialNumber: product.materialNumber,
      productionDate: '2026-11-03',
    });
  });

  it('finds a material number typed without its dots', async () => {
    await createProduct({ materialNumber: '458.103.00.1' });

    const response = await lookUpProduct({ code: '458103001' });

    expect(response.body.product.materialNumber).toBe('458.103.00.1');
  });

  it('prefers a serial to an equal material number', async () => {
    await createProduct({ materialNumber: 'X7700123' });
    const product = await createProduct();
    await createSerial({ product, serial: 'X7700123' });

    const response = await lookUpProduct({ code: 'X7700123' });

    expect(response.body.product.materialNumber).toBe(product.materialNumber);
  });

  it('finds a numeric serial that is also a valid but unknown GTIN', async () => {
    await createSerial({ serial: '9520000000073' });

    const response = await lookUpProduct({ code: '9520000000073', gtin: '09520000000073' });

    expect(response.body.serialRecord.serial).toBe('9520000000073');
  });

  it('lists the other products that share the GTIN', async () => {
    await createProduct({ ean: '9520000000028' });
    await createProduct({ ean: '9520000000028', name: 'Basin mixer set' });

    const response = await lookUpProduct({ gtin: '09520000000028' });

    expect(response.body.alternativeProducts).toMatchObject([{ name: 'Basin mixer set' }]);
  });

  it('picks among the products of one GTIN by serial', async () => {
    await createProduct({ ean: '9520000000035' });
    const product = await createProduct({ ean: '9520000000035' });
    const { serial } = await createSerial({ product });

    const response = await lookUpProduct({ gtin: '09520000000035', serial });

    expect(response.body).toMatchObject({
      product: { materialNumber: product.materialNumber },
      alternativeProducts: [],
    });
  });

  it('never identifies a product by a serial that came with another GTIN', async () => {
    const { serial } = await createSerial();

    const response = await lookUpProduct({
      code: `010952000000004221${serial}`,
      gtin: '09520000000042',
      serial,
    });

    expect([response.status, response.body.code]).toEqual([404, 'PRODUCT_NOT_FOUND']);
  });

  it('names the code parameter when the query is empty', async () => {
    const response = await lookUpProduct({ code: '', gtin: '', serial: '' });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['code']);
  });
});

describe('GET /products/:materialNumber', () => {
  it('returns the current successor of a discontinued part', async () => {
    const product = await createProduct();
    const currentPart = await createSparePart();
    const intermediatePart = await createSparePart({ successor: currentPart });
    await createSparePart({ products: [product], position: '4.1', successor: intermediatePart });

    const response = await createClient(await createUser()).get(
      `/products/${product.materialNumber}`,
    );

    expect(response.body.spareParts).toMatchObject([
      { position: '4.1', successor: { partNumber: currentPart.partNumber } },
    ]);
  });

  it('treats leading zeros as significant', async () => {
    await createProduct({ materialNumber: '04400100' });

    const response = await createClient(await createUser()).get('/products/4400100');

    expect(response.body.code).toBe('PRODUCT_NOT_FOUND');
  });
});

describe('the JSON text that the database builds', () => {
  it('has exactly the documented fields for a product without details', async () => {
    const { body } = await lookUpProduct({ code: (await createProduct()).materialNumber });

    expect(body).toEqual(lookupResultSchema.parse(body));
  });

  it('has exactly the documented fields for a product with all details', async () => {
    const product = await createProduct({ modelNumber: '77', specs: { Height: '90 mm' } });
    const path = `products/${product.materialNumber}`;
    await createProduct({ modelNumber: '77' });
    await createSparePart({
      products: [product],
      position: '1',
      validTo: '2020-01-01',
      successor: await createSparePart(),
    });
    await uploadPng('post', `${path}/images`);
    await sendRequest('put', `${path}/exploded-drawing`, {
      mediaAssetId: (await uploadDrawing(product)).id,
      markers: [{ position: '1', x: 0, y: 1 }],
    });

    const { body } = await lookUpProduct({ code: (await createSerial({ product })).serial });

    expect(body).toEqual(lookupResultSchema.parse(body));
  });

  it('counts the picture of a part with two positions once', async () => {
    const [{ materialNumber }, { partNumber }] = [await createProduct(), await createSparePart()];
    const { imageUrl } = await uploadPng('put', `spare-parts/${partNumber}/image`);
    await sendRequest('put', `spare-parts/${partNumber}/products/${materialNumber}`, {
      placements: [{ position: '3.1' }, { position: '4.1' }],
    });

    const { body } = await lookUpProduct({ code: materialNumber });

    expect(body.product.imagesSizeBytes).toBe((await createClient().get(imageUrl)).body.length);
  });
});
