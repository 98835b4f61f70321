import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ui/ChoiceRow/ChoiceRow';
import { ErrorNotice } from '../../../components/ui/ErrorNotice/ErrorNotice';
import { Field } from '../../../components/ui/Field/Field';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useChangeLanguage } from '../../../hooks/useProfile';
import { LANGUAGES } from '../../../i18n/i18n';

export function LanguageField({ selectedLanguage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const languageChange = useChangeLanguage();

  return (
    <>
      <Field label={t('profile.language')} hint={t('profile.languageHint')}>
        <ListGroup>
          {LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              label={t('profile.languageName', { lng: language })}
              isSelected={language === selectedLanguage}
              isDisabled={!isOnline || languageChange.isPending}
              onPress={() => languageChange.mutate(language)}
            />
          ))}
        </ListGroup>
      </Field>
      <ErrorNotice error={languageChange.error} />
    </>
  );
}
