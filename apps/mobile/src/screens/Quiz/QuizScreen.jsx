import { useTranslation } from 'react-i18next';
import { OutdatedDraftNotice } from '../../components/learning/Questionnaire/OutdatedDraftNotice';
import { Notice } from '../../components/ui/Notice/Notice';
import { QuestionnaireHero } from '../../components/learning/Questionnaire/QuestionnaireHero';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { useQuiz } from '../../hooks/useQuizzes';
import { QuizActions } from './components/QuizActions';
import { QuizRules } from './components/QuizRules';

export function QuizScreen({ route }) {
  const { t } = useTranslation();
  const query = useQuiz(route.params.quizId);

  return (
    <QueryScreen
      query={query}
      getTitle={({ title }) => title}
      renderFooter={(quiz) => <QuizActions quiz={quiz} />}
    >
      {(quiz) => (
        <>
          <QuestionnaireHero questionnaire={quiz} />
          <OutdatedDraftNotice questionnaire={quiz} />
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
    </QueryScreen>
  );
}
