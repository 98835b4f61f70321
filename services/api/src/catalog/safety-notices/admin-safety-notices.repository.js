import { Injectable } from '@nestjs/common';
import { createContainsPattern, queryAdminList } from '../../infrastructure/common/admin-list.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import { AFFECTED_INSTALLATIONS, IS_SERIAL_AFFECTED } from './safety-notices.sql.js';

const SORT_COLUMNS = {
  createdAt: 'created_at',
  title: 'title',
  productName: 'products.name',
  state: 'state',
  publishedAt: 'published_at',
};

const SELECT_NOTICES = `
  SELECT notice.*, material_number, products.name AS product_name, series, finish, (
    SELECT count(DISTINCT company_id) FROM safety_notice_deliveries WHERE notice_id = notice.id
  ) AS notified_company_count
  FROM safety_notices notice JOIN products ON products.id = notice.product_id`;

function listContentValues(notice) {
  const { productId, title, description, instructions, producedFrom, producedUntil } = notice;
  return [productId, title, description, instructions, producedFrom, producedUntil];
}

@Injectable()
export class AdminSafetyNoticesRepository {
  listNotices(executor, query) {
    return queryAdminList(executor, {
      sql: `${SELECT_NOTICES}
            WHERE ($1::text IS NULL OR title ~* $1 OR material_key LIKE $2
                OR concat_ws(' ', series, products.name, finish) ~* $1)
              AND ($3::text IS NULL OR state = $3)`,
      values: [
        createSearchPattern(query.q),
        createContainsPattern(query.q && normalizeIdentifier(query.q)),
        query.state,
      ],
      orderColumns: [SORT_COLUMNS[query.sort], 'notice.id'],
      query,
    });
  }

  findNotice(executor, noticeId) {
    return executor.queryRow(`${SELECT_NOTICES} WHERE notice.id = $1`, [noticeId]);
  }

  /** Unprepared, because the best join order depends on the product's number of serials. */
  async calculateImpact(executor, productId, { producedFrom, producedUntil }) {
    const [impact] = await executor.queryRowsUnprepared(
      `WITH notice (product_id, produced_from, produced_until) AS NOT MATERIALIZED (
         VALUES ($1::integer, $2::date, $3::date)
       )
       SELECT * FROM (
         SELECT count(*) AS serial_count,
           count(*) FILTER (WHERE production_date IS NULL) AS undated_serial_count
         FROM notice JOIN serials ON ${IS_SERIAL_AFFECTED}
       ) AS catalog_counts CROSS JOIN (
         SELECT count(DISTINCT serial) AS installed_serial_count,
           count(DISTINCT company_id) AS company_count
         FROM notice, ${AFFECTED_INSTALLATIONS}
       ) AS installation_counts`,
      [productId, producedFrom, producedUntil],
    );
    return impact;
  }

  insertNotice(transaction, notice) {
    return transaction.queryRow(
      `INSERT INTO safety_notices
         (product_id, title, description, instructions, produced_from, produced_until, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
      [...listContentValues(notice), notice.createdAt],
    );
  }

  updateNotice(transaction, notice) {
    const { id, revision, publishedAt, correctedAt, withdrawnAt, withdrawalReason } = notice;
    const lifecycleValues = [revision, publishedAt, correctedAt, withdrawnAt, withdrawalReason];
    return transaction.executeStatement(
      `UPDATE safety_notices SET product_id = $2, title = $3, description = $4, instructions = $5,
         produced_from = $6, produced_until = $7, revision = $8, published_at = $9,
         corrected_at = $10, withdrawn_at = $11, withdrawal_reason = $12
       WHERE id = $1`,
      [id, ...listContentValues(notice), ...lifecycleValues],
    );
  }

  deleteNotice(transaction, noticeId) {
    return transaction.executeStatement('DELETE FROM safety_notices WHERE id = $1', [noticeId]);
  }
}
