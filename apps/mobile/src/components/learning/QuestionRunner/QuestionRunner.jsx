import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAnswerForm } from '../../../hooks/useAnswerDraft';
import { useDevice } from '../../../providers/DeviceProvider';
import { QuestionStep } from './QuestionStep';
import { ReviewStep } from './ReviewStep';

/**
 * A screen that asks the questions of a quiz or survey one at a time, and submits them after a
 * review. `questionnaire` must not change while it is mounted, so pass a snapshot, not query data.
 */
export function QuestionRunner({ questionnaire, reviewMessage, onSubmit, onResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const form = useAnswerForm(questionnaire, { onSubmit, onSuccess: showResult });
  const { questions } = questionnaire;
  const { stepIndex } = form.values;

  function showResult(result) {
    // The user can leave while the request is pending.
    if (!navigation.isFocused()) {
      return;
    }
    if (result.passed === false) {
      haptics.signalWarning();
    } else {
      haptics.signalSuccess();
    }
    onResult(result);
  }

  function openStep(index) {
    form.setValues((values) => ({
      ...values,
      stepIndex: index,
      hasReachedReview: values.hasReachedReview || index === questions.length,
    }));
    AccessibilityInfo.announceForAccessibility(
      questions[index]?.text ?? t('questionnaire.reviewTitle'),
    );
  }

  if (stepIndex === questions.length) {
    return (
      <ReviewStep questions={questions} form={form} message={reviewMessage} onOpenStep={openStep} />
    );
  }
  return (
    <QuestionStep key={stepIndex} questionnaire={questionnaire} form={form} onOpenStep={openStep} />
  );
}
