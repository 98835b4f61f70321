import { Injectable } from '@nestjs/common';
import { createContainsPattern, queryAdminList } from '../common/admin-list.js';

const SORT_COLUMNS = { at: 'entry.id', administratorName: 'administrator.name' };

@Injectable()
export class AuditLogRepository {
  /** Returns `{name, columns}` of the subject's row, or null. */
  findSnapshot(executor, { tableName, nameSql, keyColumn }, key) {
    return executor.queryRow(
      `SELECT ${nameSql} AS name, to_json(subject) AS columns
       FROM ${tableName} AS subject WHERE ${keyColumn} = $1`,
      [key],
    );
  }

  insertEntry(executor, { administratorId, action, resource, subjectName, at }) {
    return executor.queryRow(
      `INSERT INTO audit_entries (administrator_id, action, resource, subject_name, at)
       VALUES ($1, $2, $3, $4, $5) RETURNING id`,
      [administratorId, action, resource, subjectName, at],
    );
  }

  confirmEntry(executor, entryId, { subjectName, changes }) {
    return executor.executeStatement(
      'UPDATE audit_entries SET subject_name = $2, changes = $3, is_confirmed = true WHERE id = $1',
      [entryId, subjectName, JSON.stringify(changes)],
    );
  }

  deleteEntry(executor, entryId) {
    return executor.executeStatement('DELETE FROM audit_entries WHERE id = $1', [entryId]);
  }

  listEntries(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT entry.*, administrator.name AS administrator_name
            FROM audit_entries entry
            LEFT JOIN administrators administrator ON administrator.id = administrator_id
            WHERE ($1::text IS NULL OR subject_name ILIKE $1)
              AND ($2::uuid IS NULL OR administrator_id = $2)
              AND ($3::text IS NULL OR resource = $3)`,
      values: [createContainsPattern(query.q), query.administratorId, query.resource],
      orderColumns: [SORT_COLUMNS[query.sort], 'entry.id'],
      query,
    });
  }
}
