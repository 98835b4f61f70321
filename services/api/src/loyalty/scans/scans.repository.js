import { Injectable } from '@nestjs/common';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';

const SELECT_SCANS = `
  SELECT scans.id, user_id, code, products.material_number, at, false AS pending_sync,
    points_awarded, is_deleted,
    CASE WHEN products.id IS NOT NULL THEN ${PRODUCT_SUMMARY_JSON} END AS product,
    CASE WHEN serials.serial IS NOT NULL THEN json_build_object(
      'serial', serials.serial, 'materialNumber', products.material_number,
      'productionDate', serials.production_date
    ) END AS serial_record
  FROM scans
  LEFT JOIN products ON products.id = scans.product_id
  LEFT JOIN serials ON serials.serial = scans.serial AND serials.product_id = scans.product_id`;

@Injectable()
export class ScansRepository {
  /** Includes deleted scans. */
  findScans(executor, userId, scanIds) {
    return executor.queryRows(`${SELECT_SCANS} WHERE user_id = $1 AND scans.id = ANY($2)`, [
      userId,
      scanIds,
    ]);
  }

  listScans(executor, userId, { limit, cursor = NEWEST_FIRST_CURSOR }) {
    return executor.queryRows(
      `${SELECT_SCANS}
       WHERE user_id = $1 AND NOT is_deleted AND (at, scans.id) < ($2, $3)
       ORDER BY at DESC, scans.id DESC LIMIT $4`,
      [userId, cursor.at, cursor.id, limit + 1],
    );
  }

  async sumDailyPoints(executor, userId, receivedOn) {
    const { points } = await executor.queryRow(
      `SELECT coalesce(sum(points_awarded), 0) AS points FROM scans
       WHERE user_id = $1 AND received_on = $2 AND points_awarded > 0`,
      [userId, receivedOn],
    );
    return points;
  }

  /**
   * A chosen `materialNumber` replaces the match only if both products have the same GTIN.
   * `at` is limited to `receivedAt`, or a wrong phone clock would keep a scan first in the history.
   */
  insertScans(transaction, userId, scans, { receivedAt, receivedOn }) {
    return transaction.executeStatement(
      `INSERT INTO scans (user_id, id, code, gtin, product_id, serial, at, received_on, points_awarded)
       SELECT $1, scan.id, scan.code, lpad(scan.gtin, 14, '0'),
         coalesce((
           SELECT chosen.id FROM products chosen JOIN products matched USING (gtin)
           WHERE chosen.material_key = scan."materialNumber" AND matched.id = scan."productId"
             AND scan.serial IS NULL
         ), scan."productId"),
         scan.serial, least(scan.at, $3), $4, scan."pointsAwarded"
       FROM json_to_recordset($2) AS scan (
         id uuid, code text, gtin text, serial text, at timestamptz,
         "materialNumber" text, "productId" integer, "pointsAwarded" smallint
       )`,
      [userId, JSON.stringify(scans), receivedAt, receivedOn],
    );
  }

  markScanDeleted(executor, userId, scanId) {
    return executor.queryRow(
      `UPDATE scans SET is_deleted = true, code = NULL, serial = NULL
       WHERE user_id = $1 AND id = $2 RETURNING id`,
      [userId, scanId],
    );
  }
}
