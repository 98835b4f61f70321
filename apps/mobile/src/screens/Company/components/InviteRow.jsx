import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useRevokeInvite } from '../../../hooks/useCompany';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';

export function InviteRow({ invite: { code, expiresAt }, onShare }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const { openDialog, dialogProps } = useConfirmedMutation(useRevokeInvite(code));

  return (
    <>
      <ListRow
        title={code}
        subtitle={t('invites.validUntil', { date: formatDate(expiresAt) })}
        action={
          <>
            <IconButton
              icon="share-outline"
              color="primary"
              label={t('invites.share', { code })}
              onPress={onShare}
            />
            <IconButton
              icon="trash-outline"
              label={t('invites.revoke', { code })}
              isDisabled={!isOnline}
              onPress={openDialog}
            />
          </>
        }
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('invites.revokeTitle')}
        message={t('invites.revokeMessage', { code })}
        confirmLabel={t('invites.confirmRevocation')}
        isDestructive
      />
    </>
  );
}
