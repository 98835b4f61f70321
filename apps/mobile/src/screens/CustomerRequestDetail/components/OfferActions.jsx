import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { SubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useOfferAnswer } from '../../../hooks/useCustomerRequests';
import { useDevice } from '../../../providers/DeviceProvider';

function AnswerButton({ requestId, answer, isDestructive, onSuccess, ...buttonProps }) {
  const { t } = useTranslation();
  const { openDialog, dialogProps } = useConfirmedMutation(
    useOfferAnswer(requestId, answer),
    onSuccess,
  );

  return (
    <>
      <SubmitButton
        label={t(`customerRequests.${answer}.label`)}
        onPress={openDialog}
        {...buttonProps}
      />
      <ConfirmDialog
        title={t(`customerRequests.${answer}.title`)}
        message={t(`customerRequests.${answer}.message`)}
        confirmLabel={t(`customerRequests.${answer}.confirm`)}
        isDestructive={isDestructive}
        {...dialogProps}
      />
    </>
  );
}

export function OfferActions({ requestId }) {
  const { haptics } = useDevice();

  return (
    <>
      <AnswerButton
        requestId={requestId}
        answer="accept"
        icon="checkmark"
        onSuccess={haptics.signalSuccess}
      />
      <AnswerButton requestId={requestId} answer="decline" variant="text" isDestructive />
    </>
  );
}
