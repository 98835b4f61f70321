import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { Pill } from '../../../components/ui/Pill/Pill';
import { TicketHeading } from '../../../components/after-sales/TicketHeading/TicketHeading';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatProductName } from '../../../utils/productNames';

export function TicketCard({ ticket, onPress }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { number, excerpt, product, updatedAt } = ticket;

  return (
    <Card onPress={onPress}>
      <TicketHeading ticket={ticket} />
      <AppText numberOfLines={2}>{excerpt}</AppText>
      {product && <Pill icon="cube-outline" label={formatProductName(product)} />}
      <AppText variant="metadata" color="muted">
        {`${t('tickets.number', { number })} · ${formatRelativeTime(updatedAt)}`}
      </AppText>
    </Card>
  );
}
