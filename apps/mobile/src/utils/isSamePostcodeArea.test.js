import { isSamePostcodeArea } from './isSamePostcodeArea';

it.each([
  ['DE', '10115', 'DE', ' d-10999', true],
  ['DE', '10115', 'DE', '12043', false],
  ['DE', '10115', 'FR', '10115', false],
  ['GB', 'SW1A 1AA', 'GB', 'sw9 8pq', true],
  ['GB', 'SW1A 1AA', 'GB', 'SE1 7PB', false],
])('compares %s %s with %s %s as %s', (country, postcode, newCountry, newPostcode, expected) => {
  const newLocation = { country: newCountry, postcode: newPostcode };

  expect(isSamePostcodeArea({ country, postcode }, newLocation)).toBe(expected);
});
