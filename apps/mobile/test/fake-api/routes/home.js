import { addRecord, getCollection } from '../collections';
import { getStatusSummary } from './status';
import { listNewsPreviews } from './news';
import { countUnreadNotifications } from './notifications';

export function addFirstStep(type) {
  return addRecord('firstSteps', { type, isDone: false });
}

export const handlers = {
  'GET /home': () => ({
    level: getStatusSummary(),
    toDo: {
      safetyNotices: [],
      lapsingWarranties: [],
      customerRequests: getCollection('customerRequests').filter(
        ({ state }) => state === 'offered',
      ),
      ticketReplies: getCollection('ticketReplies'),
    },
    upcomingBookings: [],
    news: listNewsPreviews().slice(0, 3),
    unreadNotificationCount: countUnreadNotifications(),
    firstSteps: getCollection('firstSteps'),
  }),
};
