import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useFailedSaveCount } from '../../../hooks/useLibrary';

export function FailedSavesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useFailedSaveCount();

  if (count === 0) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="alert-circle-outline"
        tone="warning"
        title={t('library.failedCount', { count })}
        onPress={() => navigation.navigate('OfflineLibrary')}
      />
    </ListGroup>
  );
}
