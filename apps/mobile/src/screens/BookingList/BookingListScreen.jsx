import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CancellationRow } from '../../components/learning/BookingCancellation/CancellationRow';
import { BookingCard } from '../../components/learning/BookingCard/BookingCard';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { FilterChips } from '../../components/ui/FilterChips/FilterChips';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SegmentedControl } from '../../components/ui/SegmentedControl/SegmentedControl';
import { useBookings } from '../../hooks/useEvents';
import { useCurrentUser } from '../../providers/CurrentUserProvider';

const PERIODS = ['upcoming', 'past'];
const SCOPES = ['own', 'company'];

export function BookingListScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useCurrentUser().role === 'owner';
  const [period, setPeriod] = useState('upcoming');
  const [selectedScope, setSelectedScope] = useState('own');
  const scope = isOwner ? selectedScope : 'own';
  const bookingsQuery = useBookings({ scope, period });

  const header = (
    <>
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`bookings.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {isOwner && (
        <FilterChips
          options={SCOPES.map((value) => ({ value, label: t(`bookings.scopes.${value}`) }))}
          value={scope}
          onChange={setSelectedScope}
        />
      )}
    </>
  );

  function renderBooking(booking) {
    return (
      <BookingCard booking={booking} isParticipantVisible={scope === 'company'}>
        {period === 'upcoming' && <CancellationRow booking={booking} />}
      </BookingCard>
    );
  }

  return (
    <ScreenFrame>
      <PagedList
        query={bookingsQuery}
        header={header}
        renderItem={renderBooking}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t(`bookings.empty.${period}.title`)}
            message={t(`bookings.empty.${period}.message`)}
            action={{
              label: t('bookings.findTraining'),
              onPress: () => navigation.navigate('EventList'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
