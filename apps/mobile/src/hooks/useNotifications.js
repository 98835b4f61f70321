import { useRoute } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as notificationsService from '../services/notifications.service';
import { homeKeys } from './useHome';
import { usePagedQuery } from './usePagedQuery';

const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
};

export function useNotifications() {
  return usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: notificationsService.listNotifications,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

function useNotificationMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: homeKeys.overview });
      return queryClient.invalidateQueries({ queryKey: notificationKeys.all });
    },
  });
}

export function useMarkNotificationRead() {
  return useNotificationMutation(notificationsService.markNotificationRead);
}

export function useMarkAllNotificationsRead() {
  return useNotificationMutation(notificationsService.markAllNotificationsRead);
}

/**
 * Marks the notification in the route's `notification` param as read, once `query` shows current
 * data or has found that the record is gone. The param is `{id}`, or `{subjectId}` for all of a record.
 */
export function useNotificationReceipt({ isFetchedAfterMount, isSuccess, error }) {
  const notification = useRoute().params?.notification;
  const { mutate: markRead } = useNotificationMutation(({ id, subjectId }) =>
    id
      ? notificationsService.markNotificationRead(id)
      : notificationsService.markAllNotificationsRead({ subjectId }),
  );
  const isContentShown = isFetchedAfterMount && (isSuccess || error?.isUnavailable);

  useEffect(() => {
    if (notification && isContentShown) {
      markRead(notification);
    }
  }, [isContentShown, markRead, notification]);
}
