import { Injectable } from '@nestjs/common';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';

const SELECT_SCANS = `
  SELECT scans.id, user_id, code, products.material_number, at, false AS pending_sync,
    scans.gtin, scanned_serial AS serial, points_awarded, is_deleted,
    CASE WHEN products.id IS NOT NULL THEN ${PRODUCT_SUMMARY_JSON} END AS product,
    CASE WHEN serials.serial IS NOT NULL THEN json_build_object(
      'serial', serials.serial, 'materialNumber', products.material_number,
      'productionDate', serials.production_date
    ) END AS serial_record,
    CASE WHEN products.gtin = scans.gtin AND scans.serial IS NULL AND NOT is_product_chosen THEN (
      SELECT coalesce(json_agg(${PRODUCT_SUMMARY_JSON} ORDER BY products.id), '[]') FROM products
      WHERE products.gtin = scans.gtin AND products.id <> scans.product_id
    ) ELSE '[]' END AS alternative_products
  FROM scans
  LEFT JOIN products ON products.id = scans.product_id
  LEFT JOIN serials ON serials.serial = scans.serial AND serials.product_id = scans.product_id`;

/** The scans in $2. A `materialNumber` is `chosen` only if it shares the GTIN of the match. */
const MATCHED_SCANS = `
  json_to_recordset($2) AS scan (
    id uuid, code text, gtin text, "scannedSerial" text, at timestamptz, "materialNumber" text,
    "productId" integer, serial text, "pointsAwarded" smallint
  )
  LEFT JOIN LATERAL (
    SELECT sibling.id FROM products sibling JOIN products matched USING (gtin)
    WHERE sibling.material_key = scan."materialNumber" AND matched.id = scan."productId"
      AND scan.serial IS NULL
    LIMIT 1
  ) AS chosen ON true`;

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

  /** `at` is limited to `receivedAt`, or a wrong phone clock would keep a scan first in the history. */
  insertScans(transaction, userId, scans, { receivedAt, receivedOn }) {
    return transaction.executeStatement(
      `INSERT INTO scans (user_id, id, code, gtin, scanned_serial, product_id, is_product_chosen,
         serial, at, received_on, points_awarded)
       SELECT $1, scan.id, scan.code, scan.gtin, scan."scannedSerial",
         coalesce(chosen.id, scan."productId"), chosen.id IS NOT NULL,
         scan.serial, least(scan.at, $3), $4, scan."pointsAwarded"
       FROM ${MATCHED_SCANS}`,
      [userId, JSON.stringify(scans), receivedAt, receivedOn],
    );
  }

  /** A matched serial takes precedence over a choice, and a choice over the stored product. */
  refineScans(executor, userId, scans) {
    return executor.executeStatement(
      `UPDATE scans SET
         product_id = CASE WHEN scan.serial IS NOT NULL THEN scan."productId"
           ELSE coalesce(chosen.id, scans.product_id, scan."productId") END,
         is_product_chosen = is_product_chosen OR chosen.id IS NOT NULL,
         serial = scan.serial,
         scanned_serial = coalesce(scan."scannedSerial", scanned_serial)
       FROM ${MATCHED_SCANS}
       WHERE user_id = $1 AND scans.id = scan.id AND NOT is_deleted AND scans.serial IS NULL
         AND (scans.code = scan.code OR scans.gtin = scan.gtin)`,
      [userId, JSON.stringify(scans)],
    );
  }

  markScanDeleted(executor, userId, scanId) {
    return executor.queryRow(
      `UPDATE scans SET is_deleted = true, code = NULL, serial = NULL, scanned_serial = NULL
       WHERE user_id = $1 AND id = $2 RETURNING id`,
      [userId, scanId],
    );
  }
}
