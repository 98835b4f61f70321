import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { useDevice } from '../../../providers/DeviceProvider';
import { AppText } from '../../ui/AppText/AppText';
import { EmptyState } from '../../ui/EmptyState/EmptyState';
import { Icon } from '../../ui/Icon/Icon';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './BarcodeCamera.styles';
import { useRepeatFilter } from './useRepeatFilter';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

function TorchButton({ isOn, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isOn ? 'brand' : 'onBrand';

  return (
    <Touchable
      aria-label={t(isOn ? 'scan.torchOff' : 'scan.torchOn')}
      onPress={onPress}
      style={[styles.torchButton, isOn && styles.activeTorchButton]}
    >
      <Icon name={isOn ? 'flashlight' : 'flashlight-outline'} color={color} />
      <AppText variant="label" color={color}>
        {t('scan.torch')}
      </AppText>
    </Touchable>
  );
}

function Viewfinder({ onCodeScanned }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ScannerView } = useDevice().barcodeScanner;
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <>
      <ScannerView
        isTorchOn={isTorchOn}
        onCodeScanned={onCodeScanned}
        style={StyleSheet.absoluteFill}
      />
      <AppText color="onBrand" align="center" style={styles.hint}>
        {t('scan.hint')}
      </AppText>
      <View style={styles.frame}>
        {CORNERS.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
      </View>
      <TorchButton isOn={isTorchOn} onPress={() => setIsTorchOn(!isTorchOn)} />
    </>
  );
}

/** Reports each barcode once while it stays in view. The camera runs only on a focused screen. */
export function BarcodeCamera({ onCodeScanned }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { linking } = useDevice();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const handleCameraCallback = useRepeatFilter(onCodeScanned);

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
      {permission === 'granted' && isFocused && <Viewfinder onCodeScanned={handleCameraCallback} />}
    </View>
  );
}
