import { useTranslation } from 'react-i18next';
import { StatusPromotion } from '../../loyalty/StatusPromotion/StatusPromotion';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { ListRow } from '../../ui/ListRow/ListRow';
import { StatusBadge } from '../../loyalty/StatusBadge/StatusBadge';

const STATUS_RANKS = { Bronze: 0, Silver: 1, Gold: 2 };

/** Shows `pointsAwarded`, and the promotion if the attempt raised the company's status. */
export function PointsAward({ result: { pointsAwarded, companyPoints, status }, previousStatus }) {
  const { t } = useTranslation();

  if (pointsAwarded === 0) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon="star-outline"
          tone="success"
          title={t('questionnaire.pointsEarned', { count: pointsAwarded })}
          subtitle={t('questionnaire.companyPoints', { count: companyPoints })}
          trailing={<StatusBadge status={status} />}
        />
      </ListGroup>
      {STATUS_RANKS[status] > STATUS_RANKS[previousStatus] && <StatusPromotion status={status} />}
    </>
  );
}
