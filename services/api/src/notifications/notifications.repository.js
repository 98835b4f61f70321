import { Injectable } from '@nestjs/common';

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
}
