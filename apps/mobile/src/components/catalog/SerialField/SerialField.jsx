import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { serialFieldSchema } from '../../../validation/fields';
import { validateValues } from '../../../validation/validateValues';
import { CODE_INPUT_PROPS, TextField } from '../../ui/Field/TextField';
import { IconButton } from '../../ui/IconButton/IconButton';
import { SerialProduct } from './SerialProduct';
import { SerialScanSheet } from './SerialScanSheet';

/**
 * The `serial` of `form`, typed or scanned, above its product. `getLookupOptions(serial)` returns
 * the options of a query for `{product, isExtended?}`. `expectedProduct` shows until that answers.
 */
export function SerialField({ form, getLookupOptions, expectedProduct }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const { parsedValues, errors } = validateValues(serialFieldSchema, form.values);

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
        placeholder={t('serialField.serialPlaceholder')}
        {...CODE_INPUT_PROPS}
        returnKeyType="done"
        accessory={
          <IconButton
            icon="scan-outline"
            color="primary"
            label={t('serialField.scanSerial')}
            onPress={openScanner}
          />
        }
      />
      <SerialProduct
        serial={errors.serial ? null : parsedValues.serial}
        getLookupOptions={getLookupOptions}
        expectedProduct={expectedProduct}
      />
      {isScanning && (
        <SerialScanSheet
          onSerialScanned={applyScannedSerial}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
