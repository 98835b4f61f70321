import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSnapshotFile } from '../../../hooks/useSnapshot';
import { useColors } from '../../../theme';
import { RetryRow } from './RetryRow';

/** Shows the size of the catalog snapshot, and when the server last confirmed it. */
export function CatalogStatus({ renewalQuery: { error, isFetching, refetch } }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatFileSize } = useFormatters();
  const snapshotFile = useSnapshotFile();
  const canRetry = useIsOnline() && Boolean(error) && !isFetching;

  const rowProps = snapshotFile
    ? {
        icon: 'checkmark-circle-outline',
        tone: 'success',
        title: t('library.catalog.title'),
        subtitle: t('library.catalog.sizeAndDate', {
          size: formatFileSize(snapshotFile.sizeBytes),
          confirmedAt: snapshotFile.confirmedAt,
        }),
      }
    : {
        icon: 'cloud-download-outline',
        title: t('library.catalog.missingTitle'),
        subtitle:
          !canRetry && t(isFetching ? 'library.catalog.downloading' : 'library.catalog.waiting'),
      };

  return (
    <ListGroup>
      <ListRow {...rowProps} trailing={isFetching && <ActivityIndicator color={colors.primary} />}>
        <AppText variant="metadata" color="muted">
          {t('library.catalog.contents')}
        </AppText>
      </ListRow>
      {canRetry && <RetryRow error={error} onRetry={refetch} />}
    </ListGroup>
  );
}
