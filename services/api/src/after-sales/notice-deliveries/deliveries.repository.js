import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';
import {
  INSTALLATIONS,
  IS_SERIAL_AFFECTED,
} from '../../catalog/safety-notices/safety-notices.sql.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const SORT_COLUMNS = { companyName: 'companies.name', serial: 'serial', notifiedAt: 'notified_at' };

const FROM_MISSING_DELIVERIES = `
  FROM safety_notices notice JOIN serials ON ${IS_SERIAL_AFFECTED}
  JOIN ${INSTALLATIONS} USING (serial)
  WHERE notice.state = 'published' AND NOT EXISTS (
    SELECT FROM safety_notice_deliveries delivery
    WHERE (delivery.notice_id, delivery.company_id, delivery.serial)
      = (notice.id, installations.company_id, installations.serial)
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

  /** Returns the serials of the inserted rows. */
  async insertMissingDeliveries(transaction, notice, companyId, notifiedAt) {
    const rows = await transaction.queryRows(
      `INSERT INTO safety_notice_deliveries
         (notice_id, company_id, serial, notified_revision, notified_at)
       SELECT DISTINCT notice.id, company_id, serial, revision, $3::timestamptz
       ${FROM_MISSING_DELIVERIES} AND notice.id = $1 AND company_id = $2
       RETURNING serial`,
      [notice.id, companyId, notifiedAt],
    );
    return rows.map((row) => row.serial);
  }

  /** Returns the serials of the rows that were behind `notice.revision`. */
  async updateOutdatedDeliveries(transaction, notice, companyId) {
    const rows = await transaction.queryRows(
      `UPDATE safety_notice_deliveries SET notified_revision = $3
       WHERE notice_id = $1 AND company_id = $2 AND notified_revision < $3 RETURNING serial`,
      [notice.id, companyId, notice.revision],
    );
    return rows.map((row) => row.serial);
  }

  /** Returns `{userId, serials}`: all of `serials` for an owner, and an employee's own records. */
  listRecipients(transaction, companyId, serials) {
    return transaction.queryRows(
      `SELECT users.id AS user_id, array_agg(affected.serial ORDER BY affected.serial) AS serials
       FROM users CROSS JOIN unnest($2::text[]) AS affected (serial)
       WHERE users.company_id = $1 AND (role = 'owner' OR EXISTS (
         SELECT FROM installation_records record
         WHERE (record.company_id, record.user_id, record.serial) = ($1, users.id, affected.serial)
       ))
       GROUP BY users.id`,
      [companyId, serials],
    );
  }

  listDeliveries(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT company_id || ':' || serial AS id, company_id, companies.name AS company_name,
              serial, production_date, notified_at
            FROM safety_notice_deliveries LEFT JOIN companies ON companies.id = company_id
            LEFT JOIN serials USING (serial)
            WHERE notice_id = $1
              AND ($2::text IS NULL OR companies.name ~* $2 OR serial ~* $2)`,
      values: [query.noticeId, createSearchPattern(query.q)],
      orderColumns: [SORT_COLUMNS[query.sort], 'company_id', 'serial'],
      query,
    });
  }
}
