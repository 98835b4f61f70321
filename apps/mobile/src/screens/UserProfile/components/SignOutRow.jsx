import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useSessionActions } from '../../../hooks/useSession';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOutUser } = useSessionActions();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('profile.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.confirmSignOut')}
        isDestructive
        onConfirm={signOutUser}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
