import { Injectable } from '@nestjs/common';

const USER_COLUMNS = 'id, company_id, role, name, email, language, active';

@Injectable()
export class UsersRepository {
  /** Includes an inactive user, unless their erasure has been requested. */
  findUserByEmail(executor, email) {
    return executor.queryRow(
      `SELECT ${USER_COLUMNS}, deactivation_reason,
         (SELECT name FROM companies WHERE id = company_id) AS company_name
       FROM users WHERE email = $1 AND deletion_requested_at IS NULL`,
      [email],
    );
  }

  /** A removed user keeps their ID, and so their history. Returns null if `email` is active. */
  insertOrReactivateUser(executor, { companyId, role, name, email, language }, createdAt) {
    return executor.queryRow(
      `INSERT INTO users (company_id, role, name, email, language, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (email) WHERE deletion_requested_at IS NULL
       DO UPDATE SET company_id = $1, role = $2, name = $3, language = $5, active = true,
         deactivation_reason = NULL
       WHERE NOT users.active
       RETURNING ${USER_COLUMNS}`,
      [companyId, role, name, email, language, createdAt],
    );
  }

  findUser(executor, userId) {
    return executor.queryRow(
      `SELECT ${USER_COLUMNS}, deletion_requested_at FROM users WHERE id = $1`,
      [userId],
    );
  }

  findActiveCompanyUser(executor, companyId, userId) {
    return executor.queryRow(
      `SELECT ${USER_COLUMNS} FROM users WHERE company_id = $1 AND id = $2 AND active`,
      [companyId, userId],
    );
  }

  updateProfile(executor, userId, { name, language }) {
    return executor.queryRow(
      `UPDATE users SET name = coalesce($2, name), language = coalesce($3, language)
       WHERE id = $1 AND active RETURNING ${USER_COLUMNS}`,
      [userId, name, language],
    );
  }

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
      `UPDATE users SET active = false, deactivation_reason = 'userRemoved'
       WHERE company_id = $1 AND id = $2 AND active RETURNING id`,
      [companyId, userId],
    );
  }

  /** Returns the IDs of the users that were active. */
  async deactivateCompanyUsers(transaction, companyId) {
    const users = await transaction.queryRows(
      `UPDATE users SET active = false, deactivation_reason = 'companyClosed'
       WHERE company_id = $1 AND active RETURNING id`,
      [companyId],
    );
    return users.map((user) => user.id);
  }

  markDeletionRequested(transaction, userId, requestedAt) {
    return transaction.executeStatement(
      'UPDATE users SET deletion_requested_at = $2 WHERE id = $1 AND deletion_requested_at IS NULL',
      [userId, requestedAt],
    );
  }

  deleteUser(transaction, userId) {
    return transaction.executeStatement('DELETE FROM users WHERE id = $1', [userId]);
  }
}
