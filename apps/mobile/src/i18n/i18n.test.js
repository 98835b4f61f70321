import { i18n } from './i18n';

function listKeys(bundle) {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string' ? [key] : listKeys(value).map((childKey) => `${key}.${childKey}`),
  );
}

it('has the same keys in English and German', () => {
  const englishKeys = listKeys(i18n.getResourceBundle('en', 'translation'));
  const germanKeys = listKeys(i18n.getResourceBundle('de', 'translation'));

  expect(germanKeys.sort()).toEqual(englishKeys.sort());
});

it.each([
  ['en', 'date', '5 Mar 2027'],
  ['en', 'time', '14:30'],
  ['de', 'dateTime', '5. März 2027, 14:30'],
])('formats an ISO parameter in %s as %s', (language, format, expected) => {
  const options = { lng: language, defaultValue: `{{at, ${format}}}`, at: '2027-03-05T14:30:00' };

  expect(i18n.t('missingKey', options)).toBe(expected);
});
