import { Injectable } from '@nestjs/common';

/** Reads and writes the statuses of all open companies at once. */
@Injectable()
export class CompanyStatusesRepository {
  lockCompanies(transaction) {
    return transaction.executeStatement(
      `SELECT count(*) FROM (
         SELECT FROM companies WHERE closed_at IS NULL ORDER BY id FOR NO KEY UPDATE
       ) AS locked_companies`,
    );
  }

  countPromotions(executor, { silverMinPoints, goldMinPoints }, currentYear) {
    return executor.queryRow(
      `SELECT count(*) AS promoted_count,
         count(*) FILTER (WHERE points < $2) AS promoted_to_silver_count,
         count(*) FILTER (WHERE points >= $2) AS promoted_to_gold_count
       FROM companies
       WHERE closed_at IS NULL AND points >= $1
         AND get_company_status(companies, $3)
           < CASE WHEN points >= $2 THEN 'Gold' ELSE 'Silver' END::company_status`,
      [silverMinPoints, goldMinPoints, currentYear],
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
