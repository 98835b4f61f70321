import { describe, expect, it } from 'vitest';
import { parseFile } from './parse-file.js';

const HEADER = 'materialNumber,name';

it.each([
  ['semicolons', 'materialNumber;name\n0100;Füllventil 1/2"'],
  ['tabs', 'ean\tmaterialNumber\tname\n\t0100\tFüllventil 1/2"'],
  ['vertical bars', 'materialNumber|name\n0100|Füllventil 1/2"'],
  ['a BOM and CRLF', '\uFEFFmaterialNumber,name\r\n0100,"Füllventil 1/2"""\r\n'],
  ['CR line ends', 'materialNumber,name\r0100,Füllventil 1/2"\r'],
  ['title and empty rows', 'Export, week 2;\n;\nMaterial Number;NAME\n\n;\n0100;Füllventil 1/2"'],
  ['quoted headers', '"material_number";"name"\n"0100";"Füllventil 1/2"""'],
  ['padding', 'materialNumber, name\n0100\u00A0, "Füllventil  1/2"""'],
  ['spaces after quotes', '"materialNumber" ,name\r\n"0100"  ,"Füllventil 1/2""" \r\n'],
  ['a space between quote and tab', 'name\tean\tmaterialNumber\n"Füllventil 1/2""" \t\t0100'],
  ['a repeated header', 'materialNumber,name\n0100,Füllventil 1/2"\nmaterialNumber,name'],
  ['text formulas', '="materialNumber",="name"\n="0100",="Füllventil 1/2"""'],
  ['a text prefix', 'materialNumber,name\n\'0100,Füllventil 1/2"'],
  ['decomposed umlauts', 'materialNumber,name\n0100,Fu\u0308llventil 1/2"'],
  ['16,384 empty columns', `materialNumber,name\n0100,Füllventil 1/2"${','.repeat(16_382)}`],
])('reads a file with %s', async (description, content) => {
  expect(await parseFile(content)).toMatchObject({
    records: [{ materialNumber: '0100', name: 'Füllventil 1/2"' }],
    errors: [],
  });
});

describe('encoding', () => {
  const content = Buffer.from('materialNumber;name\n0100;Gr\xF6\xDFe 5 \x80', 'latin1');

  it('is requested for a file that is not UTF-8', async () => {
    await expect(parseFile(content)).rejects.toThrow('windows-1252');
  });

  it('is applied', async () => {
    const { records } = await parseFile(content, { encoding: 'windows-1252' });

    expect(records[0].name).toBe('Größe 5 €');
  });
});

describe('quotes', () => {
  it.each([
    ['"Mixer,\nblack"', 'Mixer, black'],
    ['"a,b,c\r\nd,e,f" ', 'a,b,c d,e,f'],
    ['"""Plus"", large"', '"Plus", large'],
    ['"Plus" mixer', '"Plus" mixer'],
  ])('reads the cell %j', async (cell, expectedName) => {
    const { records } = await parseFile([HEADER, `1,${cell}`, '2,Hose']);

    expect(records.map(({ name }) => name)).toEqual([expectedName, 'Hose']);
  });

  it('counts the lines inside a quoted cell in line numbers', async () => {
    const { errors } = await parseFile(`${HEADER}\r\n1,"Basin\r\nmixer"\r\n\r\n2,`);

    expect(errors).toEqual([{ lineNumber: 5, column: 'name', message: 'name is required' }]);
  });

  it.each([
    ['a later line', '1,"Mixer\n2,Trap\n3,"Valve"', 'lines 2 to 4'],
    ['an inch mark inside a name', '1,"Mixer\n2,Valve 1/2" long', 'lines 2 to 3'],
    ['the next cell', '"1,"Mixer"', 'Unclosed quote'],
  ])('reports an unclosed quote that runs into %s', async (description, lines, expectedMessage) => {
    expect(await parseFile([HEADER, lines, '4,Hose'])).toMatchObject({
      records: [{ name: 'Hose' }],
      errors: [{ lineNumber: 2, message: expect.stringContaining(expectedMessage) }],
    });
  });

  it.each([1, 100_000])('reports a quote that stays unclosed for %i rows', async (rowCount) => {
    const content = [HEADER, '1,Hose', '2,"Mixer', '3,Basin mixer\n'.repeat(rowCount)];

    expect(await parseFile(content)).toMatchObject({
      records: [{ name: 'Hose' }],
      errors: [{ lineNumber: 3, message: expect.stringContaining('Unclosed quote') }],
    });
  });

  it('reports an unquoted delimiter instead of cutting the value', async () => {
    const { errors } = await parseFile([HEADER, '1,Mixer, chrome']);

    expect(errors).toMatchObject([
      { lineNumber: 2, message: expect.stringContaining('more cells') },
    ]);
  });
});

it('reports a cell above the limit, and reads the next row', async () => {
  expect(await parseFile([HEADER, `1,${'x'.repeat(40_000)}`, '2,Hose'])).toMatchObject({
    records: [{ name: 'Hose' }],
    errors: [{ column: 'name', message: expect.stringContaining('32,767 characters') }],
  });
});

it.each([
  ['no required column', 'number,name\n1,Mixer', 'materialNumber and name'],
  ['a long label', `${HEADER},spec:${'x'.repeat(201)}`, 'limit of 200 characters'],
  ['a column twice', 'materialNumber,name,Name\n1,Mixer,Tap', 'Name twice'],
  [
    '5 million commas',
    `${HEADER}\n${','.repeat(5e6)}`,
    'Line 2 exceeds the limit of 1,000 columns',
  ],
  ['a value in column 1,001', `${HEADER}\n1${','.repeat(1000)}x`, 'limit of 1,000 columns'],
  ['a quoted cell of 2 MB', `${HEADER}\n1,"${'x'.repeat(2e6)}"`, '1,000,000 characters'],
])('refuses a file with %s', async (description, content, expectedMessage) => {
  await expect(parseFile(content)).rejects.toMatchObject({
    code: 'INVALID_FILE',
    message: expect.stringContaining(expectedMessage),
  });
});
