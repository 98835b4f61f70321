import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDisplayState } from '../../../utils/eventRules';
import { EventRow } from '../EventRow/EventRow';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { Pill } from '../../ui/Pill/Pill';
import { BookingStatePill } from './BookingStatePill';

/** Opens the booking's event. `children` are further rows of the card. */
export function BookingCard({ booking, isParticipantVisible = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { eventId, eventTitle, userName, pointsAwarded } = booking;
  const state = getDisplayState(booking);
  const isResolved = state !== 'booked';
  const pills = isResolved && (
    <>
      <BookingStatePill state={state} />
      {state === 'attended' && pointsAwarded > 0 && (
        <Pill tone="primary" label={`+${t('common.points', { count: pointsAwarded })}`} />
      )}
    </>
  );

  return (
    <ListGroup>
      <EventRow
        title={eventTitle}
        schedule={booking}
        participantName={isParticipantVisible && (userName ?? t('bookings.formerMember'))}
        pills={pills}
        isMuted={isResolved}
        onPress={() => navigation.navigate('EventDetail', { eventId })}
      />
      {children}
    </ListGroup>
  );
}
