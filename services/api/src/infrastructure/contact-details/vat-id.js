import stdnumPackage from 'stdnum';

const { euVat, stdnum } = stdnumPackage;

// Keyed by VAT prefix, which differs from the country code for Greece and Northern Ireland.
const VALIDATORS_BY_PREFIX = {
  ...euVat,
  EL: euVat.GR,
  GB: [stdnum.GB.vat],
  XI: [stdnum.GB.vat],
  CH: [stdnum.CH.vat, stdnum.CH.uid],
  NO: [stdnum.NO.mva, stdnum.NO.orgnr],
};

/** Returns the VAT ID with its prefix and without separators, or null if its checksum is wrong. */
export function normalizeVatId(vatId, country) {
  const compactId = vatId.toUpperCase().replace(/[^A-Z0-9]/g, '');
  const typedPrefix = compactId.slice(0, 2);
  const hasPrefix = Object.hasOwn(VALIDATORS_BY_PREFIX, typedPrefix);
  const prefix = (hasPrefix ? typedPrefix : country).replace('GR', 'EL');

  const validators = VALIDATORS_BY_PREFIX[prefix];
  if (!validators) {
    return compactId || null;
  }

  // stdnum treats the Swiss prefix as part of the number, and every other one as separate.
  const number = hasPrefix && prefix !== 'CH' ? compactId.slice(2) : compactId;
  const result = validators
    .map((validator) => validator.validate(number))
    .find(({ isValid }) => isValid);
  if (!result) {
    return null;
  }
  return prefix === 'CH' ? result.compact : `${prefix}${result.compact}`;
}
