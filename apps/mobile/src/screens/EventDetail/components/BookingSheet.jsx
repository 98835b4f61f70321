import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { Button } from '../../../components/ui/Button/Button';
import { EventRow } from '../../../components/learning/EventRow/EventRow';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useBookEvent } from '../../../hooks/useEvents';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { getEventAvailability, isBookingBinding, hasSeat } from '../../../utils/eventRules';
import { ParticipantPicker } from './ParticipantPicker';

/** Visible while it is mounted. A refusal refetches `event`, whose state gives the reason. */
export function BookingSheet({ event, onBooked, onClose }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOwner = user.role === 'owner';
  const { mutateAsync, isPending, isBooked, error, variables } = useBookEvent(event, onBooked);
  const [selectedIds, setSelectedIds] = useState([user.id]);
  const userIds = selectedIds.filter((userId) => !hasSeat(event, userId));
  const hasTooFewSeats = userIds.length > event.seatsLeft;
  const availability = getEventAvailability(event);

  if (availability !== 'bookable' && !isPending && !isBooked) {
    return (
      <BottomSheet isVisible title={t(`events.availability.${availability}`)} onClose={onClose}>
        <AppText color="muted">{t(`events.availabilityMessages.${availability}`)}</AppText>
        <Button variant="secondary" label={t('common.back')} onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible
      title={t(isOwner ? 'bookings.chooseParticipants' : 'bookings.bookTitle')}
      onClose={onClose}
    >
      {isOwner ? (
        <ParticipantPicker event={event} selectedIds={userIds} onChange={setSelectedIds} />
      ) : (
        <ListGroup>
          <EventRow title={event.title} schedule={event} />
        </ListGroup>
      )}
      {isBookingBinding(event) ? (
        <Notice tone="warning" message={t('bookings.bindingBooking')} />
      ) : (
        <AppText color="muted">{t('bookings.cancellationRule')}</AppText>
      )}
      {hasTooFewSeats && (
        <Notice tone="warning" message={t('bookings.tooFewSeats', { count: event.seatsLeft })} />
      )}
      <SubmitButton
        label={t('bookings.confirmBooking', { count: (isPending ? variables : userIds).length })}
        error={error?.details?.seatsLeft > 0 ? null : error}
        isDisabled={userIds.length === 0 || hasTooFewSeats}
        isLoading={isPending}
        onPress={() => Promise.allSettled([mutateAsync(userIds)])}
      />
    </BottomSheet>
  );
}
