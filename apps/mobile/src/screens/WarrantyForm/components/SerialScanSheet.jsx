import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarcodeCamera } from '../../../components/BarcodeCamera/BarcodeCamera';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { ErrorNotice } from '../../../components/ErrorNotice/ErrorNotice';
import { Notice } from '../../../components/Notice/Notice';
import { useSerialScan } from '../useSerialScan';
import { useStyles } from './SerialScanSheet.styles';

export function SerialScanSheet({ onSerialScanned, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { handleCode, isSerialMissing, error } = useSerialScan(onSerialScanned);

  return (
    <BottomSheet isVisible title={t('warrantyForm.scanSerial')} onClose={onClose}>
      <View style={styles.camera}>
        <BarcodeCamera onCodeScanned={handleCode} />
      </View>
      {isSerialMissing && <Notice tone="warning" message={t('warrantyForm.codeWithoutSerial')} />}
      <ErrorNotice error={error} />
      <Button label={t('scan.serial')} variant="text" onPress={onClose} />
    </BottomSheet>
  );
}
