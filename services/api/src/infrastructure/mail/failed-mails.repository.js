import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../common/admin-list.js';
import { createSearchPattern } from '../common/search-pattern.js';

const IS_FAILED_MAIL = 'failure_count > 0';

const SORT_COLUMNS = {
  createdAt: 'created_at',
  recipient: 'recipient',
  failureCount: 'failure_count',
};

@Injectable()
export class FailedMailsRepository {
  listFailedMails(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT id, recipient, content ->> 'subject' AS subject, failure_count, last_error, created_at
            FROM outgoing_mails WHERE ${IS_FAILED_MAIL} AND ($1::text IS NULL OR recipient ~* $1)`,
      values: [createSearchPattern(query.q)],
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  findFailedMail(executor, mailId) {
    return executor.queryRow(`SELECT id FROM outgoing_mails WHERE id = $1 AND ${IS_FAILED_MAIL}`, [
      mailId,
    ]);
  }

  listFailedMailIds(executor) {
    return executor.queryRows(`SELECT id FROM outgoing_mails WHERE ${IS_FAILED_MAIL} ORDER BY id`);
  }

  deleteFailedMail(executor, mailId) {
    return executor.queryRow(
      `DELETE FROM outgoing_mails WHERE id = $1 AND ${IS_FAILED_MAIL} RETURNING id`,
      [mailId],
    );
  }
}
