import { describe, expect, it } from 'vitest';
import { suggestColumns } from '../../../src/catalog/imports/field-suggestions.js';
import { RowParser } from '../../../src/catalog/imports/row-parser.js';
import { IMPORTERS } from './parse-file.js';

const VALID_CELLS = {
  products: { materialNumber: '100', name: 'Mixer' },
  serials: { serial: 'AB123456', materialNumber: '100' },
  'spare-parts': { partNumber: '200', name: 'Seal', materialNumber: '100' },
};

/** Returns `{values}` or `{error}` of a valid row in which `cellsByField` replaces cells. */
function parseCells(kind, cellsByField, { valueMap, identifierLength } = {}) {
  const cells = { ...VALID_CELLS[kind], ...cellsByField };
  const headers = Object.keys(cells);
  const columns = headers.map((header) => ({ header, field: header, valueMap }));
  const rowParser = new RowParser(IMPORTERS[kind], headers, { columns, identifierLength });
  return rowParser.parseRow({ lineNumber: 2, cells: Object.values(cells) });
}

describe('identifiers', () => {
  it.each([
    ['serials', 'serial'],
    ['serials', 'materialNumber'],
    ['products', 'materialNumber'],
    ['products', 'modelNumber'],
    ['spare-parts', 'partNumber'],
    ['spare-parts', 'successorPartNumber'],
  ])('of %s must have no decimal places in %s', (kind, column) => {
    expect(parseCells(kind, { [column]: '812340007.0' }).error).toMatchObject({
      column,
      message: expect.stringContaining('decimal places'),
    });
  });

  it.each([
    ['4100,00', 'decimal places'],
    ['4100.000000', 'decimal places'],
    ['4,100.00', 'decimal places'],
    ['4,100,200', 'thousands separators'],
    ['4.1E+11', 'scientific notation'],
    ['NULL', 'missing value'],
    ['**AB123456**', 'characters other than'],
  ])('reports the serial %s with its cause', (serial, expectedCause) => {
    expect(parseCells('serials', { serial }).error.message).toContain(expectedCause);
  });

  it.each(['0856.500.0', '410.000', '410.1'])(
    'accepts the material number %s',
    (materialNumber) => {
      expect(parseCells('products', { materialNumber }).values).toMatchObject({ materialNumber });
    },
  );

  it('are padded to identifierLength', () => {
    const cells = { successorPartNumber: '1234567' };

    expect(parseCells('spare-parts', cells, { identifierLength: 6 }).values).toMatchObject({
      partNumber: '000200',
      materialKey: '000100',
      successorPartNumber: '1234567',
    });
  });

  it('are not padded if they are serials', () => {
    expect(parseCells('serials', {}, { identifierLength: 10 }).values.serial).toBe('AB123456');
  });
});

describe('EANs', () => {
  it.each([
    ['036000291452', '0036000291452'],
    ['09521234500018', '9521234500018'],
    ['9 521234 500018', '9521234500018'],
    ['9521234500018.0', '9521234500018'],
  ])('reads %s as %s', (ean, expectedEan) => {
    expect(parseCells('products', { ean }).values.ean).toBe(expectedEan);
  });

  it.each([
    ['9.52123E+12', 'scientific notation'],
    ['9521234500019', 'check digit'],
    ['95212', 'digits'],
    ['#N/A', 'error value'],
  ])('reports %s with its cause', (ean, expectedCause) => {
    expect(parseCells('products', { ean }).error).toEqual({
      lineNumber: 2,
      column: 'ean',
      message: expect.stringContaining(expectedCause),
    });
  });
});

describe('names', () => {
  it.each([
    ['Mixer 1/2"<br />Size M', 'Mixer 1/2" Size M'],
    ['<p class="x"><STRONG>Hose</STRONG>&nbsp;3 m<sup>3</sup></p>', 'Hose 3 m3'],
    ['Bath &amp; shower, 38 &#176;C', 'Bath & shower, 38 °C'],
    ['Tap<script>alert(1)</script>', 'Tap'],
    ['Valve < 3 bar, > 1 bar', 'Valve < 3 bar, > 1 bar'],
    ['Pipe <DN15> for a<b and c>d, R&D', 'Pipe <DN15> for a<b and c>d, R&D'],
  ])('reads %s as plain text', (name, expectedName) => {
    expect(parseCells('spare-parts', { name }).values.name).toBe(expectedName);
  });

  it('are missing if they consist of markup', () => {
    expect(parseCells('products', { name: '<br />' }).error.message).toBe('name is required');
  });
});

describe('dates', () => {
  it.each([
    ...['2026-11-23', '2026-11-23 00:00:00', '23.11.2026', '23.11.26', '23/11/2026'],
    ...['11/23/2026', '20261123', '46349', '23 Nov 2026', 'November 23, 2026', '="2026-11-23"'],
  ])('reads %s', (productionDate) => {
    expect(parseCells('serials', { productionDate }).values.productionDate).toBe('2026-11-23');
  });

  it.each([
    ['03/04/2026', 'ambiguous'],
    ['31.02.2026', 'not a date'],
    ['2026', 'not a date'],
  ])('reports %s with its cause', (productionDate, expectedCause) => {
    expect(parseCells('serials', { productionDate }).error.message).toContain(expectedCause);
  });

  it.each(['9999-12-31', '31.12.9999', '12/31/9999', '99991231', '2958465'])(
    'reads validTo %s as an open end',
    (validTo) => {
      expect(parseCells('spare-parts', { validTo }).values.validTo).toBeNull();
    },
  );

  it('reports a period that does not end after its start', () => {
    const cells = { validFrom: '2020-01-01', validTo: '2020-01-01' };

    expect(parseCells('spare-parts', cells).error.column).toBe('validTo');
  });
});

it.each([
  ['30', 'Taps'],
  ['30;40', 'Taps'],
  ['none', ''],
  ['Bath &amp; shower; Kitchen', 'Bath & shower'],
  ['constructor', 'constructor'],
  ['#N/A', null],
])('reads the category %s through a value map as %j', (category, expectedCategory) => {
  const valueMap = { 30: 'Taps', 40: 'Showers', none: null };

  expect(parseCells('products', { category }, { valueMap }).values.category).toBe(expectedCategory);
});

it('splits a file cell at semicolons, at line breaks and before URLs', () => {
  const image = 'front, left.jpg; top.jpg\nhttps://cdn.example/a b.jpg, https://cdn.example/c.jpg';

  const { files } = parseCells('products', { image }).values;

  expect(files.map(({ source }) => source)).toEqual([
    'front, left.jpg',
    'top.jpg',
    'https://cdn.example/a b.jpg',
    'https://cdn.example/c.jpg',
  ]);
});

it.each([
  [{ header: 'care_label' }, 'Care label'],
  [{ header: 'PDF' }, null],
  [{ header: 'doc1', title: 'Data sheet' }, 'Data sheet'],
])('titles the files of the column %j as %s', (column, expectedTitle) => {
  const columns = [
    ...['materialNumber', 'name'].map((field) => ({ header: field, field })),
    { ...column, field: 'pdf' },
  ];
  const headers = columns.map(({ header }) => header);
  const rowParser = new RowParser(IMPORTERS.products, headers, { columns });

  const { values } = rowParser.parseRow({ cells: ['100', 'Mixer', '4711.pdf'] });

  expect(values.files).toEqual([{ field: 'pdf', source: '4711.pdf', title: expectedTitle }]);
});

it.each([
  [
    'products',
    {
      sku: 'materialNumber',
      title: 'name',
      description: null,
      collection: 'series',
      base_sku: 'modelNumber',
      finish_id: 'finish',
      category_ids: 'category',
      main_images: 'image',
      more_images: 'image',
      price: null,
    },
  ],
  [
    'spare-parts',
    {
      'Artikel-Nr.': 'materialNumber',
      Ersatzteilnummer: 'partNumber',
      Bezeichnung: null,
      Name: 'name',
      'Gültig ab': 'validFrom',
      valid_to: 'validTo',
      Explosionszeichnung: 'explodedDrawing',
    },
  ],
])('suggests fields for the headers of a %s file', (kind, expectedFields) => {
  const columns = suggestColumns(IMPORTERS[kind], Object.keys(expectedFields));

  expect(columns.map(({ field }) => field)).toEqual(Object.values(expectedFields));
});
