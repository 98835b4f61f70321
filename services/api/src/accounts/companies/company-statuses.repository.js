import { Injectable } from '@nestjs/common';

@Injectable()
export class CompanyStatusesRepository {
  /** Returns the company's new `{points, status}`. */
  addPoints(transaction, companyId, delta, currentYear) {
    return transaction.queryRow(
      `UPDATE companies SET
         points = points + $2,
         highest_status = greatest(get_company_status(companies, $3), get_status_for_points(points + $2)),
         status_year = greatest(status_year, $3)
       WHERE id = $1
       RETURNING points, highest_status AS status`,
      [companyId, delta, currentYear],
    );
  }

  updateStatus(transaction, companyId, status, currentYear) {
    return transaction.executeStatement(
      'UPDATE companies SET highest_status = $2, status_year = $3 WHERE id = $1',
      [companyId, status, currentYear],
    );
  }

  lockCompanies(transaction) {
    return transaction.executeStatement(
      `SELECT count(*) FROM (
         SELECT FROM companies WHERE closed_at IS NULL ORDER BY id FOR NO KEY UPDATE
       ) AS locked_companies`,
    );
  }

  /**
   * Stores each status that so far only follows from the balance.
   * Returns `{companyId, previousStatus, status}` with the stored values of the updated rows.
   */
  storeCurrentStatuses(transaction, currentYear) {
    return transaction.queryRows(
      `UPDATE companies SET highest_status = get_company_status(companies, $1), status_year = $1
       FROM companies AS previous
       WHERE previous.id = companies.id AND companies.closed_at IS NULL
         AND (companies.status_year < $1
           OR companies.highest_status < get_status_for_points(companies.points))
       RETURNING companies.id AS company_id, previous.highest_status AS previous_status,
         companies.highest_status AS status`,
      [currentYear],
    );
  }

  /**
   * Lowers each status to the one before `change`, or to what the highest balance since then earns
   * under the current thresholds. Returns `{companyId, previousStatus, status}`.
   */
  revokePromotions(transaction, change, currentYear) {
    return transaction.queryRows(
      `WITH entitlements AS (
         SELECT companies.id, highest_status AS previous_status,
           greatest(snapshots.status, get_status_for_points(greatest(points, peak.balance))) AS status
         FROM companies
         LEFT JOIN status_snapshots AS snapshots ON change_id = $1 AND company_id = companies.id
         CROSS JOIN LATERAL (
           SELECT max(points - later_delta)::integer AS balance
           FROM (
             SELECT sum(delta) OVER (ORDER BY at DESC) AS later_delta
             FROM points_entries WHERE company_id = companies.id AND at > $2
           ) AS later_entries
         ) AS peak
         WHERE closed_at IS NULL AND status_year = $3 AND highest_status > 'Bronze'
       )
       UPDATE companies SET highest_status = status FROM entitlements
       WHERE companies.id = entitlements.id AND status < previous_status
       RETURNING companies.id AS company_id, previous_status, status`,
      [change.id, change.changedAt, currentYear],
    );
  }
}
