import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useColors } from '../../../theme';
import { EmptyState } from '../EmptyState/EmptyState';
import { useAnnouncement } from '../LiveRegion/announcements';
import { useStyles } from './QueryFallback.styles';

/** The loading state, or the error with Retry, of a query that has no data to show. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const errorMessage = useErrorMessage(query.error);
  useAnnouncement(!query.isFetching && errorMessage);

  if (!query.error || query.isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.primary}
        style={styles.indicator}
      />
    );
  }
  if (query.error.isUnavailable) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('common.unavailable')}
        message={errorMessage}
      />
    );
  }
  return (
    <EmptyState
      icon={query.error.isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={errorMessage}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
