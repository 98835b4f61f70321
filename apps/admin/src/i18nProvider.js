import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import { mergeTranslations } from 'react-admin';

const messages = mergeTranslations(englishMessages, {
  ra: {
    auth: { logout: 'Sign out' },
    notification: { created: 'Saved', updated: 'Saved', deleted: 'Deleted' },
  },
});

// Labels and the server's messages are plain English text, not translation keys.
export const i18nProvider = polyglotI18nProvider(() => messages, 'en', [], {
  onMissingKey: (text) => text,
});
