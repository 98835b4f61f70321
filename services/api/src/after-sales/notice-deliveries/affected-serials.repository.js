import { Injectable } from '@nestjs/common';
import { PRODUCT_SUMMARY_JSON, SAFETY_NOTICE_JSON } from '../../catalog/products/products.sql.js';
import { IS_SERIAL_AFFECTED } from '../../catalog/safety-notices/safety-notices.sql.js';

// Takes the notice ID, the company ID, and whether to include warranty extensions. An extension
// is left out if a record of its serial has the same consumer.
const FROM_AFFECTED_INSTALLATIONS = `
  FROM (
    SELECT record.id, serial, product_id, install_date, consumer_name,
      record.id AS installation_record_id, NULL::uuid AS warranty_id
    FROM installation_records record JOIN projects ON projects.id = project_id
    WHERE record.company_id = $2
    UNION ALL
    SELECT id, serial, NULL, install_date, consumer_name, NULL, id
    FROM warranty_extensions warranty
    WHERE company_id = $2 AND $3 AND voided_at IS NULL AND NOT EXISTS (
      SELECT FROM installation_records record JOIN projects project ON project.id = record.project_id
      WHERE (record.company_id, record.serial) = ($2, warranty.serial)
        AND (project.id = warranty.project_id OR project.consumer_email = warranty.consumer_email
          OR project.consumer_name IS NOT DISTINCT FROM warranty.consumer_name)
    )
  ) AS installation
  LEFT JOIN serials USING (serial)
  JOIN safety_notices notice ON notice.id = $1
    AND (installation.product_id = notice.product_id OR ${IS_SERIAL_AFFECTED})`;

@Injectable()
export class AffectedSerialsRepository {
  findIssuedNotice(executor, noticeId) {
    return executor.queryRow(
      `SELECT ${SAFETY_NOTICE_JSON} AS notice, ${PRODUCT_SUMMARY_JSON} AS product,
         withdrawn_at, withdrawal_reason
       FROM safety_notices notice JOIN products ON products.id = notice.product_id
       WHERE notice.id = $1 AND state <> 'draft'`,
      [noticeId],
    );
  }

  /** Returns a serial once for each consumer that it was recorded for. */
  listAffectedSerials(executor, noticeId, { companyId, includesWarranties }, { limit, cursor }) {
    return executor.queryRows(
      `SELECT installation.*, production_date ${FROM_AFFECTED_INSTALLATIONS}
       WHERE $4::text IS NULL OR (coalesce(serial, ''), installation.id) > ($4, $5)
       ORDER BY serial NULLS FIRST, installation.id LIMIT $6`,
      [noticeId, companyId, includesWarranties, cursor?.serial, cursor?.id, limit + 1],
    );
  }

  async countAffectedSerials(executor, noticeId, { companyId, includesWarranties }) {
    const { count } = await executor.queryRow(`SELECT count(*) ${FROM_AFFECTED_INSTALLATIONS}`, [
      noticeId,
      companyId,
      includesWarranties,
    ]);
    return count;
  }

  /** Returns the serials that the company was notified of, and that the notice no longer covers. */
  async listUnaffectedSerials(executor, noticeId, companyId) {
    const rows = await executor.queryRows(
      `SELECT serial FROM safety_notice_deliveries JOIN serials USING (serial)
       JOIN safety_notices notice ON notice.id = notice_id
       WHERE notice_id = $1 AND company_id = $2 AND NOT (${IS_SERIAL_AFFECTED}) ORDER BY serial`,
      [noticeId, companyId],
    );
    return rows.map((row) => row.serial);
  }
}
