import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { useSessionStore } from '../auth/sessionStore';
import { createFormatters } from '../utils/formatters';
import { germanBundles } from './de';
import { englishBundles } from './en';

const BUNDLES_BY_LANGUAGE = { en: englishBundles, de: germanBundles };

export const LANGUAGES = Object.keys(BUNDLES_BY_LANGUAGE);

function getDeviceLanguage() {
  return (
    getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en'
  );
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  resources: {},
  // React Native renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

// Lets a text format an ISO string as the screens do: `{{startsAt, dateTime}}`.
const { formatter } = i18n.services;
formatter.addCached('date', (language) => createFormatters(language).formatDate);
formatter.addCached('time', (language) => createFormatters(language).formatTime);
formatter.addCached('dateTime', (language) => createFormatters(language).formatDateTime);

for (const [language, bundles] of Object.entries(BUNDLES_BY_LANGUAGE)) {
  for (const bundle of bundles) {
    i18n.addResourceBundle(language, 'translation', bundle, true);
  }
}

useSessionStore.subscribe(({ user }, { user: previousUser }) => {
  if (user?.language !== previousUser?.language) {
    i18n.changeLanguage(user?.language ?? getDeviceLanguage());
  }
});
