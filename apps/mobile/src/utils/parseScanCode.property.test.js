import fc from 'fast-check';
import { parseScanCode } from './parseScanCode';

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

function appendCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 1 : 3), 0);
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

const gtins = fc.stringMatching(/^\d{11,13}$/).map(appendCheckDigit);
const paddedGtins = gtins.map((gtin) => gtin.padStart(14, '0'));
// The characters that GS1 allows in a serial or batch number.
const identifiers = fc.stringMatching(/^[!"%-?A-Z_a-z]{1,20}$/);
const prefixes = fc.constantFrom('', ']C1', ']d2', ']Q3', '\x1d');

it('pads any valid GTIN to 14 digits', () => {
  fc.assert(
    fc.property(gtins, (gtin) => {
      expect(parseScanCode(gtin)).toMatchObject({ gtin: gtin.padStart(14, '0'), serial: null });
    }),
  );
});

it('refuses any GTIN with one wrong digit', () => {
  fc.assert(
    fc.property(gtins, fc.nat(11), fc.integer({ min: 1, max: 9 }), (gtin, index, offset) => {
      const digits = [...gtin];
      digits[index] = (Number(digits[index]) + offset) % 10;

      expect(parseScanCode(digits.join('')).gtin).toBeNull();
    }),
  );
});

it('reads an element string whose elements have any order', () => {
  const orders = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  fc.assert(
    fc.property(
      paddedGtins,
      identifiers,
      identifiers,
      prefixes,
      orders,
      (gtin, serial, batch, prefix, order) => {
        const elements = [`01${gtin}`, `21${serial}\x1d`, `10${batch}\x1d`, '11260504'];
        const code = order.map((index) => elements[index]).join('');

        expect(parseScanCode(`${prefix}${code}`)).toMatchObject({ gtin, serial });
      },
    ),
  );
});

it('reads a Digital Link below any path', () => {
  fc.assert(
    fc.property(fc.webUrl(), paddedGtins, identifiers, (baseUrl, gtin, serial) => {
      // A URL cannot hold these two as path segments.
      fc.pre(!['.', '..'].includes(serial));
      const code = `${baseUrl}/01/${gtin}/21/${encodeURIComponent(serial)}`;

      expect(parseScanCode(code)).toMatchObject({ gtin, serial });
    }),
  );
});

it('finds nothing in any text without eight consecutive digits', () => {
  const starts = fc.constantFrom(
    '',
    '01',
    '(01)',
    '21',
    ']C1',
    'https://',
    'https://a.example/01/',
  );
  fc.assert(
    fc.property(starts, fc.string({ unit: 'binary-ascii' }), (start, text) => {
      fc.pre(!/\d{8}/.test(`${start}${text}`));

      expect(parseScanCode(`${start}${text}`)).toMatchObject({ gtin: null, serial: null });
    }),
  );
});
