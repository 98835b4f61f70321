import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow/ListRow';

/** An entry with a locked `benefit` still opens its screen, which may hold earlier records. */
export function ProgramEntry({ routeName, icon, benefit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = benefit?.isUnlocked === false;

  return (
    <ListRow
      icon={isLocked ? 'lock-closed-outline' : icon}
      tone={isLocked ? 'neutral' : 'primary'}
      title={t(`program.entries.${routeName}.title`)}
      subtitle={
        isLocked
          ? t('loyalty.locked', { count: benefit.missingPoints, status: benefit.minStatus })
          : t(`program.entries.${routeName}.subtitle`)
      }
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
