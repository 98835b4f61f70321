import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CODE_INPUT_PROPS, TextField } from '../../../components/ui/Field/TextField';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { useForm } from '../../../hooks/useForm';
import { serialEntrySchema } from '../../../validation/scan.schemas';

/** `onSubmit(serial)` resolves to the lookup's outcome. An unknown serial returns for correction. */
export function SerialEntry({ onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { serial: '' },
    schema: serialEntrySchema,
    onSubmit: ({ serial }) => {
      Keyboard.dismiss();
      form.resetForm();
      onSubmit(serial).then((outcome) => {
        if (outcome === 'unknown') {
          form.setFormikState((state) =>
            state.values.serial ? state : { ...state, values: { serial } },
          );
        }
      });
    },
  });

  return (
    <TextField
      form={form}
      name="serial"
      label={t('scan.serial')}
      placeholder={t('scan.serialPlaceholder')}
      {...CODE_INPUT_PROPS}
      returnKeyType="search"
      onSubmitEditing={form.submitForm}
      accessory={
        <IconButton
          icon="arrow-forward"
          color="primary"
          label={t('scan.find')}
          onPress={form.submitForm}
        />
      }
    />
  );
}
