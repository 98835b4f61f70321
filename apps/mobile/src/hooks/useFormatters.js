import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../i18n/i18n';
import { createFormatters } from '../utils/formatters';

const formattersByLanguage = new Map(
  LANGUAGES.map((language) => [language, createFormatters(language)]),
);

export function useFormatters() {
  return formattersByLanguage.get(useTranslation().i18n.language);
}
