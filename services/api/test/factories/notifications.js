import { NotificationsService } from '../../src/infrastructure/notifications/notifications.service.js';
import { testServer } from '../support/test-server.js';

export function notifyUser(user, fields) {
  return testServer.database.runInTransaction((transaction) =>
    testServer.application
      .get(NotificationsService)
      .notifyUsers(transaction, [user.id], { type: 'ticketAnswered', ...fields }),
  );
}

/** Returns the `{id, type, subjectId, params, readAt}` of `user`, newest first. Needs no session. */
export function listNotifications(user) {
  return testServer.database.queryRows(
    `SELECT id, type, subject_id, params, read_at FROM notifications
     WHERE user_id = $1 ORDER BY created_at DESC, id DESC`,
    [user.id],
  );
}
