import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useQuiz } from '../../../hooks/useQuizzes';
import { useRetryTime } from '../../../hooks/useRetryTime';

export function RetryAdvice({ quiz }) {
  const { t } = useTranslation();
  const retryTime = useRetryTime(useQuiz(quiz.id).data?.retryAt);

  return (
    <ListGroup>
      <ListRow
        icon="time-outline"
        title={t('quiz.result.retryTitle')}
        subtitle={retryTime && t('quiz.retryFrom', { time: retryTime })}
      />
      {quiz.points > 0 && (
        <ListRow
          icon="star-outline"
          title={t('quiz.result.remainingPoints', { count: quiz.points })}
          subtitle={t('quiz.result.solutionHint')}
        />
      )}
    </ListGroup>
  );
}
