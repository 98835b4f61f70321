import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { ErrorNotice } from '../../../components/ui/ErrorNotice/ErrorNotice';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { Notice } from '../../../components/ui/Notice/Notice';
import { QueryFallback } from '../../../components/ui/QueryFallback/QueryFallback';
import { Section } from '../../../components/ui/Section/Section';
import { SubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useCreateInvite, useInvites, useRevokeInvite } from '../../../hooks/useCompany';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProgramSettings } from '../../../hooks/useProgramSettings';
import { useDevice } from '../../../providers/DeviceProvider';
import { InviteRow } from './InviteRow';

export function InviteSection({ companyName }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { appDownloadUrl } = useProgramSettings();
  const invitesQuery = useInvites();
  const creation = useCreateInvite();
  // The dialog is not part of the row, which a refetch removes whether or not the revocation worked.
  const [selectedCode, setSelectedCode] = useState(null);
  const { openDialog, dialogProps } = useConfirmedMutation(useRevokeInvite(selectedCode));
  const wasAlreadyUsed = dialogProps.error?.code === 'INVITE_ALREADY_USED';
  const { runAction: shareText, error: shareError } = useDeviceAction(
    useDevice().sharing.shareText,
  );

  function shareInvite({ code, expiresAt }) {
    const lines = [
      t('invites.shareMessage', { companyName, code, date: formatDateTime(expiresAt) }),
    ];
    if (appDownloadUrl) {
      lines.push(t('invites.downloadLink', { url: appDownloadUrl }));
    }
    return shareText(lines.join('\n'));
  }

  function confirmRevocation({ code }) {
    setSelectedCode(code);
    openDialog();
  }

  return (
    <Section title={t('invites.title')}>
      <AppText color="muted">{t('invites.hint')}</AppText>
      <SubmitButton
        label={t('invites.create')}
        icon="person-add-outline"
        error={creation.error}
        isLoading={creation.isPending}
        onPress={() => creation.mutateAsync().catch(() => {})}
      />
      <ErrorNotice error={shareError} />
      {wasAlreadyUsed && (
        <Notice tone="warning" message={t('invites.alreadyUsed', { code: selectedCode })} />
      )}
      {!invitesQuery.data && <QueryFallback query={invitesQuery} />}
      {invitesQuery.data?.length > 0 && (
        <ListGroup>
          {invitesQuery.data.map((invite) => (
            <InviteRow
              key={invite.code}
              invite={invite}
              onShare={() => shareInvite(invite)}
              onRevoke={() => confirmRevocation(invite)}
            />
          ))}
        </ListGroup>
      )}
      <ConfirmDialog
        {...dialogProps}
        isVisible={dialogProps.isVisible && !wasAlreadyUsed}
        title={t('invites.revokeTitle')}
        message={t('invites.revokeMessage', { code: selectedCode })}
        confirmLabel={t('invites.confirmRevocation')}
        isDestructive
      />
    </Section>
  );
}
