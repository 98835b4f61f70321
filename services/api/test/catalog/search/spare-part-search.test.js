import { describe, expect, it } from 'vitest';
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

function searchNames(q) {
  return listNames('/spare-parts', { q });
}

async function createNamedParts(...names) {
  for (const name of names) {
    await createSparePart({ name });
  }
}

describe('search by number', () => {
  it.each(['241.310.00.1', '241310001', '241 310 00 1', ' 241-310 '])(
    'finds the part number %j',
    async (q) => {
      await createSparePart({ partNumber: '241.310.00.1', name: 'Fill valve' });
      await createSparePart({ partNumber: '310.241.00.1', name: 'Seal' });

      expect(await searchNames(q)).toEqual(['Fill valve']);
    },
  );

  it.each(['02693AL0', '02693 al0', '02693'])(
    'finds the parts of material number %j',
    async (q) => {
      const product = await createProduct({ materialNumber: '02693AL0' });
      await createSparePart({ name: 'Handle', products: [product] });
      await createSparePart({ name: 'Seal', products: [await createProduct()] });

      expect(await searchNames(q)).toEqual(['Handle']);
    },
  );

  it('finds the parts of a material number that many longer ones start with', async () => {
    await createSparePart({ name: 'Seal', products: await createProducts('77', 60) });
    await createSparePart({
      name: 'Handle',
      products: [await createProduct({ materialNumber: '77' })],
    });

    expect(await searchNames('77')).toEqual(['Handle']);
  });

  it('lists 5 of the 2,000 products of a part, the searched one first', async () => {
    await createSparePart({ products: await createProducts('A', 2000) });

    const [part] = await listAllItems('/spare-parts', { q: 'A1999' });

    expect(part.fitsProductCount).toBe(2000);
    expect(part.fitsMaterialNumbers).toEqual(['A1999', 'A1', 'A2', 'A3', 'A4']);
    expect(part.fitsProducts[0]).toEqual({ materialNumber: 'A1999', name: 'Basin mixer' });
  });
});

describe('search by name', () => {
  const NAMES = [
    'Füllventil Typ 380',
    'Kartusche 35 mm',
    'O-Ring DN50',
    'Einbauelement weiß',
    'Überwurfmutter 1/2"',
    'Schlauch 1 x 2 m',
  ];

  it.each([
    ['Füllventil', 'Füllventil Typ 380'],
    ['Fuellventil', 'Füllventil Typ 380'],
    ['fullventil', 'Füllventil Typ 380'],
    ['FU\u0308LLVENTIL', 'Füllventil Typ 380'],
    ['ventil', 'Füllventil Typ 380'],
    ['380 ventil', 'Füllventil Typ 380'],
    ['35mm kartusche', 'Kartusche 35 mm'],
    ['ka', 'Kartusche 35 mm'],
    ['dn 50 o ring', 'O-Ring DN50'],
    ['element weiss', 'Einbauelement weiß'],
    ['ueberwurf', 'Überwurfmutter 1/2"'],
    ['1/2', 'Überwurfmutter 1/2"'],
  ])('matches %j with %j', async (q, name) => {
    await createNamedParts(...NAMES);

    const response = await sendQuery('/spare-parts', { q });

    expect(response.body).toMatchObject({ items: [{ name }], isSpellingCorrected: false });
  });

  it.each([
    ['Kartushe', 'Kartusche 35 mm'],
    ['Karttusche', 'Kartusche 35 mm'],
    ['Cartusche 35', 'Kartusche 35 mm'],
    ['Kartsuche', 'Kartusche 35 mm'],
    ['Füllventiel', 'Füllventil Typ 380'],
    ['ventel', 'Füllventil Typ 380'],
    ['o-rung', 'O-Ring DN50'],
  ])('corrects %j to match %j', async (q, name) => {
    await createNamedParts(...NAMES);

    const response = await sendQuery('/spare-parts', { q });

    expect(response.body).toMatchObject({ items: [{ name }], isSpellingCorrected: true });
  });

  it.each([
    'Waschtisch',
    'Kartusche 36',
    '..',
    '%%',
    '__',
    'K_rtusche',
    '\\\\',
    "' OR 1=1 --",
    '(*',
  ])('finds nothing for %j', async (q) => {
    await createNamedParts(...NAMES);

    expect(await searchNames(q)).toEqual([]);
  });

  it('treats % and _ as text', async () => {
    await createNamedParts('Limiter 50%', 'Limiter 500', 'Adapter A_B', 'Adapter A B');

    expect(await searchNames('50%')).toEqual(['Limiter 50%']);
    expect(await searchNames('a_b')).toEqual(['Adapter A_B']);
  });

  it('adds no similar spellings to an exact match', async () => {
    await createNamedParts('Hebel', 'Heber');

    expect(await searchNames('hebel')).toEqual(['Hebel']);
  });

  it('corrects a spelling that the catalog no longer has', async () => {
    await createNamedParts('Kartushe');

    await testServer.database.executeStatement("UPDATE spare_parts SET name = 'Kartusche'");

    expect(await searchNames('Kartushe')).toEqual(['Kartusche']);
  });

  it('still corrects to a word after one of its parts is deleted', async () => {
    await createNamedParts('Kartusche 35', 'Kartusche 46');

    await testServer.database.executeStatement("DELETE FROM spare_parts WHERE name LIKE '%35'");

    expect(await searchNames('Kartushe')).toEqual(['Kartusche 46']);
  });
});

describe('search by product name', () => {
  it.each(['Lagora', 'lagora spuelkasten', 'kasten', 'Lagira'])(
    'finds the parts of %j and lists that product first',
    async (q) => {
      const products = [await createProduct(), await createProduct({ name: 'Spülkasten Lagora' })];
      await createSparePart({ name: 'Heberglocke', products });
      await createSparePart({ name: 'Griff', products: [products[0]] });

      const parts = await listAllItems('/spare-parts', { q });

      expect(parts).toMatchObject([{ name: 'Heberglocke' }]);
      expect(parts[0].fitsProducts[0].name).toBe('Spülkasten Lagora');
    },
  );

  it('ignores a name that more than 200 products share', async () => {
    await createSparePart({ name: 'Seal', products: await createProducts('A', 201) });

    expect(await searchNames('Basin mixer')).toEqual([]);
  });
});

describe('paging', () => {
  it.each([1, 2, 25])(
    'ranks number, product, name start, word and product name once each with limit %i',
    async (limit) => {
      const products = [
        await createProduct({ materialNumber: 'SET-1' }),
        await createProduct({ materialNumber: 'SET-2' }),
      ];
      const namedProducts = [await createProduct({ name: 'Shower set' })];
      for (const name of ['Hose', 'Holder', 'Dichtungsset', 'Set of screws']) {
        await createSparePart({ name, products: namedProducts });
      }
      await createSparePart({ name: 'Set for the product', products });
      await createSparePart({ name: 'Set with the number', partNumber: 'SET-9', products });

      expect(await listNames('/spare-parts', { q: 'set', limit })).toEqual([
        'Set with the number',
        'Set for the product',
        'Set of screws',
        'Dichtungsset',
        'Hose',
        'Holder',
      ]);
    },
  );

  it.each(['Füllventil', 'ventil', 'Füllventol', 'FV'])(
    'reaches each of 700 parts with one name once for %j',
    async (q) => {
      await testServer.database.executeStatement(
        `INSERT INTO spare_parts (part_number, part_key, name)
       SELECT prefix || number, prefix || number, name
       FROM generate_series(1, 7000) AS number
       JOIN (VALUES (true, 'FV', 'Füllventil'), (false, 'S', 'Seal')) AS kinds (is_match, prefix, name)
         ON is_match = (number <= 350 OR number > 6650)
       ORDER BY number`,
      );

      const parts = await listAllItems('/spare-parts', { q, limit: 100 });

      expect(parts).toHaveLength(700);
      expect(new Set(parts.map((part) => part.partNumber)).size).toBe(700);
    },
  );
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
