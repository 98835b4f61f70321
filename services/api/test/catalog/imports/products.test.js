import { describe, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import { createClient, useTestServer } from '../../support/test-server.js';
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
  const storedValues = {
    ean: '9521234500018',
    category: 'Taps',
    series: 'Nova',
    specs: { Finish: 'chrome' },
  };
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

it('accepts an exact repeat of a row', async () => {
  const result = await importFile('products', ['materialNumber,name', '1,Mixer', '1,Mixer']);

  expect(result).toMatchObject({ createdCount: 1, unchangedCount: 0, errorCount: 0 });
});

it.each([
  ['the same name', '815,Mixer,9520000000011'],
  ['the same EAN', '815,Tap,9521234500018'],
  ['no EAN', '815,Tap,'],
])('reports a number without its leading zero and with %s', async (description, row) => {
  await createProduct({ materialNumber: '0815', name: 'Mixer', ean: '9521234500018' });

  expect(await importFile('products', ['materialNumber,name,ean', row])).toMatchObject({
    createdCount: 0,
    errors: [{ message: expect.stringMatching(/0815 exists.*leading zeros/) }],
  });
});

it('accepts 815 beside 0815 if name and EAN differ', async () => {
  const rows = ['0815,Mixer,9521234500018', '815,Tap,9520000000011'];

  expect((await importFile('products', ['materialNumber,name,ean', ...rows])).createdCount).toBe(2);
});

it('answers once the products are searchable', async () => {
  await importFile('products', ['materialNumber,name', '1,Thermostat']);

  const { body } = await createClient(await createUser()).get('/products?q=thermostat');

  expect(body.items).toMatchObject([{ materialNumber: '1' }]);
});

it('advances the updatedAt of a finish whose model loses a product', async () => {
  const header = 'materialNumber,name,modelNumber';
  await importFile('products', [header, '1,Mixer,M', '2,Mixer,M']);
  const { updatedAt } = await getProduct('1');

  await importFile('products', [header, '2,Mixer,N']);

  expect(Date.parse((await getProduct('1')).updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
});

it.each([
  ['a.pdf', 0],
  ['a.pdf;b.pdf', 1],
])('counts the files %s after a.pdf as %i updated', async (files, updatedCount) => {
  await importFile('products', ['materialNumber,name,pdf', '1,Mixer,a.pdf']);

  const result = await importFile('products', ['materialNumber,name,pdf,pdf', `1,Mixer,,${files}`]);

  expect(result).toMatchObject({ updatedCount, errorCount: 0 });
});

it('warns that a quoted value has joined several lines', async () => {
  const result = await importFile('products', ['materialNumber,name', '1,"Mixer', '2,Valve 1/2"']);

  expect(result.warnings).toEqual([expect.stringContaining('lines 2 to 3')]);
});

it('imports nothing if an invalid byte follows many valid rows', async () => {
  const rows = Array.from({ length: 30_000 }, (value, index) => `M${index},Basin mixer\n`);

  const result = await importFile(
    'products',
    Buffer.from(`materialNumber,name\n${rows.join('')}X,\xF6`, 'latin1'),
  );

  expect(result.code).toBe('INVALID_FILE');
  expect(await getProduct('M1')).toBeUndefined();
});

describe('specifications', () => {
  const VALUE = 'Größe \\ 1/2';
  const STORED_SPECS = { Weight: VALUE, 'Flow rate': VALUE, DN: VALUE };

  function importLabels(labels) {
    return importFile('products', [
      ['materialNumber', 'name', ...labels.map((label) => `spec:${label}`)],
      ['1', 'Basin mixer', ...labels.map(() => VALUE)],
    ]);
  }

  it("orders a new product's specifications as the columns", async () => {
    await importLabels(['Weight', '2024', 'DN']);

    expect((await getProduct('1')).specLabels).toEqual(['Weight', '2024', 'DN']);
  });

  it.each([
    ['Weight,Flow rate,DN', 'Weight,Flow rate,DN', 0],
    ['FLOW_RATE', 'Weight,Flow rate,DN', 0],
    ['DN,Weight', 'DN,Flow rate,Weight', 1],
    ['Finish', 'Weight,Flow rate,DN,Finish', 1],
    ['Weight,Finish,Flow rate,DN', 'Weight,Finish,Flow rate,DN', 1],
  ])('merges the columns %s to %s', async (columns, expectedLabels, expectedUpdatedCount) => {
    await createProduct({ materialNumber: '1', specs: STORED_SPECS });

    const { updatedCount } = await importLabels(columns.split(','));

    expect((await getProduct('1')).specLabels.join()).toBe(expectedLabels);
    expect(updatedCount).toBe(expectedUpdatedCount);
  });
});
