import { expect, it } from 'vitest';
import { createProduct, createSerial } from '../../factories/catalog.js';
import { lookUpCode, useEmptyCatalog } from '../imports/import-requests.js';
import { useTestServer } from '../../support/test-server.js';
import { listIds, sendRequest } from '../catalog-requests.js';

useTestServer();
useEmptyCatalog();

const FIELDS = { serial: 'AB1234', materialNumber: '410.1', productionDate: '2026-12-31' };

it('creates a serial that the app finds', async () => {
  await createProduct({ materialNumber: '410.1' });

  await sendRequest('post', 'serials', { ...FIELDS, serial: 'ab-12 34', materialNumber: '4101' });

  expect((await lookUpCode('AB1234')).serialRecord).toEqual(FIELDS);
});

it.each([
  ['serial', 'stored-1'],
  ['serial', 'AB#1234'],
  ['materialNumber', '404'],
  ['productionDate', '03/04/2026'],
])('refuses %s %s', async (field, value) => {
  await createSerial({ serial: 'STORED1', product: await createProduct(FIELDS) });

  const response = await sendRequest('post', 'serials', { ...FIELDS, [field]: value });

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

it('moves a serial to another product, and keeps its date', async () => {
  await createSerial(FIELDS);
  await createProduct(FIELDS);

  await sendRequest('patch', 'serials/AB1234', { materialNumber: '410.1' });

  expect((await lookUpCode('AB1234')).serialRecord).toEqual(FIELDS);
});

it.each([
  [{ order: 'DESC' }, ['CD0001', 'AB0002', 'AB0001']],
  [{ perPage: 1, page: 2 }, ['AB0002']],
  [{ q: 'ab-00' }, ['AB0001', 'AB0002']],
  [{ q: '_' }, []],
  [{ materialNumber: '4101' }, ['AB0002']],
  [{ materialNumber: '404' }, []],
])('lists the serials for %j', async (query, expectedIds) => {
  await createSerial({ serial: 'CD0001' });
  await createSerial({ serial: 'AB0001' });
  await createSerial({ serial: 'AB0002', product: await createProduct(FIELDS) });

  expect(await listIds('serials', query)).toEqual(expectedIds);
});

it('sorts a serial without a production date as the oldest', async () => {
  await createSerial({ serial: 'UNDATED', productionDate: null });
  await createSerial({ serial: 'NEWEST', productionDate: '2026-05-04' });
  await createSerial({ serial: 'OLDEST', productionDate: '2025-05-04' });

  const ids = await listIds('serials', { sort: 'productionDate', order: 'DESC' });

  expect(ids).toEqual(['NEWEST', 'OLDEST', 'UNDATED']);
});
