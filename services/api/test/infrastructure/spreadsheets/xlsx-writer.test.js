import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { XlsxWriter } from '../../../src/infrastructure/spreadsheets/xlsx-writer.js';
import { readWorkbookRows } from '../../support/workbooks.js';

async function exportCell(value, column = {}) {
  const writer = new XlsxWriter({ programTimeZone: 'Europe/Berlin' });
  const file = await writer.createFile('test', { value: { header: 'Value', ...column } }, [
    { value },
  ]);
  return (await readWorkbookRows(await buffer(file.getStream())))[0].Value;
}

it.each(['=1+1', '+49 30', '@SUM(A1)', '01067', 'Müller; <b>&\nSöhne', -250])(
  'keeps the value and the type of %j',
  async (value) => {
    expect(await exportCell(value)).toBe(value);
  },
);

it.each([
  ['timestamp', '2027-01-15T23:30:00Z', '2027-01-16T00:30'],
  ['timestamp', '2027-07-15T23:30:00Z', '2027-07-16T01:30'],
  ['date', '2027-07-15', '2027-07-15T00:00'],
])('writes the %s %s as the local time %s', async (type, value, expectedTime) => {
  expect(await exportCell(value, { type })).toEqual(new Date(`${expectedTime}Z`));
});

it.each([
  ['noShow', 'No-show'],
  [false, 'No'],
])('writes %s as %s', async (value, expectedText) => {
  expect(await exportCell(value, { labels: { noShow: 'No-show' } })).toBe(expectedText);
});
