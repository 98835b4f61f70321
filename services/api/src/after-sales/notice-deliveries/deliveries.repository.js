import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';
import { AFFECTED_INSTALLATIONS } from '../../catalog/safety-notices/safety-notices.sql.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const SORT_COLUMNS = { companyName: 'companies.name', serial: 'serial', notifiedAt: 'notified_at' };

const FROM_MISSING_DELIVERIES = `
  FROM safety_notices notice, ${AFFECTED_INSTALLATIONS}
  WHERE notice.state = 'published' AND NOT EXISTS (
    SELECT FROM safety_notice_deliveries delivery
    WHERE (delivery.notice_id, delivery.company_id, delivery.unit_key)
      = (notice.id, installations.company_id, installations.unit_key)
  )`;

@Injectable()
export class DeliveriesRepository {
  /** Returns each `{noticeId, companyId}` with a missing or outdated delivery. Filters are optional. */
  listPendingDeliveries(executor, { noticeId, companyId }) {
    return executor.queryRowsUnprepared(
      `SELECT * FROM (
         SELECT notice.id AS notice_id, company_id ${FROM_MISSING_DELIVERIES}
         UNION
         SELECT notice_id, company_id FROM safety_notice_deliveries
         JOIN safety_notices notice ON notice.id = notice_id AND notified_revision < revision
       ) AS pending
       WHERE ($1::uuid IS NULL OR notice_id = $1) AND ($2::uuid IS NULL OR company_id = $2)`,
      [noticeId, companyId],
    );
  }

  /** The lock makes a withdrawal wait, so that its job sees this transaction's deliveries. */
  findNoticeForShare(transaction, noticeId) {
    return transaction.queryRow(
      `SELECT notice.*, ${PRODUCT_SUMMARY_JSON} AS product
       FROM safety_notices notice JOIN products ON products.id = notice.product_id
       WHERE notice.id = $1 FOR SHARE OF notice`,
      [noticeId],
    );
  }

  /** Returns the `unit_key` of each inserted row. */
  async insertMissingDeliveries(transaction, notice, companyId, notifiedAt) {
    const rows = await transaction.queryRows(
      `INSERT INTO safety_notice_deliveries
         (notice_id, company_id, serial, record_id, notified_revision, notified_at)
       SELECT DISTINCT notice.id, company_id, serial, record_id, revision, $3::timestamptz
       ${FROM_MISSING_DELIVERIES} AND notice.id = $1 AND company_id = $2
       RETURNING unit_key`,
      [notice.id, companyId, notifiedAt],
    );
    return rows.map((row) => row.unitKey);
  }

  /** Returns the `unit_key` of each row that was behind `notice.revision`. */
  async updateOutdatedDeliveries(transaction, notice, companyId) {
    const rows = await transaction.queryRows(
      `UPDATE safety_notice_deliveries SET notified_revision = $3
       WHERE notice_id = $1 AND company_id = $2 AND notified_revision < $3 RETURNING unit_key`,
      [notice.id, companyId, notice.revision],
    );
    return rows.map((row) => row.unitKey);
  }

  /**
   * Returns `{userId, serials}`: all of `unitKeys` for an owner, and an employee's own records.
   * `serials` has a null for each unit without one.
   */
  listRecipients(transaction, notice, companyId, unitKeys) {
    return transaction.queryRows(
      `SELECT users.id AS user_id, array_agg(delivery.serial ORDER BY delivery.serial) AS serials
       FROM safety_notice_deliveries delivery JOIN users USING (company_id)
       WHERE notice_id = $1 AND company_id = $2 AND unit_key = ANY($3) AND (role = 'owner' OR EXISTS (
         SELECT FROM installation_records record
         WHERE (record.company_id, record.user_id) = ($2, users.id)
           AND (record.serial = delivery.serial OR record.id = delivery.record_id)
       ))
       GROUP BY users.id`,
      [notice.id, companyId, unitKeys],
    );
  }

  listDeliveries(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT company_id || ':' || unit_key AS id, company_id, companies.name AS company_name,
              serial, production_date, notified_at
            FROM safety_notice_deliveries LEFT JOIN companies ON companies.id = company_id
            LEFT JOIN serials USING (serial)
            WHERE notice_id = $1
              AND ($2::text IS NULL OR companies.name ~* $2 OR serial ~* $2)`,
      values: [query.noticeId, createSearchPattern(query.q)],
      orderColumns: [SORT_COLUMNS[query.sort], 'company_id', 'unit_key'],
      query,
    });
  }
}
