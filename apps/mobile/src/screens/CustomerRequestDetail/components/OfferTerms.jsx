import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';

export function OfferTerms({ expiresAt }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();

  return (
    <ListGroup>
      <ListRow
        icon="hourglass-outline"
        tone="neutral"
        title={t('customerRequests.terms.deadline', {
          deadline: formatPattern(expiresAt, 'EEEE, p'),
        })}
        subtitle={t('customerRequests.terms.deadlineHint')}
      />
      <ListRow
        icon="lock-closed-outline"
        tone="neutral"
        title={t('customerRequests.terms.contact')}
        subtitle={t('customerRequests.terms.contactHint')}
      />
    </ListGroup>
  );
}
