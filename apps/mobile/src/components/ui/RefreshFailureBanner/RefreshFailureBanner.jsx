import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { AppText } from '../AppText/AppText';
import { LiveRegion } from '../LiveRegion/LiveRegion';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './RefreshFailureBanner.styles';

/** Reports a failed refetch of a `query` with cached data. `OfflineBanner` replaces it offline. */
export function RefreshFailureBanner({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (!query.isRefetchError || query.isFetching || !isOnline) {
    return null;
  }
  return (
    <LiveRegion message={t('common.refreshFailed')} style={styles.banner}>
      <AppText variant="metadata" color="warning" style={styles.message}>
        {t('common.refreshFailed')}
      </AppText>
      <Touchable onPress={() => query.refetch()} style={styles.button}>
        <AppText variant="label" color="warning">
          {t('common.retry')}
        </AppText>
      </Touchable>
    </LiveRegion>
  );
}
