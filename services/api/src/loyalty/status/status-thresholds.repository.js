import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';

const SELECT_CHANGES = `
  SELECT id, previous_silver_min_points, previous_gold_min_points, silver_min_points,
    gold_min_points, promoted_count, changed_at, reverted_at,
    reverted_at IS NULL AND status_year = $1 AS is_revertible
  FROM status_threshold_changes`;

@Injectable()
export class StatusThresholdsRepository {
  getThresholds(executor) {
    return executor.queryRow('SELECT silver_min_points, gold_min_points FROM status_thresholds');
  }

  updateThresholds(transaction, { silverMinPoints, goldMinPoints }) {
    return transaction.executeStatement(
      'UPDATE status_thresholds SET silver_min_points = $1, gold_min_points = $2',
      [silverMinPoints, goldMinPoints],
    );
  }

  /** Also records the thresholds and statuses that are about to be replaced. */
  insertChange(
    transaction,
    { silverMinPoints, goldMinPoints, promotedCount },
    changedAt,
    currentYear,
  ) {
    return transaction.executeStatement(
      `WITH change AS (
         INSERT INTO status_threshold_changes (previous_silver_min_points, previous_gold_min_points,
           silver_min_points, gold_min_points, promoted_count, changed_at, status_year)
         SELECT silver_min_points, gold_min_points, $1, $2, $3, $4, $5 FROM status_thresholds
         RETURNING id
       )
       INSERT INTO status_snapshots (change_id, company_id, status)
       SELECT change.id, companies.id, highest_status FROM change, companies
       WHERE highest_status > 'Bronze' AND closed_at IS NULL`,
      [silverMinPoints, goldMinPoints, promotedCount, changedAt, currentYear],
    );
  }

  listChanges(executor, query, currentYear) {
    return queryAdminList(executor, {
      sql: SELECT_CHANGES,
      values: [currentYear],
      orderColumns: ['id'],
      query,
    });
  }

  findChange(executor, changeId, currentYear) {
    return executor.queryRow(`${SELECT_CHANGES} WHERE id = $2`, [currentYear, changeId]);
  }

  markChangesReverted(transaction, firstChangeId, revertedAt) {
    return transaction.executeStatement(
      'UPDATE status_threshold_changes SET reverted_at = $2 WHERE id >= $1 AND reverted_at IS NULL',
      [firstChangeId, revertedAt],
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
}
