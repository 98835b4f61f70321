import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { SubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useChangeUserRole } from '../../../hooks/useCompany';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';

function getTextKey(member, currentUser) {
  if (member.role === 'employee') {
    return 'teamMember.promote';
  }
  return member.id === currentUser.id ? 'teamMember.demoteSelf' : 'teamMember.demote';
}

export function ChangeRoleButton({ member }) {
  const { t } = useTranslation();
  const textKey = getTextKey(member, useCurrentUser());
  const roleChange = useChangeUserRole(member.id, member.role === 'owner' ? 'employee' : 'owner');
  const { openDialog, dialogProps } = useConfirmedMutation(roleChange);

  return (
    <>
      <SubmitButton label={t(`${textKey}.label`)} variant="secondary" onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={t(`${textKey}.title`, { name: member.name })}
        message={t(`${textKey}.message`, { name: member.name })}
        confirmLabel={t('teamMember.changeRole')}
      />
    </>
  );
}
