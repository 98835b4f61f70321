import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button/Button';

export function RecordInstallationButton({ product: { materialNumber, name, imageUrls } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Offline, the serial in a barcode has no serial record yet.
  const { serialRecord, scannedSerial } = useRoute().params;

  function openForm() {
    navigation.navigate('InstallationRecordForm', {
      product: { materialNumber, name, imageUrl: imageUrls[0] ?? null },
      serial: serialRecord?.serial ?? scannedSerial,
    });
  }

  return (
    <Button
      variant="secondary"
      icon="clipboard-outline"
      label={t('installationRecordForm.title')}
      onPress={openForm}
    />
  );
}
