import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { hasCancellationDeadlinePassed } from '../../../utils/eventRules';
import { AppText } from '../../ui/AppText/AppText';
import { Touchable } from '../../ui/Touchable/Touchable';
import { CancellationDialog } from './CancellationDialog';
import { useStyles } from './CancellationRow.styles';

/** A row of a `ListGroup` with an open booking's deadline and its Cancel button. */
export function CancellationRow({ booking, title }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const isOwnBooking = booking.userId === useCurrentUser().id;
  const [isConfirming, setIsConfirming] = useState(false);
  const isTooLate = hasCancellationDeadlinePassed(booking);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {Boolean(title) && <AppText variant="cardTitle">{title}</AppText>}
        <AppText variant="metadata" color="muted">
          {t(isTooLate ? 'bookings.deadlinePassed' : 'bookings.deadline', {
            time: formatDateTime(booking.cancellationDeadline).replaceAll(' ', '\u00a0'),
          })}
        </AppText>
      </View>
      <Touchable
        aria-label={t(isOwnBooking ? 'bookings.cancel' : 'bookings.cancelFor', {
          name: booking.userName,
        })}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      >
        <AppText variant="label" color={isOnline && !isTooLate ? 'danger' : 'muted'}>
          {t('bookings.cancelShort')}
        </AppText>
      </Touchable>
      {isConfirming && (
        <CancellationDialog booking={booking} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
}
