import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DraftNotice } from '../../../components/ui/DraftNotice/DraftNotice';
import { TextField } from '../../../components/ui/Field/TextField';
import { Notice } from '../../../components/ui/Notice/Notice';
import { FormSubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useUpdateProfile } from '../../../hooks/useProfile';
import { profileSchema } from '../../../validation/profile.schemas';

export function NameForm({ name }) {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const form = useDraftForm({
    draftKey: 'profile',
    initialValues: { name },
    schema: profileSchema,
    onSubmit: ({ changes }) => update.mutateAsync(changes),
    onSuccess: () => Keyboard.dismiss(),
  });
  const hasChanged = form.values.name.trim() !== name;

  return (
    <>
      <DraftNotice form={form} />
      <TextField
        form={form}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={hasChanged ? form.submitForm : undefined}
      />
      {hasChanged && <FormSubmitButton form={form} label={t('profile.saveName')} />}
      {!hasChanged && update.isSuccess && (
        <Notice tone="success" message={t('profile.nameSaved')} />
      )}
    </>
  );
}
