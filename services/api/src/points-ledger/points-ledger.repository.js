import { Injectable } from '@nestjs/common';

@Injectable()
export class PointsLedgerRepository {
  /** Returns the company's new `{points, status}`. */
  insertEntry(transaction, { companyId, userId, source, delta, description }, at, currentYear) {
    return transaction.queryRow(
      `WITH entry AS (
         INSERT INTO points_entries (company_id, user_id, source, delta, description, at)
         VALUES ($1, $2, $3, $4, $5, $6)
       )
       UPDATE companies SET
         points = points + $4,
         highest_status = greatest(get_company_status(companies, $7), get_status_for_points(points + $4)),
         status_year = greatest(status_year, $7)
       WHERE id = $1
       RETURNING points, highest_status AS status`,
      [companyId, userId, source, delta, description, at, currentYear],
    );
  }
}
