import { AutocompleteInput, useFieldValue } from 'react-admin';

// The countries that the app offers when a company registers.
const COUNTRY_CODES = `AD AL AT BA BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT
  LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SK SM TR UA`.split(/\s+/);

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const browserCountry = COUNTRY_CODES.find((code) => navigator.language.endsWith(`-${code}`));

export function getCountryName(countryCode) {
  return countryNames.of(countryCode);
}

/** Also offers the record's own country, because the API accepts any country. */
export function CountryInput(inputProps) {
  const storedCode = useFieldValue(inputProps);
  const choices = [...new Set(COUNTRY_CODES.concat(storedCode ?? []))]
    .map((code) => ({ id: code, name: getCountryName(code) }))
    .sort((first, second) => first.name.localeCompare(second.name));

  return <AutocompleteInput choices={choices} defaultValue={browserCountry} {...inputProps} />;
}
