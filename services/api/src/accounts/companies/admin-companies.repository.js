import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import { createVerificationStateSql } from './companies.sql.js';

const VERIFICATION_STATE = createVerificationStateSql('$1');

const SELECT_COMPANIES = `
  SELECT id, name, vat_id, street, postcode, city, country, phone, points, created_at, closed_at,
    closed_at IS NOT NULL AS is_closed, get_company_status(companies, $1) AS status,
    verified_at, verified_at IS NOT NULL AS is_verified,
    suspended_at, suspended_at IS NOT NULL AS is_suspended,
    ${VERIFICATION_STATE} AS verification_state,
    (SELECT count(*) FROM users WHERE company_id = companies.id AND active) AS user_count
  FROM companies`;

const SORT_COLUMNS = {
  name: 'name',
  postcode: 'postcode',
  city: 'city',
  status: 'status',
  points: 'points',
  userCount: 'user_count',
  isClosed: 'is_closed',
  createdAt: 'created_at',
};

function createFilteredSelect({ q, status, isClosed, verificationState }, currentYear) {
  return {
    sql: `${SELECT_COMPANIES}
      WHERE ($2::text IS NULL
          OR name ~* $2 OR city ~* $2 OR postcode ~* $2 OR vat_id ~* replace($2, ' ', ''))
        AND ($3::company_status IS NULL OR get_company_status(companies, $1) = $3)
        AND ($4::boolean IS NULL OR (closed_at IS NOT NULL) = $4)
        AND ($5::text IS NULL OR ${VERIFICATION_STATE} = $5)`,
    values: [currentYear, createSearchPattern(q), status, isClosed, verificationState],
  };
}

@Injectable()
export class AdminCompaniesRepository {
  listCompanies(executor, query, currentYear) {
    return queryAdminList(executor, {
      ...createFilteredSelect(query, currentYear),
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  /** Adds the origin of the earned and adjusted points. Redemptions and refunds are left out. */
  listPendingCompanies(executor, query, currentYear) {
    const filter = { q: query.q, verificationState: 'pending' };
    const { sql, values } = createFilteredSelect(filter, currentYear);
    return queryAdminList(executor, {
      sql: `SELECT *,
              (SELECT coalesce(json_agg(totals ORDER BY totals.points DESC, source), '[]') FROM (
                 SELECT source, sum(delta) AS points FROM points_entries
                 WHERE company_id = pending.id AND source NOT IN ('redemption', 'refund')
                 GROUP BY source
               ) AS totals) AS points_by_source,
              (SELECT coalesce(sum(delta), 0) FROM points_entries
               WHERE company_id = pending.id AND source IN ('scan', 'quiz', 'survey', 'event')
                 AND NOT EXISTS (
                   SELECT FROM users WHERE id = user_id AND company_id = pending.id AND active
                 )) AS former_user_points
            FROM (${sql}) AS pending`,
      values,
      orderColumns: ['created_at', 'id'],
      query,
    });
  }

  listAllCompanies(executor, filter, currentYear) {
    const { sql, values } = createFilteredSelect(filter, currentYear);
    return executor.queryRowsUnprepared(`${sql} ORDER BY name, id`, values);
  }

  findCompany(executor, companyId, currentYear) {
    return executor.queryRow(`${SELECT_COMPANIES} WHERE id = $2`, [currentYear, companyId]);
  }
}
