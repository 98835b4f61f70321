import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';

const SELECT_ENTRIES = `
  SELECT entries.id, entries.company_id, user_id, users.name AS user_name, source, delta,
    description, at
  FROM points_entries AS entries LEFT JOIN users ON users.id = user_id`;

@Injectable()
export class PointsLedgerRepository {
  insertEntry(transaction, { id, companyId, userId, source, delta, description }, at) {
    return transaction.executeStatement(
      `INSERT INTO points_entries (id, company_id, user_id, source, delta, description, at)
       VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7)`,
      [id, companyId, userId, source, delta, description, at],
    );
  }

  async getStatusForPoints(executor, points) {
    const { status } = await executor.queryRow('SELECT get_status_for_points($1) AS status', [
      points,
    ]);
    return status;
  }

  findEntry(executor, entryId) {
    return executor.queryRow(`${SELECT_ENTRIES} WHERE entries.id = $1`, [entryId]);
  }

  clearAdjustmentReasons(transaction, { userId, companyIds, mentionPattern }) {
    return transaction.executeStatement(
      `UPDATE points_entries SET description = NULL
       WHERE company_id = ANY($2) AND source = 'adjustment' AND (user_id = $1 OR description ~* $3)`,
      [userId, companyIds, mentionPattern],
    );
  }

  listEntries(executor, companyId, { limit, cursor = NEWEST_FIRST_CURSOR }) {
    return executor.queryRows(
      `${SELECT_ENTRIES}
       WHERE entries.company_id = $1 AND (at, entries.id) < ($2, $3)
       ORDER BY at DESC, entries.id DESC LIMIT $4`,
      [companyId, cursor.at, cursor.id, limit + 1],
    );
  }

  listEntriesForAdministrator(executor, query) {
    return queryAdminList(executor, {
      sql: `${SELECT_ENTRIES} WHERE entries.company_id = $1`,
      values: [query.companyId],
      orderColumns: ['at', 'entries.id'],
      query,
    });
  }
}
