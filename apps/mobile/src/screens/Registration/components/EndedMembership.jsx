import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useInactiveAccountDeletion } from '../../../hooks/useRegistration';

/** Says why a known user must register again, and offers to delete the account instead. */
export function EndedMembership({ email, registrationToken, endedMembership, onDeleted }) {
  const { userId, reason, companyName } = endedMembership;
  const { t } = useTranslation();
  const deleteAccount = useInactiveAccountDeletion(registrationToken, userId);
  // `useMutation` needs a query client, which exists only for a signed-in account.
  const [dialogState, setDialogState] = useState({ isVisible: false });

  async function confirmDeletion() {
    setDialogState({ isVisible: true, isPending: true });
    try {
      await deleteAccount();
      onDeleted();
    } catch (error) {
      setDialogState({ isVisible: true, error });
    }
  }

  return (
    <>
      <Notice
        title={t(`register.endedMembership.${reason}`, { companyName })}
        message={t('register.endedMembership.message')}
      />
      <SubmitButton
        label={t('accountDeletion.submit')}
        variant="dangerText"
        onPress={() => setDialogState({ isVisible: true })}
      />
      <ConfirmDialog
        {...dialogState}
        title={t('accountDeletion.confirmTitle')}
        message={`${t('accountDeletion.data.message')} ${t('accountDeletion.confirmMessage', { email })}`}
        confirmLabel={t('accountDeletion.confirm')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setDialogState({ isVisible: false })}
      />
    </>
  );
}
