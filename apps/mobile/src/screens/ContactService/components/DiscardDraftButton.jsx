import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog/ConfirmDialog';

export function DiscardDraftButton({ form }) {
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
        label={t('tickets.discardDraft')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('tickets.discardTitle')}
        message={t('tickets.discardMessage')}
        confirmLabel={t('tickets.discard')}
        isDestructive
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
