import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQueuedRecordCounts } from '../../../hooks/useInstallationRecords';
import { AppText } from '../../ui/AppText/AppText';
import { ListRow } from '../../ui/ListRow/ListRow';

/** A `ListRow` that opens the installation records, and counts those that the server lacks. */
export function InstallationRecordsShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rejectedCount, pendingCount } = useQueuedRecordCounts();

  return (
    <ListRow
      icon="clipboard-outline"
      tone={rejectedCount > 0 ? 'danger' : undefined}
      title={t('installationRecords.title')}
      subtitle={pendingCount > 0 && t('installationRecords.pendingCount', { count: pendingCount })}
      onPress={() => navigation.navigate('InstallationRecordList')}
    >
      {rejectedCount > 0 && (
        <AppText variant="metadata" color="danger">
          {t('installationRecords.rejectedCount', { count: rejectedCount })}
        </AppText>
      )}
    </ListRow>
  );
}
