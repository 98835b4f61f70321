import { randomBytes } from 'node:crypto';
import ExcelJS from 'exceljs';
import { describe, expect, it } from 'vitest';
import { testServer, useTestServer } from '../../support/test-server.js';
import { getProduct, importFile, lookUpCode, useEmptyCatalog } from './import-requests.js';

useTestServer();
useEmptyCatalog();

const PRODUCT_HEADER = ['materialNumber', 'name', 'ean'];
const SERIAL_HEADER = ['serial', 'materialNumber', 'productionDate'];

/** `editWorkbook` receives the first sheet and the workbook before it is saved. */
async function importWorkbook(kind, rows, editWorkbook = () => {}) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Data');
  sheet.addRows(rows);
  editWorkbook(sheet, workbook);
  return importFile(kind, await workbook.xlsx.writeBuffer(), {}, 'Export.XLSX');
}

describe('XLSX cells', () => {
  it.each([
    ['00000000', 8565000, '08565000'],
    ['000\\.000\\.00\\.0', 512204001, '512.204.00.1'],
    ['#,##0', 8565000, '8565000'],
    ['@', 856500012345, '856500012345'],
  ])('reads a material number in format %s', async (formatCode, value, expected) => {
    await importWorkbook('products', [PRODUCT_HEADER, [value, 'Mixer']], (sheet) => {
      sheet.getCell('A2').numFmt = formatCode;
    });

    expect((await getProduct(expected)).materialNumber).toBe(expected);
  });

  it.each(['General', '0.00E+00'])(
    'reads every digit of an EAN in format %s',
    async (formatCode) => {
      await importWorkbook(
        'products',
        [PRODUCT_HEADER, ['A100', 'Mixer', 9520000000011]],
        (sheet) => {
          sheet.getCell('C2').numFmt = formatCode;
        },
      );

      expect((await getProduct('A100')).ean).toBe('9520000000011');
    },
  );

  it('reports a number with more digits than a spreadsheet stores', async () => {
    const result = await importWorkbook('products', [PRODUCT_HEADER, [1.23456789012345e17, 'Tap']]);

    expect(result.errors).toMatchObject([{ message: expect.stringContaining('scientific') }]);
  });

  it.each([
    ['formatted runs', { richText: [{ text: 'Füll', font: { bold: true } }, { text: 'ventil' }] }],
    ['a formula', { formula: 'C1&D1', result: 'Füllventil' }],
    ['a hyperlink', { text: 'Füllventil', hyperlink: 'https://example.com' }],
  ])('reads the text of %s', async (description, value) => {
    await importWorkbook('products', [PRODUCT_HEADER, ['A100', value]]);

    expect((await getProduct('A100')).name).toBe('Füllventil');
  });

  it('keeps text that looks like an XML entity', async () => {
    await importWorkbook('products', [PRODUCT_HEADER, ['A100', 'A &lt; <b>']]);

    expect((await getProduct('A100')).name).toBe('A &lt; <b>');
  });

  it.each([
    ['an error value', { error: '#N/A' }],
    ['a formula without a result', { formula: 'C1' }],
  ])('reports %s', async (description, value) => {
    const result = await importWorkbook('products', [PRODUCT_HEADER, ['A100', 'Mixer', value]]);

    expect(result.errors).toMatchObject([{ lineNumber: 2, column: 'ean' }]);
  });

  it.each([false, true])('reads a date cell when date1904 is %s', async (date1904) => {
    await importFile('products', ['materialNumber,name', 'A100,Mixer']);
    const rows = [SERIAL_HEADER, ['SN000001', 'A100', new Date('2026-03-04T00:00:00Z')]];

    await importWorkbook('serials', rows, (sheet, workbook) => {
      workbook.properties.date1904 = date1904;
    });

    expect((await lookUpCode('SN000001')).serialRecord.productionDate).toBe('2026-03-04');
  });

  it('keeps multi-byte characters across decompressed chunks', async () => {
    const rows = Array.from({ length: 2000 }, (value, index) => [
      `A${index}`,
      `${'€'.repeat(40)}${index}`,
    ]);

    await importWorkbook('products', [PRODUCT_HEADER, ...rows]);

    const products = await testServer.database.queryRows('SELECT name FROM products');
    expect(products.map(({ name }) => name).sort()).toEqual(rows.map(([, name]) => name).sort());
  });
});

describe('XLSX sheets', () => {
  it('reports the row number below title rows and empty rows', async () => {
    const result = await importWorkbook('products', [['Export'], [], PRODUCT_HEADER, [], ['A100']]);

    expect(result.errors).toMatchObject([{ lineNumber: 5, column: 'name' }]);
  });

  it('ignores a note beside the table', async () => {
    const rows = [
      [null, ...PRODUCT_HEADER],
      [null, 'A100', 'Mixer', null, null, 'Check this'],
    ];

    expect(await importWorkbook('products', rows)).toMatchObject({
      createdCount: 1,
      errorCount: 0,
    });
  });

  it('finds the table on a later sheet', async () => {
    const result = await importWorkbook('products', [['Cover']], (sheet, workbook) =>
      workbook.addWorksheet('Products').addRows([PRODUCT_HEADER, ['A100', 'Mixer']]),
    );

    expect(result.createdCount).toBe(1);
  });

  it('refuses a workbook with the table on two sheets', async () => {
    const result = await importWorkbook('products', [PRODUCT_HEADER], (sheet, workbook) =>
      workbook.addWorksheet('More').addRow(PRODUCT_HEADER),
    );

    expect(result).toMatchObject({
      code: 'INVALID_FILE',
      message: expect.stringContaining('2 sheets'),
    });
  });

  it('ignores a hidden sheet', async () => {
    const result = await importWorkbook(
      'products',
      [PRODUCT_HEADER, ['A100', 'Mixer']],
      (sheet, workbook) =>
        workbook
          .addWorksheet('Old', { state: 'hidden' })
          .addRows([PRODUCT_HEADER, ['B200', 'Tap']]),
    );

    expect(result.createdCount).toBe(1);
  });
});

describe('XLSX files', () => {
  it('refuses a file that is not a workbook', async () => {
    const result = await importFile('products', 'materialNumber,name', {}, 'products.xlsx');

    expect(result).toMatchObject({
      code: 'INVALID_FILE',
      message: expect.stringContaining('XLSX'),
    });
  });

  it('asks to save an XLS file in a supported format', async () => {
    const result = await importFile('products', randomBytes(64), {}, 'products.xls');

    expect(result.message).toBe('Save the .xls file as XLSX or CSV');
  });

  it('names the limit of 20 MB', async () => {
    const result = await importFile('products', Buffer.alloc(21 * 1024 * 1024), {}, 'large.xlsx');

    expect(result).toMatchObject({
      code: 'PAYLOAD_TOO_LARGE',
      message: expect.stringContaining('20 MB'),
    });
  });
});
