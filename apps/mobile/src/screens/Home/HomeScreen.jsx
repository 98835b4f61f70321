import { RestrictionNotice } from '../../components/accounts/RestrictionNotice/RestrictionNotice';
import { QueryFallback } from '../../components/ui/QueryFallback/QueryFallback';
import { Screen } from '../../components/ui/Screen/Screen';
import { useHome } from '../../hooks/useHome';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { BookingsSection } from './components/BookingsSection';
import { FirstStepsSection } from './components/FirstStepsSection';
import { HomeHeader } from './components/HomeHeader';
import { NewsSection } from './components/NewsSection';
import { ScanHero } from './components/ScanHero';
import { ToDoSection } from './components/ToDoSection';

export function HomeScreen() {
  const isOwner = useCurrentUser().role === 'owner';
  const homeQuery = useHome();
  const refreshControl = useQueryRefresh(homeQuery);
  const home = homeQuery.data;

  return (
    <Screen query={homeQuery} refreshControl={refreshControl}>
      <HomeHeader unreadCount={home?.unreadNotificationCount ?? 0} />
      <ScanHero statusSummary={home?.level} />
      {isOwner && <RestrictionNotice statusSummary={home?.level} />}
      <ToDoSection toDo={home?.toDo} />
      {home ? (
        <>
          <FirstStepsSection steps={home.firstSteps} />
          <BookingsSection bookings={home.upcomingBookings} />
          <NewsSection newsItems={home.news} />
        </>
      ) : (
        <QueryFallback query={homeQuery} />
      )}
    </Screen>
  );
}
