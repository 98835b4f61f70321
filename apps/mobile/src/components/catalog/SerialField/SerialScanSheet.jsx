import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarcodeCamera } from '../BarcodeCamera/BarcodeCamera';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';
import { ErrorNotice } from '../../ui/ErrorNotice/ErrorNotice';
import { Notice } from '../../ui/Notice/Notice';
import { useSerialScan } from '../../../hooks/useSerialScan';
import { useStyles } from './SerialScanSheet.styles';

export function SerialScanSheet({ onSerialScanned, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { handleCode, isSerialMissing, error } = useSerialScan(onSerialScanned);

  return (
    <BottomSheet isVisible title={t('serialField.scanSerial')} onClose={onClose}>
      <View style={styles.camera}>
        <BarcodeCamera onCodeScanned={handleCode} />
      </View>
      {isSerialMissing && <Notice tone="warning" message={t('serialField.codeWithoutSerial')} />}
      <ErrorNotice error={error} />
      <Button label={t('scan.serial')} variant="text" onPress={onClose} />
    </BottomSheet>
  );
}
