import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { createCsvFile } from '../../../src/infrastructure/spreadsheets/csv-export.js';

async function exportCell(value) {
  const file = createCsvFile('test.csv', { value: 'Value' }, [{ value }]);
  return parse(await text(file.getStream()), { bom: true })[1][0];
}

it.each(['=1+1', '+49 30', '-x', '@SUM(A1)'])(
  'keeps %s from running as a formula',
  async (value) => {
    expect(await exportCell(value)).toBe(`'${value}`);
  },
);

it('keeps a negative number a number', async () => {
  expect(await exportCell(-250)).toBe('-250');
});

it('keeps a line break inside its cell', async () => {
  expect(await exportCell('first\nsecond')).toBe('first\nsecond');
});
