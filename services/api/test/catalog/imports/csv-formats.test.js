import { expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import { createClient, useTestServer } from '../../support/test-server.js';
import { getProduct, importFile, useEmptyCatalog } from './import-requests.js';

useTestServer();
useEmptyCatalog();

it.each([
  ['semicolons', 'materialNumber;name\n0100;Füllventil 1/2"'],
  ['tabs', 'ean\tmaterialNumber\tname\n\t0100\tFüllventil 1/2"'],
  ['a BOM and CRLF', '\uFEFFmaterialNumber,name\r\n0100,"Füllventil 1/2"""\r\n'],
  ['CR line ends', 'materialNumber,name\r0100,Füllventil 1/2"\r'],
  ['title and empty rows', 'Export, week 2;\n;\nMaterial Number;NAME\n\n;\n0100;Füllventil 1/2"'],
  ['quoted headers', '"material_number";"name"\n"0100";"Füllventil 1/2"""'],
  ['padding', 'materialNumber, name\n0100\u00A0, "Füllventil  1/2"""'],
  ['a repeated header', 'materialNumber,name\n0100,Füllventil 1/2"\nmaterialNumber,name'],
  ['a text formula', 'materialNumber,name\n="0100",Füllventil 1/2"'],
  ['decomposed umlauts', 'materialNumber,name\n0100,Fu\u0308llventil 1/2"'],
])('reads a file with %s', async (description, content) => {
  const result = await importFile('products', content);

  expect(result).toMatchObject({ createdCount: 1, errorCount: 0 });
  expect(await getProduct('0100')).toMatchObject({
    materialNumber: '0100',
    name: 'Füllventil 1/2"',
  });
});

const WINDOWS_1252_FILE = Buffer.from('materialNumber;name\n0100;Gr\xF6\xDFe 5 \x80', 'latin1');

it('asks for the encoding of a file that is not UTF-8', async () => {
  expect(await importFile('products', WINDOWS_1252_FILE)).toEqual({
    code: 'INVALID_FILE',
    message: expect.stringContaining('windows-1252'),
  });
});

it('decodes the chosen encoding', async () => {
  await importFile('products', WINDOWS_1252_FILE, { encoding: 'windows-1252' });

  expect((await getProduct('0100')).name).toBe('Größe 5 €');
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

it('counts the lines inside a quoted cell in line numbers', async () => {
  const { errors } = await importFile(
    'products',
    'materialNumber,name\r\n1,"Basin\r\nmixer"\r\n\r\n2,',
  );

  expect(errors).toEqual([{ lineNumber: 5, column: 'name', message: 'name is required' }]);
});

it('reports the lines between an unclosed quote and a later inch mark', async () => {
  const result = await importFile('products', [
    'materialNumber,name',
    '1,"Mixer',
    '2,Trap',
    '3,Valve 1/2"',
    '4,Hose',
  ]);

  expect(result).toMatchObject({
    createdCount: 1,
    errors: [{ lineNumber: 2, message: expect.stringContaining('lines 2 to 4') }],
  });
});

it.each([1, 100_000])(
  'reports a quote that stays unclosed for the last %i rows',
  async (rowCount) => {
    const laterRows = Array.from({ length: rowCount }, (value, index) => `M${index},Basin mixer`);

    const result = await importFile('products', [
      'materialNumber,name',
      '1,Hose',
      '2,"Mixer',
      ...laterRows,
    ]);

    expect(result).toMatchObject({
      createdCount: 1,
      errors: [{ lineNumber: 3, message: expect.stringContaining('Unclosed quote') }],
    });
  },
);

it('reports an unquoted delimiter instead of cutting the value', async () => {
  const { errors } = await importFile('products', ['materialNumber,name', '1,Mixer, chrome']);

  expect(errors).toMatchObject([{ lineNumber: 2, message: expect.stringContaining('more cells') }]);
});

it('lists the columns that it ignores', async () => {
  const result = await importFile('products', ['materialNumber,name,Price,', '1,Mixer,12,']);

  expect(result.ignoredColumns).toEqual(['Price']);
});

it('reports the first 1,000 errors and counts all', async () => {
  const rows = Array.from({ length: 1500 }, (value, index) => (index % 2 ? '1,Mixer' : '2,'));

  const { errorCount, errors } = await importFile('products', [
    'materialNumber,name',
    '1,Mixer',
    ...rows,
  ]);

  expect([errorCount, errors.length, errors.at(-1).lineNumber]).toEqual([1500, 1000, 1002]);
});

it.each([
  ['no required column', 'number,name\n1,Mixer', 'materialNumber and name'],
  ['a column twice', 'materialNumber,name,Name\n1,Mixer,Tap', 'Name twice'],
  ['no content', '', 'is empty'],
])('refuses a file with %s', async (description, content, expectedMessage) => {
  expect(await importFile('products', content)).toEqual({
    code: 'INVALID_FILE',
    message: expect.stringContaining(expectedMessage),
  });
});

it('names the field of a missing file', async () => {
  const response = await createClient(await createAdministrator()).post('/admin/imports/products');

  expect(response.body.fieldErrors).toHaveProperty('file');
});
