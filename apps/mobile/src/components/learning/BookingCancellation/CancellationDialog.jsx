import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCancelBooking } from '../../../hooks/useEvents';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { hasCancellationDeadlinePassed } from '../../../utils/eventRules';
import { ConfirmDialog } from '../../ui/ConfirmDialog/ConfirmDialog';

/** Visible while it is mounted. After the deadline, it offers customer service instead. */
export function CancellationDialog({ booking, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnBooking = booking.userId === useCurrentUser().id;
  const { mutateAsync, isPending, error } = useCancelBooking(booking);
  const isTooLate =
    error?.code === 'CANCELLATION_DEADLINE_PASSED' || hasCancellationDeadlinePassed(booking);

  function contactService() {
    onClose();
    navigation.navigate('ContactService', { topic: 'program' });
  }

  const dialogProps = isTooLate
    ? {
        title: t('bookings.tooLateTitle'),
        message: t('errors.CANCELLATION_DEADLINE_PASSED'),
        confirmLabel: t('bookings.contactService'),
        onConfirm: contactService,
      }
    : {
        title: t('bookings.cancelTitle'),
        message: t(isOwnBooking ? 'bookings.cancelMessage' : 'bookings.cancelTeamMessage', {
          title: booking.eventTitle,
          name: booking.userName,
        }),
        confirmLabel: t('bookings.confirmCancellation'),
        isDestructive: true,
        isPending,
        error,
        // The returned promise makes the button ignore a double tap. A failure becomes `error`.
        onConfirm: () => mutateAsync().then(onClose, () => {}),
      };

  return (
    <ConfirmDialog isVisible cancelLabel={t('bookings.keep')} onCancel={onClose} {...dialogProps} />
  );
}
