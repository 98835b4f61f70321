import { expect, it } from 'vitest';
import { createProduct } from '../../factories/catalog.js';
import { useTestServer } from '../../support/test-server.js';
import { getProduct, importFile, useEmptyCatalog } from './import-requests.js';

useTestServer();
useEmptyCatalog();

it('creates a product with its specifications', async () => {
  await importFile('products', [
    'materialNumber,name,ean,category,spec:Flow rate',
    '410.1,Mixer,9521234500018,Taps,5 l/min',
  ]);

  expect(await getProduct('9521234500018')).toMatchObject({
    materialNumber: '410.1',
    category: 'Taps',
    specs: { 'Flow rate': '5 l/min' },
  });
});

it('keeps stored values for an absent column or an empty cell', async () => {
  const storedValues = { ean: '9521234500018', category: 'Taps', specs: { Finish: 'chrome' } };
  await createProduct({ materialNumber: '410.1', ...storedValues });

  await importFile('products', ['materialNumber,name,ean,spec:Finish', '4101,Renamed,,']);

  expect(await getProduct('410.1')).toMatchObject({ name: 'Renamed', ...storedValues });
});

it('updates a specification whose header is spelled differently', async () => {
  await createProduct({ materialNumber: '1', specs: { 'Flow rate': '5 l/min' } });

  await importFile('products', ['materialNumber,name,SPEC:FLOW_RATE', '1,Mixer,6 l/min']);

  expect((await getProduct('1')).specs).toEqual({ 'Flow rate': '6 l/min' });
});

it('counts created, updated and unchanged products', async () => {
  await importFile('products', ['materialNumber,name', '1,Mixer', '2,Trap']);

  const result = await importFile('products', [
    'materialNumber,name',
    '1,Mixer',
    '2,Bottle trap',
    '3,Hose',
  ]);

  expect(result).toMatchObject({ createdCount: 1, updatedCount: 1, unchangedCount: 1 });
});

it('stores nothing in a dry run', async () => {
  const result = await importFile('products', ['materialNumber,name', '1,Mixer'], { dryRun: true });

  expect(result.createdCount).toBe(1);
  expect(await getProduct('1')).toBeUndefined();
});

it('keeps the first of two rows with one material number', async () => {
  const { errors } = await importFile('products', [
    'materialNumber,name',
    '1.A,First',
    '1a,Second',
  ]);

  expect(errors).toEqual([
    { lineNumber: 3, column: 'materialNumber', message: 'Duplicate of line 2' },
  ]);
  expect((await getProduct('1A')).name).toBe('First');
});

it('does not copy a product whose number lost its leading zero', async () => {
  await createProduct({ materialNumber: '0815', name: 'Mixer' });

  const result = await importFile('products', ['materialNumber,name', '815,Mixer']);

  expect(result).toMatchObject({
    createdCount: 0,
    errors: [{ message: expect.stringContaining('0815 exists') }],
  });
});

it.each([
  ['036000291452', '0036000291452'],
  ['09521234500018', '9521234500018'],
  ['9 521234 500018', '9521234500018'],
  ['9521234500018.0', '9521234500018'],
])('stores EAN %s as %s', async (text, expectedEan) => {
  await importFile('products', ['materialNumber,name,ean', `1,Mixer,${text}`]);

  expect((await getProduct('1')).ean).toBe(expectedEan);
});

it.each([
  ['9.52123E+12', 'scientific notation'],
  ['9521234500019', 'check digit'],
  ['95212', 'digits'],
  ['#N/A', 'error value'],
])('reports EAN %s with its cause', async (text, expectedCause) => {
  const { errors } = await importFile('products', ['materialNumber,name,ean', `1,Mixer,${text}`]);

  expect(errors).toEqual([
    { lineNumber: 2, column: 'ean', message: expect.stringContaining(expectedCause) },
  ]);
});
