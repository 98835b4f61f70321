import { beforeEach, describe, expect, it } from 'vitest';
import { createProduct } from '../../factories/catalog.js';
import { testServer, useTestServer } from '../../support/test-server.js';
import { listAllItems, listNames, sendQuery, useEmptyCatalog } from './search-requests.js';

useTestServer();
useEmptyCatalog();

beforeEach(async () => {
  await createProduct({ name: 'Vela mixer', category: 'Taps' });
  await createProduct({ name: 'Arco mixer', category: 'Taps' });
  await createProduct({ name: 'Shower mixer' });
  await createProduct({
    name: 'Spülkasten',
    category: 'Cisterns',
    materialNumber: '458.103.00.1',
    ean: '9521000000018',
  });
});

describe('GET /products', () => {
  it.each(['458 103', '9521000000018', 'spuelkasten', 'kasten', 'cistern', 'Spülkastn'])(
    'finds a product by %j',
    async (q) => {
      expect(await listNames('/products', { q })).toEqual(['Spülkasten']);
    },
  );

  it('lists all products by name without a query', async () => {
    expect(await listNames('/products', { q: '', category: '', limit: 3 })).toEqual([
      'Arco mixer',
      'Shower mixer',
      'Spülkasten',
      'Vela mixer',
    ]);
  });

  it('pages through a category', async () => {
    expect(await listNames('/products', { category: 'Taps', limit: 1 })).toEqual([
      'Arco mixer',
      'Vela mixer',
    ]);
  });

  it('searches within a category', async () => {
    expect(await listNames('/products', { q: 'mixer', category: 'Taps', limit: 1 })).toEqual([
      'Vela mixer',
      'Arco mixer',
    ]);
  });

  it('returns 400 for a query of one character', async () => {
    const response = await sendQuery('/products', { q: 'm' });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty('q');
  });
});

describe('GET /product-categories', () => {
  it('lists each category with its count and the picture of one product', async () => {
    await testServer.database.executeStatement(
      `INSERT INTO product_images (product_id, url, size_bytes)
       SELECT id, '/files/vela.webp', 1 FROM products WHERE name = 'Vela mixer'`,
    );

    expect(await listAllItems('/product-categories', { limit: 1 })).toEqual([
      { name: 'Cisterns', productCount: 1, imageUrl: null },
      { name: 'Taps', productCount: 2, imageUrl: '/files/vela.webp' },
    ]);
  });

  it.each([
    [
      "UPDATE products SET category = 'Cisterns' WHERE name = 'Vela mixer'",
      { Cisterns: 2, Taps: 1 },
    ],
    [
      "UPDATE products SET category = 'Showers' WHERE category IS NULL",
      { Cisterns: 1, Showers: 1, Taps: 2 },
    ],
    ["UPDATE products SET category = NULL WHERE category = 'Taps'", { Cisterns: 1 }],
    ["UPDATE products SET name = 'Renamed'", { Cisterns: 1, Taps: 2 }],
    ["DELETE FROM products WHERE name <> 'Vela mixer'", { Taps: 1 }],
  ])('has the right counts after %s', async (sql, expectedCounts) => {
    await testServer.database.executeStatement(sql);

    const categories = await listAllItems('/product-categories', {});

    expect(categories.map(({ name, productCount }) => [name, productCount])).toEqual(
      Object.entries(expectedCounts),
    );
  });
});
