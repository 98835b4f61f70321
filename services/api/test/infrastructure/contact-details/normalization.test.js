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
    ['nl-2611et', 'NL', '2611ET'],
    ['A–1010', 'AT', '1010'],
    ['00950', 'PL', '00-950'],
    ['LV-1050', 'LV', '1050'],
    ['sw1a 1aa', 'GB', 'SW1A1AA'],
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
    ['call me', 'DE', null],
  ])('maps %j in %s to %j', (phoneNumber, country, expected) => {
    expect(normalizePhoneNumber(phoneNumber, country)).toBe(expected);
  });
});
