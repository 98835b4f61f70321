import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button/Button';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { useDraft } from '../../../hooks/useDraft';
import { useRecordActions } from '../../../hooks/useInstallationRecords';
import { getRecordDraftKey } from '../../../utils/installationRecords';

export function DeleteRecordButton({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteRecord } = useRecordActions();
  const draft = useDraft(getRecordDraftKey({ record }));
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    navigation.goBack();
    draft.discardDraft();
    deleteRecord(record);
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={t('installationRecord.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('installationRecord.deleteTitle')}
        message={t('installationRecord.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
