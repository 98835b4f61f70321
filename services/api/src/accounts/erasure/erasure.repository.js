import { Injectable } from '@nestjs/common';

@Injectable()
export class ErasureRepository {
  /** The lock also keeps a removed user from registering again under this ID. */
  findCompanyUserForUpdate(transaction, companyId, userId) {
    return transaction.queryRow(
      `SELECT company_id, role, active FROM users
       WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE`,
      [companyId, userId],
    );
  }

  listPendingUsers(executor) {
    return executor.queryRows('SELECT id FROM users WHERE deletion_requested_at IS NOT NULL');
  }

  /** Includes previous companies, whose entries can name the user, and whose bookings can add more. */
  listAffectedCompanies(executor, userId) {
    return executor.queryRows(
      `SELECT company_id AS id FROM users WHERE id = $1
       UNION SELECT company_id FROM bookings WHERE user_id = $1
       UNION SELECT company_id FROM points_entries WHERE user_id = $1
       UNION SELECT company_id FROM invites WHERE used_by = $1
       ORDER BY id`,
      [userId],
    );
  }

  /** Waits for transactions that have inserted a row for the user, and blocks further ones. */
  lockUserReferences(transaction, userId) {
    return transaction.executeStatement('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
  }
}
