import { beforeAll, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createProduct, createSparePart } from '../../factories/catalog.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';
import * as cases from './query-cases.js';

let client;

useTestServer({ MANUFACTURER_NAME: cases.MANUFACTURER_NAME });

beforeAll(async () => {
  const { database } = testServer;
  await database.executeStatement('DELETE FROM search_synonyms');
  for (const words of cases.SYNONYMS) {
    await database.executeStatement('INSERT INTO search_synonyms (words) VALUES ($1)', [words]);
  }
  const records = {};
  for (const product of cases.PRODUCTS) {
    records[product.materialNumber] = await createProduct(product);
  }
  for (const part of cases.SPARE_PARTS) {
    records[part.partNumber] = await createSparePart({
      ...part,
      products: part.materialNumbers.map((number) => records[number]),
      successor: records[part.successorNumber],
    });
  }
  client = createClient(await createUser({ role: 'employee' }));
});

it.each([
  ...cases.SPARE_PART_CASES.map((queryCase) => ['/spare-parts', ...queryCase]),
  ...cases.PRODUCT_CASES.map((queryCase) => ['/products', ...queryCase]),
])('GET %s for %j finds %j', async (path, q, expectedNumbers, expectedFields = {}) => {
  const { body } = await client.get(path).query({ q }).expect(200);

  expect({
    ...body,
    items: body.items.map((item) => item.partNumber ?? item.materialNumber),
  }).toEqual({
    items: expectedNumbers,
    nextCursor: null,
    indexVersion: expect.any(String),
    matchCount: expectedNumbers.length,
    isSpellingCorrected: false,
    ignoredWords: [],
    ...expectedFields,
  });
});

it.each(cases.FITTING_PRODUCT_CASES)('lists the products for %j as %j', async (q, expected) => {
  const { body } = await client.get('/spare-parts').query({ q });

  expect(body.items[0].fitsMaterialNumbers).toEqual(expected);
});
