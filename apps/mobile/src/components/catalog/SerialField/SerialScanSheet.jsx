import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarcodeCamera } from '../BarcodeCamera/BarcodeCamera';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';
import { useSerialScan } from '../../../hooks/useSerialScan';
import { useStyles } from './SerialScanSheet.styles';

export function SerialScanSheet({ onSerialScanned, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { handleScan, isSerialMissing } = useSerialScan(onSerialScanned);

  return (
    <BottomSheet isVisible title={t('serialField.scanSerial')} onClose={onClose}>
      <View style={styles.camera}>
        <BarcodeCamera onLabelScanned={handleScan} />
      </View>
      {isSerialMissing && <Notice tone="warning" message={t('serialField.codeWithoutSerial')} />}
      <Button label={t('scan.serial')} variant="text" onPress={onClose} />
    </BottomSheet>
  );
}
