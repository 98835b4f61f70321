import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../ui/ConfirmDialog/ConfirmDialog';

/** While mounted, asks before the user leaves the screen, which would abort the upload. */
export function UploadGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(true, ({ data: { action } }) => {
    // Only a form whose message has arrived replaces its screen.
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('tickets.stopSendingTitle')}
      message={t('tickets.stopSendingMessage')}
      confirmLabel={t('tickets.stopSending')}
      cancelLabel={t('tickets.keepSending')}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
