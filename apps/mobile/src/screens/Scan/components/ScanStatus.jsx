import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useColors } from '../../../theme';
import { formatScanCode } from '../../../utils/formatScanCode';
import { useStyles } from './ScanStatus.styles';

/** `action` holds the props of a Button. */
function StatusCard({ action, children }) {
  const styles = useStyles();

  return (
    <Card role="alert" aria-live="polite" style={styles.card}>
      {children}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Card>
  );
}

export function ScanStatus({ scan, onRetry, onDismiss, onOpenProduct, onContactService }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const code = formatScanCode(scan.code);
  const closeButton = <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />;

  switch (scan.outcome) {
    case 'loading':
      return (
        <StatusCard>
          <ListRow
            leading={<ActivityIndicator color={colors.primary} style={styles.indicator} />}
            title={t('scan.lookingUp')}
            subtitle={code}
          />
        </StatusCard>
      );
    case 'unknown':
      return (
        <StatusCard
          action={{
            icon: 'chatbubbles-outline',
            label: t('scan.contactService'),
            onPress: onContactService,
          }}
        >
          <ListRow
            icon="help-outline"
            tone="warning"
            title={t('errors.PRODUCT_NOT_FOUND')}
            subtitle={code}
            action={closeButton}
          />
        </StatusCard>
      );
    case 'unreachable':
      return (
        <StatusCard
          action={isOnline && { variant: 'secondary', label: t('common.retry'), onPress: onRetry }}
        >
          <ListRow
            icon="cloud-offline-outline"
            title={t('scan.pending')}
            subtitle={t('scan.savedInHistory', { code })}
            action={closeButton}
          />
        </StatusCard>
      );
    default:
      return (
        <StatusCard action={{ label: t('scan.openProduct'), onPress: onOpenProduct }}>
          <ProductRow product={scan.product} action={closeButton} />
        </StatusCard>
      );
  }
}
