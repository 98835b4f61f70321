import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { Pill } from '../../components/ui/Pill/Pill';
import { QuestionnaireCard } from '../../components/learning/Questionnaire/QuestionnaireCard';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useQuizzes } from '../../hooks/useQuizzes';
import { useRetryTime } from '../../hooks/useRetryTime';

function StatePill({ quiz }) {
  const { t } = useTranslation();
  const retryTime = useRetryTime(quiz.retryAt);

  if (quiz.passed) {
    return <Pill tone="success" label={t('quiz.state.passed')} />;
  }
  if (retryTime) {
    return <Pill tone="warning" label={t('quiz.state.waiting', { time: retryTime })} />;
  }
  return (
    <Pill
      tone="primary"
      label={t(quiz.lastScorePct === null ? 'questionnaire.new' : 'quiz.tryAgain')}
    />
  );
}

export function QuizListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useQuizzes();

  return (
    <ScreenFrame>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon="bulb-outline"
            title={t('quiz.emptyTitle')}
            message={t('quiz.emptyMessage')}
          />
        }
        renderItem={(quiz) => (
          <QuestionnaireCard
            questionnaire={quiz}
            icon="bulb-outline"
            isCompleted={quiz.passed}
            onPress={() => navigation.navigate('Quiz', { quizId: quiz.id })}
          >
            <StatePill quiz={quiz} />
          </QuestionnaireCard>
        )}
      />
    </ScreenFrame>
  );
}
