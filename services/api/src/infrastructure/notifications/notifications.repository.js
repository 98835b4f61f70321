import { Injectable } from '@nestjs/common';
import { NEWEST_FIRST_CURSOR } from '../common/pagination.js';

const COLUMNS = 'id, type, subject_id, params, created_at, read_at';

@Injectable()
export class NotificationsRepository {
  listActiveUsers(executor, userIds) {
    return executor.queryRows(
      'SELECT id, email, language FROM users WHERE id = ANY($1) AND active',
      [userIds],
    );
  }

  listActiveCompanyUsers(executor, companyId, roles) {
    return executor.queryRows(
      'SELECT id, email, language FROM users WHERE company_id = $1 AND role = ANY($2) AND active',
      [companyId, roles],
    );
  }

  insertNotifications(executor, userIds, { type, subjectId, params = {} }, createdAt) {
    return executor.executeStatement(
      `INSERT INTO notifications (user_id, type, subject_id, params, created_at)
       SELECT unnest($1::uuid[]), $2, $3, $4, $5`,
      [userIds, type, subjectId, JSON.stringify(params), createdAt],
    );
  }

  listNotifications(executor, userId, { limit, cursor = NEWEST_FIRST_CURSOR }) {
    return executor.queryRows(
      `SELECT ${COLUMNS} FROM notifications WHERE user_id = $1 AND (created_at, id) < ($2, $3)
       ORDER BY created_at DESC, id DESC LIMIT $4`,
      [userId, cursor.at, cursor.id, limit + 1],
    );
  }

  async countUnreadNotifications(executor, userId) {
    const { count } = await executor.queryRow(
      'SELECT count(*) FROM notifications WHERE user_id = $1 AND read_at IS NULL',
      [userId],
    );
    return count;
  }

  markNotificationRead(executor, userId, notificationId, readAt) {
    return executor.queryRow(
      `UPDATE notifications SET read_at = coalesce(read_at, $3) WHERE user_id = $1 AND id = $2
       RETURNING ${COLUMNS}`,
      [userId, notificationId, readAt],
    );
  }

  markAllNotificationsRead(executor, userId, subjectId, readAt) {
    return executor.executeStatement(
      `UPDATE notifications SET read_at = $3
       WHERE user_id = $1 AND read_at IS NULL AND ($2::text IS NULL OR subject_id = $2)`,
      [userId, subjectId, readAt],
    );
  }

  deleteUserNotifications(executor, userIds) {
    return executor.executeStatement('DELETE FROM notifications WHERE user_id = ANY($1)', [
      userIds,
    ]);
  }

  deleteNotificationsBefore(executor, cutoffTime) {
    return executor.executeStatement('DELETE FROM notifications WHERE created_at < $1', [
      cutoffTime,
    ]);
  }
}
