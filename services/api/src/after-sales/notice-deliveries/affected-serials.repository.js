import { Injectable } from '@nestjs/common';
import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';
import {
  INSTALLATIONS,
  IS_SERIAL_AFFECTED,
  SAFETY_NOTICE_JSON,
} from '../../catalog/safety-notices/safety-notices.sql.js';

// Takes the notice ID, the company ID, and an author ID that is null for the whole company.
const FROM_AFFECTED_INSTALLATIONS = `
  FROM ${INSTALLATIONS} JOIN serials USING (serial)
  JOIN safety_notices notice ON notice.id = $1 AND ${IS_SERIAL_AFFECTED}
  WHERE company_id = $2 AND ($3::uuid IS NULL OR author_id = $3)`;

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

  /** Describes each serial by its latest installation record, or else by its warranty extension. */
  listAffectedSerials(executor, noticeId, { companyId, authorId }, { limit, cursor }) {
    return executor.queryRows(
      `SELECT DISTINCT ON (serial) serial, production_date, install_date, consumer_name,
         warranty_id, installation_record_id
       ${FROM_AFFECTED_INSTALLATIONS} AND serial > $4
       ORDER BY serial, warranty_id NULLS FIRST, install_date DESC, installation_record_id
       LIMIT $5`,
      [noticeId, companyId, authorId, cursor?.serial ?? '', limit + 1],
    );
  }

  async countAffectedSerials(executor, noticeId, { companyId, authorId }) {
    const { count } = await executor.queryRow(
      `SELECT count(DISTINCT serial) ${FROM_AFFECTED_INSTALLATIONS}`,
      [noticeId, companyId, authorId],
    );
    return count;
  }
}
