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

it.each([
  ['123456', '000123456'],
  ['000123456', '123456'],
  ['0123456', '000123456'],
])('reports the serial %s beside the stored %s', async (serial, storedSerial) => {
  await importSerials(`${storedSerial};0815;`);

  expect(await importSerials(`${serial};0815;`)).toMatchObject({
    createdCount: 0,
    errors: [{ column: 'serial', message: expect.stringContaining('leading zeros') }],
  });
});

it('keeps the longer of two serials of a file that differ by leading zeros', async () => {
  expect(await importSerials('123456;0815;', '000123456;0815;')).toMatchObject({
    createdCount: 1,
    errors: [{ lineNumber: 2, message: expect.stringContaining('000123456 exists in line 3') }],
  });
});
