import { parseScanCode } from './parseScanCode';

const GTIN = '09521000000018';

it.each([
  ['an EAN-13', '9521000000018', GTIN, null],
  ['an EAN-13 with a symbology prefix', ']E09521000000018', GTIN, null],
  ['an EAN-13 with a trailing line break', '9521000000018\r\n', GTIN, null],
  ['an EAN-8', '95200019', '00000095200019', null],
  ['a UPC-A', '952100000018', '00952100000018', null],
  ['a GTIN-14', GTIN, GTIN, null],
  ['a bracketed element string', `(01)${GTIN}(21)AB1234`, GTIN, 'AB1234'],
  [
    'an element string with separators',
    `]C110LOT7\x1d01${GTIN}21AB1234\x1d11260504`,
    GTIN,
    'AB1234',
  ],
  ['an element string with a leading separator', `\x1d01${GTIN}21AB1234`, GTIN, 'AB1234'],
  ['a printed element string with spaces', `(01) 0 9521000 00001 8 (21) AB1234`, GTIN, 'AB1234'],
  ['a batch number that contains 21', `01${GTIN}10A21B`, GTIN, null],
  ['a Digital Link with a path prefix', `https://manufacturer.example/21/p/01/${GTIN}`, GTIN, null],
  [
    'a Digital Link with an escaped serial',
    `https://manufacturer.example/01/${GTIN}/21/A%2F1234/?17=270101`,
    GTIN,
    'A/1234',
  ],
  ['an uppercase Digital Link', `HTTPS://MANUFACTURER.EXAMPLE/01/${GTIN}`, GTIN, null],
  [
    'a Digital Link with the GTIN in its query',
    `https://manufacturer.example/8004/95210001?01=${GTIN}`,
    GTIN,
    null,
  ],
  ['a wrong check digit', '9521000000019', null, null],
  ['a serial that starts with 21', '21AB123456', null, null],
  ['a URL with a malformed escape', 'https://manufacturer.example/01/%E0', null, null],
  ['an empty code', '', null, null],
])('parses %s', (description, code, gtin, serial) => {
  expect(parseScanCode(code)).toMatchObject({ gtin, serial });
});

it.each([
  [']C1DR5951', 'DR5951'],
  [']A0 DR5951\r\n', 'DR5951'],
  [`]d2\x1d01${GTIN}`, `01${GTIN}`],
  [`(01) ${GTIN} (21) AB1234`, `(01)${GTIN}(21)AB1234`],
  ['77.001/A', '77.001/A'],
  ['95200019', '95200019'],
])('cleans %j to %j', (text, expectedCode) => {
  expect(parseScanCode(text).code).toBe(expectedCode);
});

it('truncates a code to the 1000 characters that the server accepts', () => {
  expect(parseScanCode('X'.repeat(7000)).code).toHaveLength(1000);
});

it.each([
  ['9521000000019', true],
  ['(01)09521000000019(21)AB1234', true],
  ['9521000000018', false],
  ['95200018', false],
  ['AB12345678901', false],
])('sets hasInvalidCheckDigit of %s to %s', (code, expectedValue) => {
  expect(parseScanCode(code).hasInvalidCheckDigit).toBe(expectedValue);
});
