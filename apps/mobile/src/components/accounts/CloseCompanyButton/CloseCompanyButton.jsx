import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseCompany } from '../../../hooks/useCompany';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useDeleteAccount } from '../../../hooks/useProfile';
import { ChoiceRow } from '../../ui/ChoiceRow/ChoiceRow';
import { ConfirmDialog } from '../../ui/ConfirmDialog/ConfirmDialog';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { SubmitButton } from '../../ui/SubmitButton/SubmitButton';

/** Also offers to delete the account in the same request, since the closure ends the session. */
export function CloseCompanyButton({ isDeletionPreselected = false }) {
  const { t } = useTranslation();
  const [isDeletingAccount, setIsDeletingAccount] = useState(isDeletionPreselected);
  const closure = useCloseCompany();
  const deletion = useDeleteAccount({ closeCompany: true });
  const { openDialog, dialogProps } = useConfirmedMutation(isDeletingAccount ? deletion : closure);

  return (
    <>
      <SubmitButton label={t('companyClosure.open')} variant="dangerText" onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={t('companyClosure.title')}
        message={t('companyClosure.message')}
        confirmLabel={t('companyClosure.confirm')}
        isDestructive
      >
        <ListGroup>
          <ChoiceRow
            role="checkbox"
            label={t('companyClosure.deleteAccount')}
            description={t('companyClosure.deleteAccountHint')}
            isSelected={isDeletingAccount}
            isDisabled={dialogProps.isPending}
            onPress={() => setIsDeletingAccount(!isDeletingAccount)}
          />
        </ListGroup>
      </ConfirmDialog>
    </>
  );
}
