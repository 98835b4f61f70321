import { randomUUID } from 'node:crypto';
import { addRecord, createPage, getCollection } from '../collections';

export function addNotification(fields) {
  return addRecord('notifications', {
    id: randomUUID(),
    subjectId: null,
    params: {},
    createdAt: new Date().toISOString(),
    readAt: null,
    ...fields,
  });
}

export function countUnreadNotifications() {
  return getCollection('notifications').filter(({ readAt }) => !readAt).length;
}

function markRead(notification) {
  return Object.assign(notification, { readAt: new Date().toISOString() });
}

export const handlers = {
  'GET /notifications': ({ query }) => ({
    ...createPage(getCollection('notifications'), query),
    unreadCount: countUnreadNotifications(),
  }),
  'POST /notifications/read-all': () => getCollection('notifications').forEach(markRead),
  'POST /notifications/{id}/read': ({ params }) =>
    markRead(getCollection('notifications').find(({ id }) => id === params.id)),
};
