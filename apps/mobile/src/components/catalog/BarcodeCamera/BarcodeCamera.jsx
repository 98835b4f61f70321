import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { useDevice } from '../../../providers/DeviceProvider';
import { EmptyState } from '../../ui/EmptyState/EmptyState';
import { useStyles } from './BarcodeCamera.styles';
import { useLabelCollector } from './useLabelCollector';
import { Viewfinder } from './Viewfinder';

/**
 * Calls `onLabelScanned(scan)` once per label; see `LabelCollector`. The camera runs only on a
 * focused screen, and shows its image without scanning while `isPaused`.
 */
export function BarcodeCamera({ onLabelScanned, isPaused = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { linking } = useDevice();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const addReading = useLabelCollector(onLabelScanned, isFocused && !isPaused);

  if (permission === 'denied') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('scan.cameraDeniedTitle')}
        message={t('scan.cameraDeniedMessage')}
        action={{ label: t('scan.openSettings'), onPress: linking.openSystemSettings }}
      />
    );
  }
  return (
    <View style={styles.camera}>
      {permission === 'granted' && isFocused && <Viewfinder onCodeRead={addReading} />}
    </View>
  );
}
