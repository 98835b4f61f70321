import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { DiscardDraftButton } from '../../ui/DiscardDraftButton/DiscardDraftButton';
import { ErrorNotice } from '../../ui/ErrorNotice/ErrorNotice';

/** The end of a draft `form` that saves to the project queue, and therefore also offline. */
export function QueuedFormActions({ form, label }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  // Saving is instant, so the second tap of a double tap arrives while the screen closes.
  const submitForm = () => navigation.isFocused() && form.submitForm();

  return (
    <>
      <ErrorNotice error={form.submitError} />
      <Button label={label} onPress={submitForm} />
      {!isOnline && (
        <AppText variant="metadata" color="muted" align="center">
          {t('projectForm.offlineHint')}
        </AppText>
      )}
      {form.hasDraft && (
        <DiscardDraftButton form={form} message={t('projectForm.discardMessage')} />
      )}
    </>
  );
}
