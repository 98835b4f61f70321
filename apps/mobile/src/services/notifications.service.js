import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} */
export function listNotifications({ cursor, signal }) {
  return apiClient.get('/notifications', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['Notification']>} */
export function markNotificationRead(notificationId) {
  return apiClient.post(`/notifications/${notificationId}/read`);
}

/**
 * With `subjectId`, marks only the notifications about that record.
 * @returns {Promise<void>}
 */
export function markAllNotificationsRead({ subjectId } = {}) {
  return apiClient.post('/notifications/read-all', undefined, { params: { subjectId } });
}
