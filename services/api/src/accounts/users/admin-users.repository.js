import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const USER_STATE = `CASE
  WHEN users.active THEN 'active'
  WHEN users.deletion_requested_at IS NULL THEN 'removed'
  ELSE 'erasing'
END`;

const SORT_COLUMNS = {
  name: 'users.name',
  email: 'email',
  companyName: 'company_name',
  role: 'role',
  state: 'state',
  createdAt: 'users.created_at',
};

@Injectable()
export class AdminUsersRepository {
  listUsers(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT users.id, company_id, role, users.name, email, language, active, users.created_at,
              companies.name AS company_name, ${USER_STATE} AS state,
              active AND role = 'owner' AND NOT EXISTS (
                SELECT FROM users AS owners
                WHERE owners.company_id = users.company_id AND owners.id <> users.id
                  AND owners.active AND owners.role = 'owner'
              ) AS is_last_owner
            FROM users LEFT JOIN companies ON companies.id = company_id
            WHERE ($1::text IS NULL OR users.name ~* $1 OR email ~* $1)
              AND ($2::uuid IS NULL OR company_id = $2)
              AND ($3::text IS NULL OR ${USER_STATE} = $3)`,
      values: [createSearchPattern(query.q), query.companyId, query.state],
      orderColumns: [SORT_COLUMNS[query.sort], 'users.id'],
      query,
    });
  }
}
