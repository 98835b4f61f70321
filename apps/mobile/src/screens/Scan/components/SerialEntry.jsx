import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CODE_INPUT_PROPS, TextField } from '../../../components/Field/TextField';
import { IconButton } from '../../../components/IconButton/IconButton';
import { useForm } from '../../../hooks/useForm';
import { serialEntrySchema } from '../../../validation/scan.schemas';

export function SerialEntry({ onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { serial: '' },
    schema: serialEntrySchema,
    onSubmit: ({ serial }) => {
      Keyboard.dismiss();
      return onSubmit(serial);
    },
  });

  return (
    <TextField
      form={form}
      name="serial"
      label={t('scan.serial')}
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
