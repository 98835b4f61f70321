import { Alert, Snackbar } from '@mui/material';
import { useNotificationContext, useTranslate } from 'react-admin';

const SUCCESS_DURATION_MS = 4000;
const ERROR_DURATION_MS = 10_000;

/** Replaces react-admin's `Notification`, which shows a message only after all earlier ones. */
export function LatestNotification() {
  const translate = useTranslate();
  const { notifications, resetNotifications } = useNotificationContext();
  if (notifications.length === 0) {
    return null;
  }
  const { message, type, notificationOptions } = notifications.at(-1);

  return (
    <Snackbar
      key={notifications.length}
      open
      anchorOrigin={{ vertical: 'bottom', horizontal: 'center' }}
      autoHideDuration={
        ['error', 'warning'].includes(type) ? ERROR_DURATION_MS : SUCCESS_DURATION_MS
      }
      onClose={resetNotifications}
    >
      <Alert severity={type} variant="filled">
        {translate(message, notificationOptions.messageArgs)}
      </Alert>
    </Snackbar>
  );
}
