import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Section } from '../../../components/ui/Section/Section';

/** A section with a link to the full list at `routeName`. */
export function ProgramSection({ routeName, isEmpty, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`program.entries.${routeName}.title`);
  const action = {
    label: t('common.showAll'),
    accessibleName: `${title}: ${t('common.showAll')}`,
    onPress: () => navigation.navigate(routeName),
  };

  return (
    <Section title={title} action={action}>
      {isEmpty ? (
        <AppText color="muted">{t(`program.entries.${routeName}.empty`)}</AppText>
      ) : (
        children
      )}
    </Section>
  );
}
