import { selectLookupResult } from './selectLookupResult';

const GTIN = '09521000000018';
const FOUND = {
  outcome: 'found',
  product: { materialNumber: '410.101.00' },
  serialRecord: null,
  alternativeProducts: [],
};

function createPair(code, fields) {
  return { ...FOUND, code, gtin: GTIN, serial: code, ...fields };
}

function createPlainResult(code, fields) {
  return { code, gtin: null, serial: null, ...fields };
}

it.each([
  [
    'the serial that the catalog knows',
    [createPair('LOT123'), createPair('AB1234', { serialRecord: { serial: 'AB1234' } })],
    'AB1234',
  ],
  ['no serial from the material number', [createPair('41010100')], null],
  [
    'the other plain code beside the material number',
    [createPair('41010100'), createPair('20260001')],
    '20260001',
  ],
  [
    'an unchecked serial beside a material number',
    [createPlainResult('AB1234', { outcome: 'unreachable' }), createPlainResult('41010100', FOUND)],
    'AB1234',
  ],
  [
    'no serial from a code that the server does not know',
    [createPlainResult('PARCEL1', { outcome: 'unknown' }), createPlainResult('41010100', FOUND)],
    null,
  ],
])('selects the product with %s', (description, results, serial) => {
  expect(selectLookupResult(results)).toMatchObject({ outcome: 'found', serial });
});

it('does not report a label as unknown while one of its codes is unchecked', () => {
  const results = [{ outcome: 'unknown' }, { outcome: 'unreachable' }];

  expect(selectLookupResult(results).outcome).toBe('unreachable');
});
