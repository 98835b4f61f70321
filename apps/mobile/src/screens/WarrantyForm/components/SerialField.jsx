import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CODE_INPUT_PROPS, TextField } from '../../../components/Field/TextField';
import { IconButton } from '../../../components/IconButton/IconButton';
import { validateValues } from '../../../validation/validateValues';
import { warrantySerialSchema } from '../../../validation/warranty.schemas';
import { SerialProduct } from './SerialProduct';
import { SerialScanSheet } from './SerialScanSheet';

export function SerialField({ form }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const { parsedValues, errors } = validateValues(warrantySerialSchema, form.values);

  function openScanner() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function applyScannedSerial(serial) {
    setIsScanning(false);
    form.setValues((values) => ({ ...values, serial, scannedSerial: serial }));
  }

  return (
    <>
      <TextField
        form={form}
        name="serial"
        label={t('warranties.serial')}
        placeholder={t('warrantyForm.serialPlaceholder')}
        {...CODE_INPUT_PROPS}
        returnKeyType="done"
        accessory={
          <IconButton
            icon="scan-outline"
            color="primary"
            label={t('warrantyForm.scanSerial')}
            onPress={openScanner}
          />
        }
      />
      <SerialProduct serial={errors.serial ? null : parsedValues.serial} />
      {isScanning && (
        <SerialScanSheet
          onSerialScanned={applyScannedSerial}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
