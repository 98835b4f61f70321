import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { CancellationRow } from '../../../components/BookingCancellation/CancellationRow';
import { ErrorNotice } from '../../../components/ErrorNotice/ErrorNotice';
import { ListGroup } from '../../../components/ListGroup/ListGroup';
import { ListRow } from '../../../components/ListRow/ListRow';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useAddToCalendar } from '../../../hooks/useEvents';
import { useDevice } from '../../../providers/DeviceProvider';

export function OwnBooking({ booking, joiningUrl }) {
  const { t } = useTranslation();
  const joining = useDeviceAction(useDevice().linking.openUrl);
  const calendarExport = useAddToCalendar(booking.id);
  const isNoShow = booking.state === 'noShow';
  const isUpcoming = booking.state === 'booked' && isFuture(booking.startsAt);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={isNoShow ? 'close-circle-outline' : 'checkmark-circle-outline'}
          tone={isNoShow ? 'warning' : 'success'}
          title={t(`bookings.ownSeat.${booking.state}`)}
        />
        {Boolean(joiningUrl) && isFuture(booking.endsAt) && (
          <ListRow
            icon="log-in-outline"
            title={t('events.join')}
            onPress={() => joining.runAction(joiningUrl)}
          />
        )}
        {isUpcoming && (
          <ListRow
            icon="add-circle-outline"
            title={t('bookings.addToCalendar')}
            onPress={() => Promise.allSettled([calendarExport.mutateAsync()])}
          />
        )}
        {isUpcoming && <CancellationRow booking={booking} />}
      </ListGroup>
      <ErrorNotice error={joining.error ?? calendarExport.error} />
    </>
  );
}
