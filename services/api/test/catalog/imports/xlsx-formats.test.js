import ExcelJS from 'exceljs';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseFile } from './parse-file.js';

const PRODUCT_HEADER = ['materialNumber', 'name', 'ean', 'spec:Value'];

/** `editWorkbook` receives the first sheet and the workbook before it is saved. */
async function parseWorkbook(rows, editWorkbook = () => {}, kind = 'products') {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Data');
  sheet.addRows(rows);
  editWorkbook(sheet, workbook);
  return parseFile(await workbook.xlsx.writeBuffer(), { kind, fileName: 'Export.XLSX' });
}

/** Returns the record of a product that has `value` with the format `numFmt` at `address`. */
async function parseFormattedCell(address, numFmt, value) {
  const { records } = await parseWorkbook([PRODUCT_HEADER, ['A100', 'Mixer']], (sheet) =>
    Object.assign(sheet.getCell(address), { value, numFmt }),
  );
  return records[0];
}

describe('XLSX numbers', () => {
  it.each([
    ['00000000', 8565000, '08565000'],
    ['000\\.000\\.00\\.0', 512204001, '512.204.00.1'],
    ['0.000', 410.12, '410.120'],
    ['#,##0', 8565000, '8565000'],
    ['@', 856500012345, '856500012345'],
  ])('reads a material number in format %s', async (formatCode, value, expected) => {
    expect((await parseFormattedCell('A2', formatCode, value)).materialNumber).toBe(expected);
  });

  it.each(['General', '0.00E+00', '[$-407]General', '[Red]General;-General'])(
    'reads every digit of an EAN in format %s',
    async (formatCode) => {
      expect((await parseFormattedCell('C2', formatCode, 9520000000011)).ean).toBe('9520000000011');
    },
  );

  it.each([
    ['0.000 "kg"', 1.25, '1.25 kg'],
    ['[$-407]0.000', 2, '2'],
    ['General', 1.125, '1.1250'],
    ['0.000', 0.125, '0.125'],
    ['0.00', 1.5, '1.50'],
    ['#,##0 "kg"', 1250, '1250 kg'],
    ['mm:ss', 45 / 86_400, '00:45'],
    ['[h]:mm', 2, '48:00'],
    ['h:mm', 0.0625, '1:30'],
  ])('reads a specification in format %s with value %d as %s', async (code, value, expected) => {
    expect((await parseFormattedCell('D2', code, value)).specs[0].value).toBe(expected);
  });

  it('reports a number with more digits than a spreadsheet stores', async () => {
    const { errors } = await parseWorkbook([PRODUCT_HEADER, [1.23456789012345e17, 'Tap']]);

    expect(errors).toMatchObject([{ message: expect.stringContaining('scientific') }]);
  });

  it.each([false, true])('reads date cells when date1904 is %s', async (date1904) => {
    const rows = [
      ['partNumber', 'name', 'validFrom', 'validTo'],
      ['P1', 'Seal', new Date('2026-03-04'), new Date('9999-12-31')],
    ];

    const { records } = await parseWorkbook(
      rows,
      (sheet, workbook) => Object.assign(workbook.properties, { date1904 }),
      'spare-parts',
    );

    expect(records).toMatchObject([{ validFrom: '2026-03-04', validTo: null }]);
  });
});

describe('XLSX text', () => {
  it.each([
    [
      'formatted runs',
      { richText: [{ text: 'Füll', font: { bold: true } }, { text: 'ventil A' }] },
    ],
    ['a formula with an escape', { formula: 'C1&D1', result: 'Füllventil_x000D_\nA' }],
    ['a hyperlink', { text: 'Füllventil A', hyperlink: 'https://example.com' }],
  ])('reads the text of %s', async (description, value) => {
    const { records } = await parseWorkbook([PRODUCT_HEADER, ['A100', value]]);

    expect(records[0].name).toBe('Füllventil A');
  });

  it('keeps text that looks like an XML entity', async () => {
    expect((await parseFormattedCell('D2', '@', 'A &lt; <b>')).specs[0].value).toBe('A &lt; <b>');
  });

  it.each([
    ['an error value', { error: '#N/A' }],
    ['a formula without a result', { formula: 'C1' }],
  ])('reports %s', async (description, value) => {
    const { errors } = await parseWorkbook([PRODUCT_HEADER, ['A100', 'Mixer', value]]);

    expect(errors).toMatchObject([{ lineNumber: 2, column: 'ean' }]);
  });

  it('keeps multi-byte characters across decompressed chunks', async () => {
    const names = Array.from({ length: 1000 }, (value, index) => `${'€'.repeat(40)}${index}`);

    const { records } = await parseWorkbook([PRODUCT_HEADER, ...names.map((name) => ['A1', name])]);

    expect(records.map(({ name }) => name)).toEqual(names);
  });
});

describe('XLSX sheets', () => {
  it('reports the row number below title rows and empty rows', async () => {
    const { errors } = await parseWorkbook([['Export'], [], PRODUCT_HEADER, [], ['A100']]);

    expect(errors).toMatchObject([{ lineNumber: 5, column: 'name' }]);
  });

  it.each([
    ['a note beside the table', 'H2', { value: 'Check this' }],
    ['an empty cell in the last column', 'XFD2', { numFmt: '0.00' }],
  ])('ignores %s', async (description, address, cell) => {
    const result = await parseWorkbook([PRODUCT_HEADER, ['A100', 'Mixer']], (sheet) =>
      Object.assign(sheet.getCell(address), cell),
    );

    expect(result).toMatchObject({ records: [{ name: 'Mixer' }], errors: [] });
  });

  it('gives the value of a merged cell to each of its rows', async () => {
    const rows = [
      ['materialNumber', 'name', 'series'],
      [1, 'Mixer', 'Nova'],
      [2, 'Tap'],
      [3, 'Hose'],
    ];

    const { records } = await parseWorkbook(rows, (sheet) => sheet.mergeCells('C2:C3'));

    expect(records.map(({ series }) => series)).toEqual(['Nova', 'Nova', null]);
  });

  it('finds the table on a later sheet', async () => {
    const { records } = await parseWorkbook([['Cover']], (sheet, workbook) =>
      workbook.addWorksheet('Products').addRows([PRODUCT_HEADER, ['A100', 'Mixer']]),
    );

    expect(records).toHaveLength(1);
  });

  it('refuses a workbook with the table on two sheets', async () => {
    const result = parseWorkbook([PRODUCT_HEADER], (sheet, workbook) =>
      workbook.addWorksheet('More').addRow(PRODUCT_HEADER),
    );

    await expect(result).rejects.toThrow('2 sheets');
  });

  it('ignores a hidden sheet', async () => {
    const { records } = await parseWorkbook(
      [PRODUCT_HEADER, ['A100', 'Mixer']],
      (sheet, workbook) =>
        workbook
          .addWorksheet('Old', { state: 'hidden' })
          .addRows([PRODUCT_HEADER, ['B200', 'Tap']]),
    );

    expect(records).toMatchObject([{ name: 'Mixer' }]);
  });
});

describe('XLSX packages', () => {
  function createRelationships(targetsByType) {
    const elements = Object.entries(targetsByType).map(
      ([type, target]) => `<Relationship Id="${type}" Type="urn:x/${type}" Target="${target}"/>`,
    );
    return `<Relationships>${elements.join('')}</Relationships>`;
  }

  /** Uses other part names, letter cases and namespace prefixes than Excel does. */
  function parsePackage(rowXml) {
    const headerXml = '<x:c t="s"><x:v>0</x:v></x:c><x:c t="s"><x:v>1</x:v></x:c>';
    const parts = {
      '_rels/.rels': createRelationships({ officeDocument: '/book/main.xml' }),
      'book/_rels/main.xml.rels': createRelationships({
        worksheet: '../data/sheet%201.xml',
        sharedStrings: 'strings.xml',
      }),
      'book/main.xml':
        '<workbook xmlns:rel="urn:x"><sheets><sheet name="A" rel:id="worksheet"/></sheets></workbook>',
      'book/Strings.XML': '<sst><si><t>materialNumber</t></si><si><t>name</t></si></sst>',
      'data/sheet 1.xml': `<x:worksheet xmlns:x="urn:x"><x:sheetData>
        <x:row>${headerXml}</x:row><x:row>${rowXml}</x:row>
      </x:sheetData></x:worksheet>`,
    };
    const entries = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
    return parseFile(zipSync(Object.fromEntries(entries)), { fileName: 'products.xlsx' });
  }

  it('finds the parts through their relationships', async () => {
    const { records } = await parsePackage(
      '<x:c><x:v>100</x:v></x:c><x:c t="inlineStr"><x:is><x:t>Tap</x:t></x:is></x:c>',
    );

    expect(records).toMatchObject([{ materialNumber: '100', name: 'Tap' }]);
  });

  it.each([
    ['200,000 cells', '<x:c/>'.repeat(200_000)],
    ['a value in column 1,001', '<x:c r="ALM2"><x:v>1</x:v></x:c>'],
    ['a cell of 5 MB', `<x:c t="str"><x:v>${'x'.repeat(5e6)}</x:v></x:c>`],
  ])('refuses a row with %s, and names the limits', async (description, rowXml) => {
    await expect(parsePackage(rowXml)).rejects.toThrow('Line 2 exceeds the limit of 1,000 columns');
  });

  it.each([
    ['products.xlsx', 64, 'not a valid XLSX file'],
    ['products.xls', 64, 'Save the .xls file as XLSX or CSV'],
    ['large.xlsx', 21 * 1024 * 1024, '20 MB'],
  ])('refuses %s with %i zero bytes', async (fileName, sizeBytes, expectedMessage) => {
    await expect(parseFile(Buffer.alloc(sizeBytes), { fileName })).rejects.toThrow(expectedMessage);
  });
});
