import { beforeEach, describe, expect, it } from 'vitest';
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

it.each([
  ['partNumber', '815,Gasket,,,'],
  ['successorPartNumber', 'P1,Seal,,,815'],
])('names lost leading zeros in %s', async (column, row) => {
  const { errors } = await importParts('0815,Seal,,,', row);

  expect(errors).toMatchObject([{ column, message: expect.stringContaining('leading zeros') }]);
});

describe('positions and periods', () => {
  const ROWS = ['P1,Plug,M1,3.1,2005-01-01,2009-06-01', 'P1,Plug,M1,4.1,2009-06-01,9999-12-31'];

  function importFits(...rows) {
    return importFile('spare-parts', [
      'partNumber,name,materialNumber,position,validFrom,validTo',
      ...rows,
    ]);
  }

  async function listFits(materialNumber) {
    const { spareParts } = await getProduct(materialNumber);
    return spareParts
      .map((fit) => [fit.partNumber, fit.position, fit.validFrom, fit.validTo])
      .sort();
  }

  it('are stored once for each distinct row', async () => {
    const { errorCount } = await importFits(...ROWS, ROWS[0]);

    expect(errorCount).toBe(0);
    expect(await listFits('M1')).toEqual([
      ['P1', '3.1', '2005-01-01', '2009-06-01'],
      ['P1', '4.1', '2009-06-01', null],
    ]);
  });

  it('are unchanged by a repeated import', async () => {
    await importFits(...ROWS);

    expect(await importFits(...ROWS)).toMatchObject({ updatedCount: 0, unchangedCount: 1 });
  });

  it('are replaced only for the pairs of the file', async () => {
    await importFits(...ROWS, 'P2,Seal,M1,1,,', 'P1,Plug,M2,2,,');

    await importFits('P1,Plug,M1,5,2010-01-01,');

    expect([...(await listFits('M1')), ...(await listFits('M2'))]).toEqual([
      ['P1', '5', '2010-01-01', null],
      ['P2', '1', null, null],
      ['P1', '2', null, null],
    ]);
  });
});

it('accepts a row that holds only an exploded drawing', async () => {
  const result = await importFile('spare-parts', [
    'materialNumber,position,partNumber,name,explodedDrawing,image',
    'M1,0,,,first.jpg,',
    'M1,0,,,second.jpg,',
    'M1,1,P1,Seal,,seal.jpg',
  ]);

  expect(result).toMatchObject({ createdCount: 1, drawingProductCount: 1, errorCount: 0 });
});
