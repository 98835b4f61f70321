import { useTranslation } from 'react-i18next';
import { CancellationRow } from '../../../components/learning/BookingCancellation/CancellationRow';
import { BookingStatePill } from '../../../components/learning/BookingCard/BookingStatePill';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { getDisplayState } from '../../../utils/eventRules';

export function TeamBookings({ bookings, hasStarted }) {
  const { t } = useTranslation();

  function renderBooking(booking) {
    const name = booking.userName ?? t('bookings.formerMember');
    return booking.state === 'booked' && !hasStarted ? (
      <CancellationRow key={booking.id} booking={booking} title={name} />
    ) : (
      <ListRow
        key={booking.id}
        title={name}
        trailing={<BookingStatePill state={getDisplayState(booking)} />}
      />
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="people-outline"
        tone="success"
        title={t('bookings.teamSeats', { count: bookings.length })}
      />
      {bookings.map(renderBooking)}
    </ListGroup>
  );
}
