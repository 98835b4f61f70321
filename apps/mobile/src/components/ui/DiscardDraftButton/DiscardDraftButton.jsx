import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';

/** After a confirmation with `message`, deletes the draft of `form` and navigates back. */
export function DiscardDraftButton({ form, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft() {
    setIsConfirming(false);
    form.discardDraft();
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={t('common.discardDraft')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('common.discardTitle')}
        message={message}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
