import { beforeEach, describe, expect, it } from 'vitest';
import { createProduct, createSparePart } from '../../factories/catalog.js';
import { testServer, useTestServer } from '../../support/test-server.js';
import {
  createProducts,
  listAllItems,
  listNames,
  sendQuery,
  useEmptyCatalog,
} from './search-requests.js';

useTestServer();
useEmptyCatalog();

async function createTaps() {
  await createProduct({ name: 'Vela mixer', category: 'Taps' });
  await createProduct({ name: 'Arco mixer', category: 'Taps' });
  await createProduct({ name: 'Shower mixer' });
  await createProduct({ name: 'Überlauf', category: 'Cisterns' });
}

function addImage(productName) {
  return testServer.database.executeStatement(
    `INSERT INTO product_images (product_id, url, size_bytes)
     SELECT id, '/files/vela.webp', 1 FROM products WHERE name = $1`,
    [productName],
  );
}

describe('GET /spare-parts', () => {
  it.each(['Füllventil', 'Füllventol', 'FV', 'mixer'])(
    'pages through each of 250 equal matches of %j once',
    async (q) => {
      const [product] = await createProducts('A', 1);
      await testServer.database.executeStatement(
        `WITH parts AS (
           INSERT INTO spare_parts (part_number, part_key, name)
           SELECT 'FV' || number, 'FV' || number, 'Füllventil' FROM generate_series(1, 250) AS number
           RETURNING id
         )
         INSERT INTO product_spare_parts (product_id, spare_part_id) SELECT $1, id FROM parts`,
        [product.id],
      );

      const parts = await listAllItems('/spare-parts', { q, limit: 100 });

      expect(parts).toHaveLength(250);
      expect(new Set(parts.map((part) => part.partNumber)).size).toBe(250);
    },
  );

  it('keeps the ranking across pages', async () => {
    const products = [await createProduct({ name: 'Eckventil' }), await createProduct()];
    await createSparePart({ name: 'Rosette', products: [products[0]] });
    await createSparePart({ name: 'Griff', products });
    for (const name of ['Ventilsitz', 'Magnetventil', 'Ventil']) {
      await createSparePart({ name });
    }

    expect(await listNames('/spare-parts', { q: 'Ventil', limit: 1 })).toEqual([
      'Ventil',
      'Magnetventil',
      'Ventilsitz',
      'Griff',
      'Rosette',
    ]);
  });

  it.each([
    ['Basin mixer', ['A1', 'A2', 'A3', 'A4', 'A5']],
    ['A299', ['A299', 'A1', 'A2', 'A3', 'A4']],
  ])('finds the part of 300 products by %j, and lists 5 of them', async (q, expected) => {
    await createSparePart({ products: await createProducts('A', 300) });

    expect(await listAllItems('/spare-parts', { q })).toMatchObject([
      { fitsProductCount: 300, fitsMaterialNumbers: expected },
    ]);
  });

  it.each([
    ['q', {}],
    ['q', { q: ' 4 ' }],
    ['q', { q: 'a'.repeat(101) }],
    ['cursor', { q: 'seal', cursor: 'unknown' }],
  ])('returns 400 that names %s for %j', async (field, query) => {
    const response = await sendQuery('/spare-parts', query);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty(field);
  });
});

describe('GET /products', () => {
  beforeEach(createTaps);

  it('returns 400 for the cursor of a list in a search', async () => {
    const { nextCursor } = (await sendQuery('/products', { limit: 1 })).body;

    const response = await sendQuery('/products', { q: 'mixer', cursor: nextCursor });

    expect(response.body.fieldErrors).toHaveProperty('cursor');
  });

  it('lists all products by name without a query', async () => {
    expect(await listNames('/products', { q: '', category: '', limit: 3 })).toEqual([
      'Arco mixer',
      'Shower mixer',
      'Überlauf',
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
  beforeEach(createTaps);

  it('lists each category with its count and the picture of one product', async () => {
    await addImage('Vela mixer');

    expect(await listAllItems('/product-categories', { limit: 1 })).toEqual([
      { name: 'Cisterns', productCount: 1, imageUrl: null },
      { name: 'Taps', productCount: 2, imageUrl: '/thumbnails/vela.webp' },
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

describe('series', () => {
  beforeEach(async () => {
    await createProduct({ name: 'Basin mixer', series: 'Vela', category: 'Taps' });
    await createProduct({ name: 'Old mixer', series: 'Vela' });
    await createProduct({ name: 'Bath mixer', series: 'arco', category: 'Other' });
    await createProduct({ name: 'Seal', category: 'Taps' });
    await addImage('Old mixer');
  });

  it('lists each series with its count and the picture of one product', async () => {
    expect(await listAllItems('/product-series', { limit: 1 })).toEqual([
      { name: 'arco', productCount: 1, imageUrl: null },
      { name: 'Vela', productCount: 2, imageUrl: '/thumbnails/vela.webp' },
    ]);
  });

  it('lists the series of a category', async () => {
    expect(await listAllItems('/product-series', { category: 'Taps' })).toEqual([
      { name: 'Vela', productCount: 1, imageUrl: null },
    ]);
  });

  it('filters the series by name', async () => {
    expect(await listNames('/product-series', { q: 'ARC' })).toEqual(['arco']);
  });

  it.each([
    [{}, ['Basin mixer', 'Old mixer']],
    [{ category: 'Taps' }, ['Basin mixer']],
    [{ q: 'mixer' }, ['Old mixer', 'Basin mixer']],
  ])('lists the products of a series for %j', async (query, expectedNames) => {
    expect(await listNames('/products', { series: 'Vela', ...query })).toEqual(expectedNames);
  });
});
