import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { ErrorNotice } from '../ErrorNotice/ErrorNotice';

/** A bottom sheet that confirms an action. `isPending` and `error` are the action's state. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <AppText color="muted">{message}</AppText>
      {children}
      <ErrorNotice error={error} />
      <Button
        label={error?.isRetryable ? t('common.retry') : confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onCancel} />
    </BottomSheet>
  );
}
