const LOCALES = { en: 'en-GB', de: 'de-DE' };

/** Formats a `YYYY-MM-DD` date for a mail or a certificate, such as `1. März 2029`. */
export function formatLongDate(date, language) {
  return new Date(date).toLocaleDateString(LOCALES[language], {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}
