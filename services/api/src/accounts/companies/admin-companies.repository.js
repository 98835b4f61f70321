import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const SELECT_COMPANIES = `
  SELECT id, name, vat_id, street, postcode, city, country, phone, points, created_at, closed_at,
    closed_at IS NOT NULL AS is_closed, get_company_status(companies, $1) AS status,
    verified_at, verified_at IS NOT NULL AS is_verified,
    suspended_at, suspended_at IS NOT NULL AS is_suspended,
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

function createFilteredSelect({ q, status, isClosed }, currentYear) {
  return {
    sql: `${SELECT_COMPANIES}
      WHERE ($2::text IS NULL
          OR name ~* $2 OR city ~* $2 OR postcode ~* $2 OR vat_id ~* replace($2, ' ', ''))
        AND ($3::company_status IS NULL OR get_company_status(companies, $1) = $3)
        AND ($4::boolean IS NULL OR (closed_at IS NOT NULL) = $4)`,
    values: [currentYear, createSearchPattern(q), status, isClosed],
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

  listAllCompanies(executor, filter, currentYear) {
    const { sql, values } = createFilteredSelect(filter, currentYear);
    return executor.queryRowsUnprepared(`${sql} ORDER BY name, id`, values);
  }

  findCompany(executor, companyId, currentYear) {
    return executor.queryRow(`${SELECT_COMPANIES} WHERE id = $2`, [currentYear, companyId]);
  }
}
