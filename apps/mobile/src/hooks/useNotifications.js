import { useMutation, useQueryClient } from '@tanstack/react-query';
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
