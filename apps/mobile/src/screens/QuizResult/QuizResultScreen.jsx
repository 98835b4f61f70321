import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { Notice } from '../../components/ui/Notice/Notice';
import { PointsAward } from '../../components/learning/Questionnaire/PointsAward';
import { ResultHeader } from '../../components/learning/Questionnaire/ResultHeader';
import { Screen } from '../../components/ui/Screen/Screen';
import { getCorrectAnswerCount } from '../../utils/getCorrectAnswerCount';
import { RetryAdvice } from './components/RetryAdvice';
import { ScoreRing } from './components/ScoreRing';

// Done closes this screen and the quiz's overview.
const FLOW_SCREEN_COUNT = 2;

/** The param `quiz` has the state from before the attempt. */
export function QuizResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { quiz, result } = route.params;
  const isPractice = quiz.passed;
  const hasPassedQuiz = isPractice || result.passed;

  const footer = (
    <>
      {hasPassedQuiz && (
        <Button
          variant="secondary"
          label={t('quiz.solution.open')}
          onPress={() => navigation.navigate('QuizSolution', { quizId: quiz.id })}
        />
      )}
      <Button label={t('common.done')} onPress={() => navigation.pop(FLOW_SCREEN_COUNT)} />
    </>
  );

  return (
    <Screen footer={footer}>
      <ResultHeader
        title={t(result.passed ? 'quiz.result.passed' : 'quiz.result.failed')}
        message={t('quiz.result.summary', {
          correct: getCorrectAnswerCount(result.scorePct, quiz.questionCount),
          total: quiz.questionCount,
          passMark: quiz.passMark,
        })}
      >
        <ScoreRing scorePct={result.scorePct} color={result.passed ? 'success' : 'warning'} />
      </ResultHeader>
      <PointsAward result={result} previousStatus={quiz.companyStatus} />
      {isPractice && <Notice message={t('quiz.result.practice')} />}
      {!hasPassedQuiz && <RetryAdvice quiz={quiz} />}
    </Screen>
  );
}
