import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';
import { FormSubmitButton } from '../../ui/SubmitButton/SubmitButton';

// After these errors, sending the answers again cannot succeed.
const FINAL_ERROR_CODES = [
  'IDEMPOTENCY_KEY_REUSED',
  'NOT_FOUND',
  'QUESTIONS_CHANGED',
  'QUIZ_RETRY_BLOCKED',
  'SURVEY_ALREADY_COMPLETED',
];

export function ReviewActions({ form, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const errorCode = form.submitError?.code;

  if (FINAL_ERROR_CODES.includes(errorCode)) {
    return (
      <>
        <Notice tone="warning" message={t(`questionnaire.refusals.${errorCode}`)} />
        <Button label={t('questionnaire.backToOverview')} onPress={navigation.goBack} />
      </>
    );
  }
  // Submit is not the lowest button, so a double tap on the previous step cannot reach it.
  return (
    <>
      {!isOnline && (
        <AppText variant="metadata" color="muted" align="center">
          {t('questionnaire.offlineHint')}
        </AppText>
      )}
      <FormSubmitButton form={form} label={t('questionnaire.submit')} />
      <Button
        variant="text"
        label={t('questionnaire.backToQuestions')}
        isDisabled={form.isSubmitting}
        onPress={onBack}
      />
    </>
  );
}
