import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useTickets } from '../../hooks/useTickets';
import { TicketCard } from './components/TicketCard';

export function TicketListScreen({ navigation }) {
  const { t } = useTranslation();
  const ticketsQuery = useTickets();

  return (
    <ScreenFrame
      footer={
        <Button
          icon="create-outline"
          label={t('tickets.contactService')}
          onPress={() => navigation.navigate('ContactService')}
        />
      }
    >
      <PagedList
        query={ticketsQuery}
        renderItem={(ticket) => (
          <TicketCard
            ticket={ticket}
            onPress={() => navigation.navigate('TicketThread', { ticketId: ticket.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('tickets.emptyTitle')}
            message={t('tickets.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
