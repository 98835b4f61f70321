import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { EMAIL_INPUT_PROPS, TextField } from '../../../components/ui/Field/TextField';
import { FormSubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useForm } from '../../../hooks/useForm';
import { useIdempotentMutation } from '../../../hooks/useIdempotentMutation';
import { useWarrantyActions } from '../../../hooks/useWarranties';
import { resendSchema } from '../../../validation/warranty.schemas';

export function ResendSheet({ warranty, onClose }) {
  const { t } = useTranslation();
  const { resendConfirmation } = useWarrantyActions();
  const resend = useIdempotentMutation({
    mutationFn: (values, idempotencyKey) => resendConfirmation(warranty.id, values, idempotencyKey),
  });
  const form = useForm({
    initialValues: { consumerEmail: warranty.consumerEmail },
    schema: resendSchema,
    onSubmit: (values) => resend.mutateAsync(values),
    onSuccess: onClose,
  });

  return (
    <BottomSheet isVisible title={t('warrantyDetail.resend')} onClose={onClose}>
      <AppText color="muted">{t('warrantyDetail.resendMessage')}</AppText>
      <TextField
        form={form}
        name="consumerEmail"
        label={t('warrantyForm.consumerEmail')}
        hint={t('warrantyDetail.remainingResends', { count: warranty.remainingResendCount })}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        returnKeyType="done"
      />
      <FormSubmitButton form={form} label={t('common.send')} />
    </BottomSheet>
  );
}
