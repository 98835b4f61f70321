import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { LiveRegion } from '../../../components/ui/LiveRegion/LiveRegion';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useColors } from '../../../theme';
import { formatScanCode } from '../../../utils/formatScanCode';
import { listProductChoices } from '../../../utils/listProductChoices';
import { formatProductName } from '../../../utils/productNames';
import { useStyles } from './ScanStatus.styles';

/** `action` holds the props of a Button. VoiceOver speaks `announcement`. */
function StatusCard({ announcement, action, children }) {
  const styles = useStyles();

  return (
    <LiveRegion role="alert" message={announcement}>
      <Card style={styles.card}>
        {children}
        {action && (
          <View style={styles.section}>
            <Button {...action} />
          </View>
        )}
      </Card>
    </LiveRegion>
  );
}

export function ScanStatus({ scan, onRetry, onDismiss, onOpenProduct, onContactService }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const code = formatScanCode(scan);
  const misreadHint = scan.hasInvalidCheckDigit && t('scan.misread');
  const closeButton = <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />;

  if (listProductChoices(scan).length > 0) {
    return (
      <StatusCard
        announcement={t('scan.severalProducts')}
        action={{ label: t('scan.choose'), onPress: onOpenProduct }}
      >
        <ListRow
          icon="copy-outline"
          title={t('scan.severalProducts')}
          subtitle={code}
          action={closeButton}
        />
      </StatusCard>
    );
  }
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
          announcement={`${t('errors.PRODUCT_NOT_FOUND')}. ${misreadHint || code}`}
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
          {misreadHint && (
            <AppText variant="metadata" color="warning" style={styles.section}>
              {misreadHint}
            </AppText>
          )}
        </StatusCard>
      );
    case 'unreachable':
      return (
        <StatusCard
          announcement={t('scan.pending')}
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
        <StatusCard
          announcement={t('scan.found', { name: formatProductName(scan.product) })}
          action={{ label: t('scan.openProduct'), onPress: onOpenProduct }}
        >
          <ProductRow product={scan.product} action={closeButton} />
        </StatusCard>
      );
  }
}
