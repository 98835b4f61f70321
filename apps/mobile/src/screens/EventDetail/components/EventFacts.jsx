import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../../components/learning/EventRow/EventRow';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';

export function EventFacts({ event }) {
  const { t } = useTranslation();
  const { formatPattern, formatTime } = useFormatters();
  const { mode, startsAt, endsAt, capacity, seatsTaken, seatsLeft, points } = event;
  const isUpcoming = !event.hasStarted && !event.cancelledAt;
  const timeText = isSameDay(startsAt, endsAt)
    ? `${formatTime(startsAt)}–${formatTime(endsAt)}`
    : t('events.timeUntil', { time: formatTime(startsAt), end: formatPattern(endsAt, 'PPPP, p') });
  const joiningHint =
    isUpcoming &&
    mode === 'online' &&
    !event.joiningUrl &&
    t(event.isBooked ? 'events.joiningLinkPending' : 'events.joiningLinkAfterBooking');

  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={formatPattern(startsAt, 'PPPP')}
        subtitle={timeText}
      />
      <ListRow
        icon={MODE_ICONS[mode]}
        title={event.location ?? t(`events.modes.${mode}`)}
        subtitle={joiningHint}
      />
      {isUpcoming && (
        <ListRow
          icon="people-outline"
          title={t('events.seatsLeft', { count: seatsLeft })}
          subtitle={t('events.seatsTaken', { seatsTaken, capacity })}
        />
      )}
      {points > 0 && !event.cancelledAt && (
        <ListRow
          icon="star-outline"
          title={t('common.points', { count: points })}
          subtitle={t('events.pointsHint')}
        />
      )}
    </ListGroup>
  );
}
