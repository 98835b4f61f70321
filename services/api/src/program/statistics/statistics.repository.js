import { Injectable } from '@nestjs/common';

@Injectable()
export class StatisticsRepository {
  countScansPerDay(executor, lastDate, dayCount) {
    return executor.queryRows(
      `SELECT date, scan_count - unmatched_count AS matched_count, unmatched_count
       FROM (SELECT $1::date - day_offset AS date FROM generate_series(0, $2 - 1) AS day_offset) AS days,
         LATERAL (SELECT count(*) AS scan_count FROM scans WHERE received_on = date) AS total,
         LATERAL (
           SELECT count(*) AS unmatched_count FROM scans WHERE received_on = date AND product_id IS NULL
         ) AS unmatched
       ORDER BY date`,
      [lastDate, dayCount],
    );
  }

  countCompaniesPerStatus(executor, currentYear) {
    return executor.queryRows(
      `SELECT status, coalesce(company_count, 0) AS company_count
       FROM unnest(enum_range(NULL::company_status)) AS status
       LEFT JOIN (
         SELECT get_company_status(companies, $1) AS status, count(*) AS company_count
         FROM companies WHERE closed_at IS NULL GROUP BY 1
       ) AS counts USING (status)
       ORDER BY status`,
      [currentYear],
    );
  }

  /** Returns a GTIN with the 13 digits of its EAN, unless it needs 14. */
  listUnmatchedCodes(executor, lastDate, dayCount, limit) {
    return executor.queryRows(
      `SELECT coalesce(regexp_replace(max(gtin), '^0', ''), unmatched_code) AS code, max(gtin) AS gtin,
         count(*) AS scan_count, count(DISTINCT user_id) AS user_count,
         max(received_on) AS last_scanned_on
       FROM scans WHERE unmatched_code IS NOT NULL AND received_on > $1::date - $2::integer
       GROUP BY unmatched_code ORDER BY scan_count DESC, unmatched_code LIMIT $3`,
      [lastDate, dayCount, limit],
    );
  }
}
