import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { SubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useCertificationApplication } from '../../../hooks/useCertifications';
import { useDevice } from '../../../providers/DeviceProvider';
import { isQuizRequired } from '../../../utils/certificationPhases';

const LABEL_KEYS_BY_STATE = {
  approved: 'certifications.renew',
  rejected: 'certifications.applyAgain',
  expired: 'certifications.applyAgain',
};

function QuizLink({ quiz }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <AppText variant="metadata" color="muted" align="center">
        {t('errors.QUIZ_REQUIRED')}
      </AppText>
      <Button
        icon="bulb-outline"
        label={t('certifications.openQuiz')}
        onPress={() => navigation.navigate('Quiz', { quizId: quiz.id })}
      />
    </>
  );
}

function ApplyButton({ certification: { productLine, state } }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const application = useCertificationApplication(productLine);

  // The returned promise makes the button ignore a double tap. A failure becomes `error`.
  function submitApplication() {
    return application.mutateAsync().then(
      () => haptics.signalSuccess(),
      () => {},
    );
  }

  return (
    <SubmitButton
      label={t(LABEL_KEYS_BY_STATE[state] ?? 'certifications.apply')}
      error={application.error}
      isLoading={application.isPending}
      onPress={submitApplication}
    />
  );
}

export function ApplicationAction({ certification }) {
  return isQuizRequired(certification) ? (
    <QuizLink quiz={certification.quiz} />
  ) : (
    <ApplyButton certification={certification} />
  );
}
