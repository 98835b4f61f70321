import { NotificationListScreen } from '../../screens/NotificationList/NotificationListScreen';

export const notificationRoutes = [
  { name: 'NotificationList', component: NotificationListScreen, titleKey: 'notifications.title' },
];
