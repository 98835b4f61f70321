import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { getCorrectAnswerCount } from '../../../utils/getCorrectAnswerCount';

export function QuizRules({ quiz: { points, passed, passMark, questionCount, productLine } }) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {!passed && points > 0 && (
        <ListRow
          icon="star-outline"
          title={t('common.points', { count: points })}
          subtitle={t('quiz.rules.points')}
        />
      )}
      <ListRow
        icon="flag-outline"
        title={t('quiz.rules.passMark', { passMark })}
        subtitle={t('quiz.rules.requiredAnswers', {
          required: getCorrectAnswerCount(passMark, questionCount),
          total: questionCount,
        })}
      />
      <ListRow
        icon="refresh-outline"
        title={t('quiz.rules.retryTitle')}
        subtitle={t('quiz.rules.retryMessage')}
      />
      {productLine && (
        <ListRow
          icon="ribbon-outline"
          title={t('quiz.rules.certification')}
          subtitle={productLine}
        />
      )}
    </ListGroup>
  );
}
