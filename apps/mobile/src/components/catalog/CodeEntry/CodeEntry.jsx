import { useTranslation } from 'react-i18next';
import { CODE_INPUT_PROPS, TextField } from '../../ui/Field/TextField';
import { IconButton } from '../../ui/IconButton/IconButton';

export function CodeEntry({ form, onSubmit }) {
  const { t } = useTranslation();

  return (
    <TextField
      form={form}
      name="code"
      label={t('scan.serial')}
      placeholder={t('scan.serialPlaceholder')}
      {...CODE_INPUT_PROPS}
      returnKeyType="search"
      onSubmitEditing={onSubmit}
      accessory={
        <IconButton
          icon="arrow-forward"
          color="primary"
          label={t('scan.find')}
          onPress={onSubmit}
        />
      }
    />
  );
}
