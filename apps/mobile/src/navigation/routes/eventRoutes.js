import { BookingListScreen } from '../../screens/BookingList/BookingListScreen';
import { EventDetailScreen } from '../../screens/EventDetail/EventDetailScreen';
import { EventListScreen } from '../../screens/EventList/EventListScreen';

export const eventRoutes = [
  { name: 'EventList', component: EventListScreen, titleKey: 'program.entries.EventList.title' },
  { name: 'EventDetail', component: EventDetailScreen, titleKey: 'events.detailTitle' },
  {
    name: 'BookingList',
    component: BookingListScreen,
    titleKey: 'program.entries.BookingList.title',
  },
];
