import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';

export function InviteRow({ invite: { code, expiresAt }, onShare, onRevoke }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();

  return (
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
            onPress={onRevoke}
          />
        </>
      }
    />
  );
}
