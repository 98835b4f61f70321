import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { StartButton } from '../../../components/learning/Questionnaire/StartButton';
import { useRetryTime } from '../../../hooks/useRetryTime';

function getStartLabelKey({ passed, lastScorePct }) {
  if (passed) {
    return 'quiz.practice';
  }
  return lastScorePct === null ? 'quiz.start' : 'quiz.tryAgain';
}

export function QuizActions({ quiz }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retryTime = useRetryTime(quiz.retryAt);

  return (
    <>
      {retryTime ? (
        <Notice
          tone="neutral"
          icon="time-outline"
          message={t(quiz.passed ? 'quiz.practiceFrom' : 'quiz.retryFrom', { time: retryTime })}
        />
      ) : (
        <StartButton
          questionnaire={quiz}
          label={t(getStartLabelKey(quiz))}
          onPress={() => navigation.navigate('QuizQuestions', { quiz })}
        />
      )}
      {quiz.passed && (
        <Button
          variant="secondary"
          label={t('quiz.solution.open')}
          onPress={() => navigation.navigate('QuizSolution', { quizId: quiz.id })}
        />
      )}
    </>
  );
}
