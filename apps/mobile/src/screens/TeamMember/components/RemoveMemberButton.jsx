import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useRemoveUser } from '../../../hooks/useCompany';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';

export function RemoveMemberButton({ member: { id, name, role } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDialog, dialogProps } = useConfirmedMutation(useRemoveUser(id), () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <>
      <SubmitButton label={t('teamMember.remove')} variant="dangerText" onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={t('teamMember.removeTitle', { name })}
        message={t('teamMember.removeMessage', { name })}
        confirmLabel={t('teamMember.confirmRemoval')}
        isDestructive
      >
        {role === 'owner' && <Notice tone="warning" message={t('teamMember.ownerInvitesHint')} />}
      </ConfirmDialog>
    </>
  );
}
