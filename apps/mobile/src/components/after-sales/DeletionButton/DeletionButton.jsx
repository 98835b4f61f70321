import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../../hooks/useDraft';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { Button } from '../../ui/Button/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog/ConfirmDialog';

/**
 * Lets the author of `subject` and the owners delete it, with its draft, and leaves the screen.
 * `kind` is `project` or `installationRecord`.
 */
export function DeletionButton({ kind, subject, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const draft = useDraft(`${kind}.${subject.id}`);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    navigation.goBack();
    draft.discardDraft();
    onDelete();
  }

  if (user.role !== 'owner' && user.id !== subject.userId) {
    return null;
  }
  return (
    <>
      <Button
        variant="dangerText"
        label={t(`${kind}.delete`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t(`${kind}.deleteTitle`)}
        message={t(`${kind}.deleteMessage`)}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
