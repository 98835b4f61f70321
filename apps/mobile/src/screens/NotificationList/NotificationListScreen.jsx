import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SubmitButton } from '../../components/ui/SubmitButton/SubmitButton';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
} from '../../hooks/useNotifications';
import { NOTIFICATION_TARGETS } from '../../navigation/notificationTargets';
import { NotificationRow } from './components/NotificationRow';

export function NotificationListScreen({ navigation }) {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  function openNotification({ id, type, subjectId, readAt }) {
    const { routeName, subjectParam, params } = NOTIFICATION_TARGETS[type] ?? {};
    if (!routeName) {
      markRead.mutate(id);
      return;
    }
    navigation.navigate(routeName, {
      ...(subjectParam ? { [subjectParam]: subjectId } : params),
      notification: readAt ? undefined : { id },
    });
  }

  const markAllButton = (
    <SubmitButton
      variant="secondary"
      icon="checkmark-done-outline"
      label={t('notifications.markAllRead')}
      error={markAllRead.error}
      isLoading={markAllRead.isPending}
      onPress={() => markAllRead.mutate()}
    />
  );

  return (
    <ScreenFrame footer={notificationsQuery.data?.unreadCount > 0 && markAllButton}>
      <PagedList
        query={notificationsQuery}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            target={NOTIFICATION_TARGETS[notification.type]}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
