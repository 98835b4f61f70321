import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { CancellationRow } from '../../../components/learning/BookingCancellation/CancellationRow';
import { ErrorNotice } from '../../../components/ui/ErrorNotice/ErrorNotice';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useAddToCalendar } from '../../../hooks/useEvents';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDevice } from '../../../providers/DeviceProvider';
import { getDisplayState } from '../../../utils/eventRules';

const ROW_PROPS_BY_STATE = {
  booked: { icon: 'checkmark-circle-outline', tone: 'success' },
  attendancePending: { icon: 'hourglass-outline' },
  attended: { icon: 'checkmark-circle-outline', tone: 'success' },
  noShow: { icon: 'close-circle-outline', tone: 'warning' },
};

export function OwnBooking({ booking, joiningUrl }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const joining = useDeviceAction(useDevice().linking.openUrl);
  const calendarEntry = useAddToCalendar(booking, joiningUrl);
  const state = getDisplayState(booking);
  const isUpcoming = state === 'booked' && isFuture(booking.startsAt);

  return (
    <>
      <ListGroup>
        <ListRow
          title={t(`bookings.ownSeat.${state}`)}
          subtitle={isUpcoming && formatDateTime(booking.startsAt)}
          {...ROW_PROPS_BY_STATE[state]}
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
            onPress={calendarEntry.runAction}
          />
        )}
        {isUpcoming && <CancellationRow booking={booking} />}
      </ListGroup>
      <ErrorNotice error={joining.error ?? calendarEntry.error} />
    </>
  );
}
