import { describe, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import { createClient, useTestServer } from '../../support/test-server.js';

useTestServer();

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
