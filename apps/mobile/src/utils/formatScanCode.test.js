import { formatScanCode } from './formatScanCode';

it.each([
  ['9521000000018', '9521000000018'],
  ['952100000018', '952100000018'],
  [']C1010952100000001821AB1234\x1d11260504', '9521000000018 · AB1234'],
  ['https://manufacturer.example/01/09521000000018', '9521000000018'],
  ['95200019', '95200019'],
  [']C1DR5951', 'DR5951'],
  ['PARCEL\r\n4711\x1d', 'PARCEL 4711'],
])('formats %j as %s', (code, expectedText) => {
  expect(formatScanCode({ code })).toBe(expectedText);
});

it('adds the GTIN that was read beside a plain serial', () => {
  const scan = { code: 'AB1234', gtin: '09521000000018', serial: 'AB1234' };

  expect(formatScanCode(scan)).toBe('9521000000018 · AB1234');
});
