import { useTranslation } from 'react-i18next';
import { BookingStatePill } from '../../../components/learning/BookingCard/BookingStatePill';
import { EventRow } from '../../../components/learning/EventRow/EventRow';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { Pill } from '../../../components/ui/Pill/Pill';
import { getEventAvailability } from '../../../utils/eventRules';

const LOW_SEAT_COUNT = 3;

function AvailabilityPill({ event }) {
  const { t } = useTranslation();
  const availability = getEventAvailability(event);

  if (event.isBooked) {
    return <BookingStatePill state="booked" />;
  }
  if (availability !== 'bookable') {
    return (
      <Pill
        tone={availability === 'full' ? 'danger' : 'neutral'}
        label={t(`events.availability.${availability}`)}
      />
    );
  }
  return (
    <Pill
      tone={event.seatsLeft <= LOW_SEAT_COUNT ? 'warning' : 'neutral'}
      label={t('events.seatsLeft', { count: event.seatsLeft })}
    />
  );
}

export function EventCard({ event, onPress }) {
  const { t } = useTranslation();
  const pills = (
    <>
      <AvailabilityPill event={event} />
      {event.points > 0 && (
        <Pill tone="primary" label={`+${t('common.points', { count: event.points })}`} />
      )}
    </>
  );

  return (
    <ListGroup>
      <EventRow title={event.title} schedule={event} pills={pills} onPress={onPress} />
    </ListGroup>
  );
}
