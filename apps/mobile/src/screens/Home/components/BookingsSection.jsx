import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../../components/learning/BookingCard/BookingCard';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Section } from '../../../components/ui/Section/Section';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';

export function BookingsSection({ bookings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  if (bookings.length === 0) {
    return (
      <Section title={t('home.bookings.title')}>
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            title={t('home.bookings.find')}
            subtitle={t('home.bookings.empty')}
            onPress={() => navigation.navigate('EventList')}
          />
        </ListGroup>
      </Section>
    );
  }
  return (
    <Section
      title={t('home.bookings.title')}
      action={{ label: t('home.bookings.all'), onPress: () => navigation.navigate('BookingList') }}
    >
      {bookings.map((booking) => (
        <BookingCard
          key={booking.id}
          booking={booking}
          isParticipantVisible={booking.userId !== user.id}
        />
      ))}
    </Section>
  );
}
