import { beforeEach, expect, it } from 'vitest';
import { createProduct } from '../../factories/catalog.js';
import { useTestServer } from '../../support/test-server.js';
import { importFile, lookUpCode, useEmptyCatalog } from './import-requests.js';

useTestServer();
useEmptyCatalog();
beforeEach(() => createProduct({ materialNumber: '0815' }));

function importSerials(...rows) {
  return importFile('serials', ['serial;materialNumber;productionDate', ...rows]);
}

it('finds a serial that was imported with hyphens in lowercase', async () => {
  await importSerials('ab-12-3456;0815;');

  expect((await lookUpCode('AB123456')).serialRecord).toEqual({
    serial: 'AB123456',
    materialNumber: '0815',
    productionDate: null,
  });
});

it.each([
  '2026-11-23',
  '2026-11-23 00:00:00',
  '23.11.2026',
  '23.11.26',
  '23/11/2026',
  '11/23/2026',
  '20261123',
  '46349',
  '23 Nov 2026',
  'November 23, 2026',
])('reads the date %s', async (text) => {
  await importSerials(`AB123456;0815;${text}`);

  expect((await lookUpCode('AB123456')).serialRecord.productionDate).toBe('2026-11-23');
});

it.each([
  ['03/04/2026', 'ambiguous'],
  ['31.02.2026', 'not a date'],
  ['2026', 'not a date'],
])('reports the date %s with its cause', async (text, expectedCause) => {
  const { errors } = await importSerials(`AB123456;0815;${text}`);

  expect(errors).toEqual([
    { lineNumber: 2, column: 'productionDate', message: expect.stringContaining(expectedCause) },
  ]);
});

it('keeps the stored date for an empty cell', async () => {
  await importSerials('AB123456;0815;2026-11-23');

  expect(await importSerials('AB123456;0815;')).toMatchObject({
    updatedCount: 0,
    unchangedCount: 1,
  });
});

it('points to the material number with leading zeros', async () => {
  const { errors } = await importSerials('AB123456;815;');

  expect(errors).toEqual([
    { lineNumber: 2, column: 'materialNumber', message: expect.stringContaining('0815 exists') },
  ]);
});

it('reports a serial that no scan could match', async () => {
  const { errors } = await importSerials('**AB123456**;0815;');

  expect(errors).toMatchObject([{ lineNumber: 2, column: 'serial' }]);
});
