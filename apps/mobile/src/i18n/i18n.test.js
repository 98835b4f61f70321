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
