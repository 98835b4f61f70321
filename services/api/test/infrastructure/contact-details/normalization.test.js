import { describe, expect, it } from 'vitest';
import { normalizePhoneNumber } from '../../../src/infrastructure/contact-details/phone-number.js';
import { normalizePostcode } from '../../../src/infrastructure/contact-details/postcode.js';
import { normalizeVatId } from '../../../src/infrastructure/contact-details/vat-id.js';

describe('normalizeVatId', () => {
  it.each([
    ['de 136.695.976', 'DE', 'DE136695976'],
    ['136695976', 'DE', 'DE136695976'],
    ['DE: 136695976', 'AT', 'DE136695976'],
    ['GR 123456783', 'GR', 'EL123456783'],
    ['che-123.456.788 mwst', 'CH', 'CHE123456788MWST'],
    ['DE136695977', 'DE', null],
    ['none', 'DE', null],
  ])('maps %j in %s to %j', (vatId, country, expected) => {
    expect(normalizeVatId(vatId, country)).toBe(expected);
  });
});

describe('normalizePostcode', () => {
  it.each([
    ['D-01067', 'DE', '01067'],
    ['de 01067', 'DE', '01067'],
    ['nl-2611et', 'NL', '2611 ET'],
    ['A–1010', 'AT', '1010'],
    ['00950', 'PL', '00-950'],
    ['LV-1050', 'LV', '1050'],
    ['sw1a 1aa', 'GB', 'SW1A 1AA'],
    ['M11AE', 'GB', 'M1 1AE'],
    ['D02X285', 'IE', 'D02 X285'],
    ['11000', 'CZ', '110 00'],
    ['10557', 'GR', '105 57'],
    ['SE-114 55', 'SE', '114 55'],
    ['81101', 'SK', '811 01'],
    ['vlt1117', 'MT', 'VLT 1117'],
    ['K1A0B1', 'CA', 'K1A 0B1'],
    ['\u200eD-01067\u00a0', 'DE', '01067'],
    ['1067', 'DE', null],
  ])('maps %j in %s to %j', (postcode, country, expected) => {
    expect(normalizePostcode(postcode, country)).toBe(expected);
  });
});

describe('normalizePhoneNumber', () => {
  it.each([
    ['030 / 123 45-67', 'DE', '+49301234567'],
    ['+49 (0)30 1234567', 'AT', '+49301234567'],
    ['0049 30 1234567', 'DE', '+49301234567'],
    ['\u202a+49\u202f30\u200e 1234567\u202c', 'DE', '+49301234567'],
    ['32 12 34 56', 'DK', '+4532123456'],
    ['7654321', 'DE', null],
    ['call me', 'DE', null],
  ])('maps %j in %s to %j', (phoneNumber, country, expected) => {
    expect(normalizePhoneNumber(phoneNumber, country)).toBe(expected);
  });
});
