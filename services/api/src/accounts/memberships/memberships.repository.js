import { Injectable } from '@nestjs/common';
import { USER_COLUMNS } from '../users/users.repository.js';

@Injectable()
export class MembershipsRepository {
  listActiveUsers(executor, companyId, { limit, cursor }) {
    return executor.queryRows(
      `SELECT ${USER_COLUMNS} FROM users
       WHERE company_id = $1 AND active AND ($2::text IS NULL OR (name, id) > ($2, $3))
       ORDER BY name, id LIMIT $4`,
      [companyId, cursor?.name, cursor?.id, limit + 1],
    );
  }

  async countActiveOwners(executor, companyId) {
    const { count } = await executor.queryRow(
      `SELECT count(*) FROM users WHERE company_id = $1 AND active AND role = 'owner'`,
      [companyId],
    );
    return count;
  }

  updateRole(transaction, userId, role) {
    return transaction.executeStatement('UPDATE users SET role = $2 WHERE id = $1', [userId, role]);
  }

  deactivateUser(transaction, companyId, userId) {
    return transaction.queryRow(
      'UPDATE users SET active = false WHERE company_id = $1 AND id = $2 AND active RETURNING id',
      [companyId, userId],
    );
  }

  /** Returns the IDs of the users that were active. */
  async closeCompany(transaction, companyId, closedAt) {
    const users = await transaction.queryRows(
      `WITH closure AS (UPDATE companies SET closed_at = $2 WHERE id = $1)
       UPDATE users SET active = false WHERE company_id = $1 AND active RETURNING id`,
      [companyId, closedAt],
    );
    return users.map((user) => user.id);
  }
}
