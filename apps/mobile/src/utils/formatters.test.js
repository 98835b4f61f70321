import { createFormatters } from './formatters';

it.each([
  ['en', '3 Nov 2026'],
  ['de', '3. Nov. 2026'],
])('formats a date in %s', (language, expected) => {
  expect(createFormatters(language).formatDate('2026-11-03')).toBe(expected);
});

it.each([
  [120, '1 KB'],
  [1_450_000, '1,5 MB'],
  [2_000_000_000, '2 GB'],
])('formats %d bytes in German as %s', (sizeBytes, expected) => {
  expect(createFormatters('de').formatFileSize(sizeBytes)).toBe(expected);
});
