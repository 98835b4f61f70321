import { Injectable } from '@nestjs/common';
import { createContainsPattern, queryAdminList } from '../../infrastructure/common/admin-list.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import {
  FROM_RECORDS,
  IS_EXTENDABLE,
  IS_LAPSING,
  SELECT_RECORDS,
} from './installation-records.sql.js';

const IS_REMINDER_DUE = `${IS_LAPSING} AND reminded_at IS NULL`;

const LIST_FILTERS = {
  all: { condition: 'true', order: 'DESC', cursorOperator: '<' },
  extendable: { condition: IS_EXTENDABLE, order: 'ASC', cursorOperator: '>' },
};
const SORT_COLUMNS = {
  installDate: 'record.install_date',
  serial: 'record.serial',
  consumerName: 'project.consumer_name',
  companyName: 'companies.name',
};

function createSearchPatterns(text) {
  return [createSearchPattern(text), createContainsPattern(text && normalizeIdentifier(text))];
}

@Injectable()
export class InstallationRecordsRepository {
  findRecord(executor, recordId, currentDate) {
    return executor.queryRow(`${SELECT_RECORDS} WHERE record.id = $2`, [currentDate, recordId]);
  }

  findCompanyRecord(executor, companyId, recordId, currentDate) {
    return executor.queryRow(`${SELECT_RECORDS} WHERE record.id = $2 AND record.company_id = $3`, [
      currentDate,
      recordId,
      companyId,
    ]);
  }

  /** Starts with the record that was added first. */
  listProjectRecords(executor, projectIds, currentDate) {
    return executor.queryRows(
      `${SELECT_RECORDS} WHERE record.project_id = ANY($2) ORDER BY record.created_at, record.id`,
      [currentDate, projectIds],
    );
  }

  listCompanyRecords(executor, companyId, { q, filter, limit, cursor }, currentDate) {
    const { condition, order, cursorOperator } = LIST_FILTERS[filter];
    return executor.queryRows(
      `${SELECT_RECORDS}
       WHERE record.company_id = $4 AND ${condition}
         AND ($2::text IS NULL OR record.serial LIKE $3
           OR concat_ws(' ', project.consumer_name, project.consumer_email, project.address) ~* $2)
         AND ($5::date IS NULL
           OR (record.install_date, record.created_at, record.id) ${cursorOperator} ($5, $6, $7))
       ORDER BY record.install_date ${order}, record.created_at ${order}, record.id ${order}
       LIMIT $8`,
      [
        currentDate,
        ...createSearchPatterns(q),
        companyId,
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
            WHERE ($2::text IS NULL OR record.serial LIKE $3
                OR record.project_id = ANY(ARRAY(SELECT id FROM projects
                  WHERE consumer_name ~* $2 OR consumer_email ~* $2 OR address ~* $2))
                OR record.company_id = ANY(ARRAY(SELECT id FROM companies WHERE name ~* $2)))
              AND ($4::uuid IS NULL OR record.company_id = $4)
              AND ($5::uuid IS NULL OR record.project_id = $5)`,
      values: [currentDate, ...createSearchPatterns(query.q), query.companyId, query.projectId],
      orderColumns: [SORT_COLUMNS[query.sort], 'record.id'],
      query,
    });
  }

  /** The lock keeps the back office from deleting the product before the commit. */
  findProductForKeyShare(transaction, materialKey) {
    return transaction.queryRow('SELECT id FROM products WHERE material_key = $1 FOR KEY SHARE', [
      materialKey,
    ]);
  }

  findRecordOfSerial(executor, companyId, serial, preferredProjectId) {
    return executor.queryRow(
      `SELECT id, project_id FROM installation_records WHERE company_id = $1 AND serial = $2
       ORDER BY project_id = $3 DESC, created_at DESC LIMIT 1`,
      [companyId, serial, preferredProjectId],
    );
  }

  /** Has no effect if the ID exists. */
  insertRecord(transaction, user, { id, projectId, serial, productId, installDate }, createdAt) {
    return transaction.executeStatement(
      `INSERT INTO installation_records (id, project_id, serial, product_id, install_date,
         company_id, user_id, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (id) DO NOTHING`,
      [id, projectId, serial, productId, installDate, user.companyId, user.id, createdAt],
    );
  }

  updateRecord(transaction, recordId, { serial, productId, installDate }) {
    return transaction.executeStatement(
      'UPDATE installation_records SET serial = $2, product_id = $3, install_date = $4 WHERE id = $1',
      [recordId, serial, productId, installDate],
    );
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

  listCompaniesWithDueReminders(executor, currentDate) {
    return executor.queryRows(
      `SELECT DISTINCT record.company_id ${FROM_RECORDS} WHERE ${IS_REMINDER_DUE}`,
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
