import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useEvents } from '../../hooks/useEvents';
import { DEFAULT_EVENT_FILTERS, hasActiveFilter } from '../../utils/eventRules';
import { EventCard } from './components/EventCard';
import { EventFilters } from './components/EventFilters';

export function EventListScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_EVENT_FILTERS);
  const eventsQuery = useEvents(filters);

  const emptyState = hasActiveFilter(filters) ? (
    <EmptyState
      icon="funnel-outline"
      title={t('events.noMatchTitle')}
      message={t('events.noMatchMessage')}
      action={{ label: t('events.resetFilters'), onPress: () => setFilters(DEFAULT_EVENT_FILTERS) }}
    />
  ) : (
    <EmptyState
      icon="school-outline"
      title={t('events.emptyTitle')}
      message={t('events.emptyMessage')}
    />
  );

  return (
    <ScreenFrame>
      <PagedList
        query={eventsQuery}
        header={<EventFilters filters={filters} onChange={setFilters} />}
        renderItem={(event) => (
          <EventCard
            event={event}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          />
        )}
        emptyState={emptyState}
      />
    </ScreenFrame>
  );
}
