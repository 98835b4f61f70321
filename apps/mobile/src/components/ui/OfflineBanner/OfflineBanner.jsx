import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { LiveRegion } from '../LiveRegion/LiveRegion';
import { useStyles } from './OfflineBanner.styles';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <LiveRegion message={t('common.offline')} style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <AppText variant="label" color="warning">
        {t('common.offline')}
      </AppText>
    </LiveRegion>
  );
}
