import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../providers/DeviceProvider';
import { AppText } from '../../ui/AppText/AppText';
import { useStyles } from './BarcodeCamera.styles';
import { CameraToggle } from './CameraToggle';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

function containsPoint({ x, y, width, height }, point) {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** The camera decodes its whole image, so `onCodeRead(text, isInFrame)` adds where the code is. */
export function Viewfinder({ onCodeRead }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ScannerView } = useDevice().barcodeScanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const [frame, setFrame] = useState(null);

  function handleCode(text, center) {
    onCodeRead(text, !center || !frame || containsPoint(frame, center));
  }

  return (
    <>
      <ScannerView
        isTorchOn={isTorchOn}
        isZoomed={isZoomed}
        onCodeScanned={handleCode}
        style={StyleSheet.absoluteFill}
      />
      <AppText color="onBrand" align="center" style={styles.hint}>
        {t(isZoomed ? 'scan.zoomHint' : 'scan.hint')}
      </AppText>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {CORNERS.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
      </View>
      <View style={styles.controls}>
        <CameraToggle
          icon="flashlight"
          label={t('scan.torch')}
          actionLabel={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          isOn={isTorchOn}
          onChange={setIsTorchOn}
        />
        <CameraToggle
          icon="search"
          label={t('scan.zoom')}
          actionLabel={t(isZoomed ? 'scan.zoomOut' : 'scan.zoomIn')}
          isOn={isZoomed}
          onChange={setIsZoomed}
        />
      </View>
    </>
  );
}
