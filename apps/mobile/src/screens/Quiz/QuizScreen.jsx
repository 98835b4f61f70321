import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice/Notice';
import { OverviewScreen } from '../../components/learning/Questionnaire/OverviewScreen';
import { QuestionnaireHero } from '../../components/learning/Questionnaire/QuestionnaireHero';
import { useQuiz } from '../../hooks/useQuizzes';
import { QuizActions } from './components/QuizActions';
import { QuizRules } from './components/QuizRules';

export function QuizScreen({ route }) {
  const { t } = useTranslation();
  const query = useQuiz(route.params.quizId);

  return (
    <OverviewScreen query={query} renderFooter={(quiz) => <QuizActions quiz={quiz} />}>
      {(quiz) => (
        <>
          <QuestionnaireHero questionnaire={quiz} />
          {quiz.lastScorePct !== null && (
            <Notice
              tone={quiz.passed ? 'success' : 'warning'}
              title={t(quiz.passed ? 'quiz.passedNotice' : 'quiz.notPassed')}
              message={t('quiz.lastScore', { scorePct: quiz.lastScorePct })}
            />
          )}
          <QuizRules quiz={quiz} />
        </>
      )}
    </OverviewScreen>
  );
}
