import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useSessionActions } from '../../../hooks/useSession';

export function ResendCodeButton({ email }) {
  const { t } = useTranslation();
  const { requestCode } = useSessionActions();
  const [{ isPending, isSent, error }, setRequestState] = useState({});

  async function resendCode() {
    setRequestState({ isPending: true });
    try {
      await requestCode(email);
      setRequestState({ isSent: true });
    } catch (requestError) {
      setRequestState({ error: requestError });
    }
  }

  return (
    <>
      {isSent && <Notice tone="success" message={t('signInCode.resent')} />}
      <SubmitButton
        variant="text"
        label={t('signInCode.resend')}
        error={error}
        isLoading={isPending}
        onPress={resendCode}
      />
    </>
  );
}
