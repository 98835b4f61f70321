import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const COLUMNS = 'id, name, email, role, active, created_at';
const SORT_COLUMNS = {
  name: 'name',
  email: 'email',
  role: 'role',
  active: 'active',
  createdAt: 'created_at',
};

@Injectable()
export class AdministratorsRepository {
  listAdministrators(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT ${COLUMNS} FROM administrators
            WHERE ($1::text IS NULL OR name ~* $1 OR email ~* $1)
              AND ($2::boolean IS NULL OR active = $2)`,
      values: [createSearchPattern(query.q), query.active],
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  findAdministrator(executor, administratorId) {
    return executor.queryRow(`SELECT ${COLUMNS} FROM administrators WHERE id = $1`, [
      administratorId,
    ]);
  }

  findActiveAdministrator(executor, email) {
    return executor.queryRow(`SELECT ${COLUMNS} FROM administrators WHERE email = $1 AND active`, [
      email,
    ]);
  }

  async countActiveAdministrators(executor) {
    const { count } = await executor.queryRow(
      "SELECT count(*) FROM administrators WHERE active AND role = 'administrator'",
    );
    return count;
  }

  /** Reactivates an existing administrator. A new one without `name` is named after `email`. */
  upsertAdministrator(executor, { email, name, role = 'administrator' }) {
    return executor.queryRow(
      `INSERT INTO administrators (email, name, role)
       VALUES ($1, coalesce($2, split_part($1, '@', 1)), $3)
       ON CONFLICT (email)
       DO UPDATE SET active = true, role = $3, name = coalesce($2, administrators.name)
       RETURNING ${COLUMNS}`,
      [email, name, role],
    );
  }

  updateAdministrator(executor, administratorId, { name, active, role }) {
    return executor.queryRow(
      `UPDATE administrators
       SET name = coalesce($2, name), active = coalesce($3, active), role = coalesce($4, role)
       WHERE id = $1 RETURNING ${COLUMNS}`,
      [administratorId, name, active, role],
    );
  }
}
