import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { MODE_ICONS } from '../../components/learning/EventRow/EventRow';
import { Hero } from '../../components/ui/Hero/Hero';
import { Notice } from '../../components/ui/Notice/Notice';
import { Pill } from '../../components/ui/Pill/Pill';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { Section } from '../../components/ui/Section/Section';
import { SubmitButton } from '../../components/ui/SubmitButton/SubmitButton';
import { useEvent } from '../../hooks/useEvents';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { useDevice } from '../../providers/DeviceProvider';
import { getEventAvailability } from '../../utils/eventRules';
import { BookingSheet } from './components/BookingSheet';
import { EventFacts } from './components/EventFacts';
import { OwnBooking } from './components/OwnBooking';
import { TeamBookings } from './components/TeamBookings';

export function EventDetailScreen({ route }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const user = useCurrentUser();
  const eventQuery = useEvent(route.params.eventId);
  const scrollViewRef = useRef(null);
  const [isBooking, setIsBooking] = useState(false);

  function handleBooked() {
    setIsBooking(false);
    haptics.signalSuccess();
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function renderBookButton(event) {
    const availability = getEventAvailability(event);
    if (availability !== 'bookable') {
      const isExplained = event.isBooked || availability === 'cancelled';
      return (
        !isExplained && <SubmitButton isDisabled label={t(`events.availability.${availability}`)} />
      );
    }
    return (
      (!event.isBooked || user.role === 'owner') && (
        <SubmitButton
          label={t(event.isBooked ? 'bookings.bookForTeam' : 'bookings.book')}
          variant={event.isBooked ? 'secondary' : 'primary'}
          onPress={() => setIsBooking(true)}
        />
      )
    );
  }

  function renderEvent(event) {
    const ownBooking = event.bookings.find(({ userId }) => userId === user.id);
    const teamBookings = event.bookings.filter((booking) => booking !== ownBooking);

    return (
      <>
        <Hero>
          <Pill
            tone="onBrand"
            icon={MODE_ICONS[event.mode]}
            label={t(`events.modes.${event.mode}`)}
          />
          <AppText variant="section" color="onBrand" role="heading">
            {event.title}
          </AppText>
        </Hero>
        {Boolean(event.cancelledAt) && (
          <Notice
            tone="danger"
            title={t('events.availability.cancelled')}
            message={event.cancellationReason ?? t('events.availabilityMessages.cancelled')}
          />
        )}
        {ownBooking && <OwnBooking booking={ownBooking} joiningUrl={event.joiningUrl} />}
        {teamBookings.length > 0 && (
          <TeamBookings bookings={teamBookings} hasStarted={event.hasStarted} />
        )}
        <EventFacts event={event} />
        {Boolean(event.description) && (
          <Section title={t('events.about')}>
            <AppText selectable>{event.description}</AppText>
          </Section>
        )}
        {isBooking && (
          <BookingSheet event={event} onBooked={handleBooked} onClose={() => setIsBooking(false)} />
        )}
      </>
    );
  }

  return (
    <QueryScreen query={eventQuery} scrollViewRef={scrollViewRef} renderFooter={renderBookButton}>
      {renderEvent}
    </QueryScreen>
  );
}
