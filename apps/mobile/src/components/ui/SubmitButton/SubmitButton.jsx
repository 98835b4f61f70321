import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button } from '../Button/Button';
import { ErrorNotice } from '../ErrorNotice/ErrorNotice';

/** Submits a write. It is disabled offline, shows `error`, and reads Retry if that is retryable. */
export function SubmitButton({ label, error, isDisabled = false, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={error?.isRetryable ? t('common.retry') : label}
        isDisabled={isDisabled || !isOnline}
        {...buttonProps}
      />
    </>
  );
}

export function FormSubmitButton({ form, ...buttonProps }) {
  return (
    <SubmitButton
      error={form.submitError}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
      {...buttonProps}
    />
  );
}
