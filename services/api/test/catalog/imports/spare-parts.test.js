import { beforeEach, expect, it } from 'vitest';
import { createProduct } from '../../factories/catalog.js';
import { useTestServer } from '../../support/test-server.js';
import { getProduct, importFile, useEmptyCatalog } from './import-requests.js';

useTestServer();
useEmptyCatalog();
beforeEach(async () => {
  await createProduct({ materialNumber: 'M1' });
  await createProduct({ materialNumber: 'M2' });
});

function importParts(...rows) {
  return importFile('spare-parts', [
    'partNumber,name,materialNumber,position,successorPartNumber',
    ...rows,
  ]);
}

it('creates one part from its rows for two products', async () => {
  const result = await importParts('P1,Seal,M1,1,', 'P1,Seal,M2,4.1,');

  expect(result).toMatchObject({ createdCount: 1, updatedCount: 0, errorCount: 0 });
  expect((await getProduct('M2')).spareParts).toMatchObject([
    { partNumber: 'P1', position: '4.1' },
  ]);
});

it('keeps the stored position and successor for empty cells', async () => {
  await importParts('P1,Seal,M1,3,P2', 'P2,New seal,,,');

  expect(await importParts('P1,Seal,M1,,')).toMatchObject({ updatedCount: 0, unchangedCount: 1 });
});

it('leads to the end of a chain of successors', async () => {
  await importParts('P1,Seal,M1,1,P2', 'P2,Seal II,,,P3', 'P3,Seal III,,,');

  expect((await getProduct('M1')).spareParts[0].successor.partNumber).toBe('P3');
});

it("advances a product's updatedAt when its part's successor is renamed", async () => {
  await importParts('P1,Seal,M1,1,P2', 'P2,Seal II,,,');
  const { updatedAt } = await getProduct('M1');

  await importParts('P2,Seal set,,,');

  expect(Date.parse((await getProduct('M1')).updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
});

it.each([
  ['a part that succeeds itself', ['P1,Seal,,,P1'], [2]],
  ['two parts', ['P1,Seal,,,P2', 'P2,Seal,,,P1', 'P3,Hose,,,'], [2, 3]],
])('refuses a cycle of %s', async (description, rows, expectedLineNumbers) => {
  const { errors } = await importParts(...rows);

  expect(errors).toMatchObject(
    expectedLineNumbers.map((lineNumber) => ({
      lineNumber,
      message: expect.stringContaining('cycle'),
    })),
  );
});

it('refuses a cycle through stored successors', async () => {
  await importParts('P1,Seal,,,P2', 'P2,Seal,,,P3', 'P3,Seal,,,');

  const { errors } = await importParts('P3,Seal,,,P1');

  expect(errors).toMatchObject([
    { column: 'successorPartNumber', message: expect.stringContaining('cycle') },
  ]);
});

it('reports a row whose successor is in a rejected row', async () => {
  const result = await importParts('P1,Seal,,,P2', 'P2,Seal,,,P9');

  expect(result).toMatchObject({ createdCount: 0, errors: [{ lineNumber: 2 }, { lineNumber: 3 }] });
});

it('reports a second, different successor', async () => {
  const { errors } = await importParts(
    'P1,Seal,M1,,P2',
    'P1,Seal,M2,,P3',
    'P2,Seal,,,',
    'P3,Seal,,,',
  );

  expect(errors).toMatchObject([
    { lineNumber: 3, message: 'Line 2 gives this part another successor' },
  ]);
});
