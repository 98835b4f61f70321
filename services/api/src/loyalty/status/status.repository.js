import { Injectable } from '@nestjs/common';

@Injectable()
export class StatusRepository {
  findStatusSummary(executor, companyId, currentYear) {
    return executor.queryRow(
      `SELECT points, get_company_status(companies, $2) AS status, $2 AS status_year,
         get_status_for_points(points) AS next_year_status, silver_min_points, gold_min_points,
         verified_at IS NOT NULL AS is_verified, suspended_at IS NOT NULL AS is_suspended
       FROM companies, status_thresholds WHERE id = $1`,
      [companyId, currentYear],
    );
  }
}
