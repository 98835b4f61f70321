import { Injectable } from '@nestjs/common';
import { createContainsPattern, queryAdminList } from '../../infrastructure/common/admin-list.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import { GRANT_PERIOD_DAYS } from '../warranties/install-date.js';

// In these fragments $1 is the current date, and $2 and $3 come from `createSearchPatterns`.
const IS_IN_GRANT_PERIOD = `record.install_date >= $1::date - ${GRANT_PERIOD_DAYS}`;
// Used in subqueries: PostgreSQL cannot omit a join on a partial unique index from a list's count.
const FROM_WARRANTY = `FROM warranty_extensions warranty
  WHERE warranty.serial = record.serial AND voided_at IS NULL`;
const IS_EXTENDABLE = `${IS_IN_GRANT_PERIOD} AND NOT EXISTS (SELECT ${FROM_WARRANTY})
  AND record.consumer_name IS NOT NULL`;
const MATCHES_SEARCH = `$2::text IS NULL OR record.consumer_name ~* $2
  OR record.consumer_email ~* $2 OR record.serial LIKE $3`;
const SELECT_RECORDS = `
  SELECT record.id, record.company_id, companies.name AS company_name, user_id,
    users.name AS user_name, record.serial, ${PRODUCT_SUMMARY_JSON} AS product, record.install_date,
    record.consumer_name, record.consumer_email, note, record.created_at,
    record.install_date + ${GRANT_PERIOD_DAYS} AS last_grant_date,
    CASE WHEN ${IS_IN_GRANT_PERIOD} THEN record.install_date + ${GRANT_PERIOD_DAYS} - $1::date END
      AS remaining_grant_days,
    (SELECT warranty.id ${FROM_WARRANTY}) IS NOT NULL AS is_extended,
    (SELECT warranty.id ${FROM_WARRANTY} AND warranty.company_id = record.company_id) AS warranty_id
  FROM installation_records record
  LEFT JOIN companies ON companies.id = record.company_id
  LEFT JOIN serials ON serials.serial = record.serial
  LEFT JOIN products ON products.id = product_id
  LEFT JOIN users ON users.id = user_id`;

const LIST_FILTERS = {
  all: { condition: 'true', order: 'DESC', cursorOperator: '<' },
  extendable: { condition: IS_EXTENDABLE, order: 'ASC', cursorOperator: '>' },
};
const SORT_COLUMNS = {
  installDate: 'record.install_date',
  serial: 'record.serial',
  consumerName: 'record.consumer_name',
  companyName: 'companies.name',
};
const REMINDER_DAY = 75;
const IS_REMINDER_DUE = `${IS_EXTENDABLE} AND reminded_at IS NULL
  AND record.install_date <= $1::date - ${REMINDER_DAY}`;

function createSearchPatterns(text) {
  return [createSearchPattern(text), createContainsPattern(text && normalizeIdentifier(text))];
}

function listFieldValues({ id, serial, installDate, consumerName, consumerEmail, note }) {
  return [id, serial, installDate, consumerName, consumerEmail, note];
}

/** A `scope` is `{companyId, authorId}`. With a null `authorId` it covers the whole company. */
@Injectable()
export class InstallationRecordsRepository {
  findRecord(executor, recordId, currentDate) {
    return executor.queryRow(`${SELECT_RECORDS} WHERE record.id = $2`, [currentDate, recordId]);
  }

  findScopedRecord(executor, { companyId, authorId }, recordId, currentDate) {
    return executor.queryRow(
      `${SELECT_RECORDS}
       WHERE record.id = $2 AND record.company_id = $3 AND ($4::uuid IS NULL OR user_id = $4)`,
      [currentDate, recordId, companyId, authorId],
    );
  }

  listScopedRecords(executor, { companyId, authorId }, { q, filter, limit, cursor }, currentDate) {
    const { condition, order, cursorOperator } = LIST_FILTERS[filter];
    return executor.queryRows(
      `${SELECT_RECORDS}
       WHERE (${MATCHES_SEARCH}) AND ${condition}
         AND record.company_id = $4 AND ($5::uuid IS NULL OR user_id = $5)
         AND ($6::date IS NULL
           OR (record.install_date, record.created_at, record.id) ${cursorOperator} ($6, $7, $8))
       ORDER BY record.install_date ${order}, record.created_at ${order}, record.id ${order}
       LIMIT $9`,
      [
        currentDate,
        ...createSearchPatterns(q),
        companyId,
        authorId,
        cursor?.installDate,
        cursor?.createdAt,
        cursor?.id,
        limit + 1,
      ],
    );
  }

  listRecords(executor, query, currentDate) {
    return queryAdminList(executor, {
      sql: `${SELECT_RECORDS}
            WHERE (${MATCHES_SEARCH}
                OR record.company_id = ANY(ARRAY(SELECT id FROM companies WHERE name ~* $2)))
              AND ($4::uuid IS NULL OR record.company_id = $4)`,
      values: [currentDate, ...createSearchPatterns(query.q), query.companyId],
      orderColumns: [SORT_COLUMNS[query.sort], 'record.id'],
      query,
    });
  }

  /** Has no effect if the ID exists. */
  insertRecord(transaction, user, input, createdAt) {
    return transaction.executeStatement(
      `INSERT INTO installation_records (id, serial, install_date, consumer_name, consumer_email,
         note, company_id, user_id, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (id) DO NOTHING`,
      [...listFieldValues(input), user.companyId, user.id, createdAt],
    );
  }

  /** Returns false if the consumer has been erased. */
  async updateRecord(transaction, input) {
    const rowCount = await transaction.executeStatement(
      `UPDATE installation_records
       SET serial = $2, install_date = $3, consumer_name = $4, consumer_email = $5, note = $6
       WHERE id = $1 AND consumer_name IS NOT NULL`,
      listFieldValues(input),
    );
    return rowCount === 1;
  }

  deleteRecord(transaction, recordId) {
    return transaction.executeStatement(
      `WITH deleted AS (DELETE FROM installation_records WHERE id = $1 RETURNING company_id, id)
       INSERT INTO installation_record_tombstones (company_id, id) TABLE deleted`,
      [recordId],
    );
  }

  findTombstone(executor, companyId, recordId) {
    return executor.queryRow(
      'SELECT id FROM installation_record_tombstones WHERE company_id = $1 AND id = $2',
      [companyId, recordId],
    );
  }

  deleteCompanyRecords(transaction, companyId) {
    return transaction.executeStatement(
      `WITH tombstones AS (DELETE FROM installation_record_tombstones WHERE company_id = $1)
       DELETE FROM installation_records WHERE company_id = $1`,
      [companyId],
    );
  }

  /**
   * Selects by `recordId`, by `email`, or by `companyId` with `serial`. Also clears `note`, which
   * is free text and can hold the consumer's address.
   */
  clearConsumer(executor, { recordId, email, companyId, serial }) {
    return executor.executeStatement(
      `UPDATE installation_records SET consumer_name = NULL, consumer_email = NULL, note = NULL
       WHERE id = $1 OR consumer_email = $2 OR (company_id = $3 AND serial = $4)`,
      [recordId, email, companyId, serial],
    );
  }

  listCompaniesWithDueReminders(executor, currentDate) {
    return executor.queryRows(
      `SELECT DISTINCT record.company_id FROM installation_records record WHERE ${IS_REMINDER_DUE}`,
      [currentDate],
    );
  }

  /** Starts with the earliest deadline. */
  listRecordsWithDueReminder(executor, companyId, currentDate) {
    return executor.queryRows(
      `${SELECT_RECORDS} WHERE ${IS_REMINDER_DUE} AND record.company_id = $2
       ORDER BY record.install_date, record.serial`,
      [currentDate, companyId],
    );
  }

  markRecordsReminded(transaction, recordIds, remindedAt) {
    return transaction.executeStatement(
      'UPDATE installation_records SET reminded_at = $2 WHERE id = ANY($1)',
      [recordIds, remindedAt],
    );
  }
}
