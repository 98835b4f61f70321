import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { usePartsList } from '../../../hooks/usePartsList';

export function PartsListShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = usePartsList().items.length;

  return (
    <ListRow
      icon="list-outline"
      title={t('partsList.title')}
      subtitle={count > 0 && t('partsList.itemCount', { count })}
      onPress={() => navigation.navigate('PartsList')}
    />
  );
}
