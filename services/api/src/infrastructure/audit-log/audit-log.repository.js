import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../common/admin-list.js';
import { createSearchPattern } from '../common/search-pattern.js';

const SORT_COLUMNS = { at: 'entry.id', administratorName: 'administrator.name' };

@Injectable()
export class AuditLogRepository {
  /** Returns `{name, columns}` of the subject's row, or null. */
  findSnapshot(executor, { tableName, nameSql = 'NULL' }, keyColumn, key) {
    return executor.queryRow(
      `SELECT ${nameSql} AS name, to_json(subject) AS columns
       FROM ${tableName} AS subject WHERE ${keyColumn} = $1`,
      [key],
    );
  }

  insertEntry(executor, { administratorId, action, resource, subjectName, attemptHash, at }) {
    return executor.queryRow(
      `INSERT INTO audit_entries (administrator_id, action, resource, subject_name, attempt_hash, at)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING id, attempt_hash`,
      [administratorId, action, resource, subjectName, attemptHash, at],
    );
  }

  confirmEntry(executor, entryId, { subjectName, changes }) {
    return executor.executeStatement(
      'UPDATE audit_entries SET subject_name = $2, changes = $3, is_confirmed = true WHERE id = $1',
      [entryId, subjectName, JSON.stringify(changes)],
    );
  }

  /** Of the confirmed entries of one attempt, keeps the one that recorded the changes. */
  deleteRepeatedEntries(executor, attemptHash) {
    return executor.executeStatement(
      `DELETE FROM audit_entries WHERE id IN (
         SELECT id FROM audit_entries WHERE attempt_hash = $1 AND is_confirmed
         ORDER BY json_array_length(changes) DESC, id OFFSET 1
       )`,
      [attemptHash],
    );
  }

  deleteEntry(executor, entryId) {
    return executor.executeStatement('DELETE FROM audit_entries WHERE id = $1', [entryId]);
  }

  async listResources(executor) {
    const rows = await executor.queryRows(
      'SELECT DISTINCT resource FROM audit_entries ORDER BY resource',
    );
    return rows.map((row) => row.resource);
  }

  listEntries(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT entry.*, administrator.name AS administrator_name
            FROM audit_entries entry
            LEFT JOIN administrators administrator ON administrator.id = administrator_id
            WHERE ($1::text IS NULL OR subject_name ~* $1)
              AND ($2::uuid IS NULL OR administrator_id = $2)
              AND ($3::text IS NULL OR resource = $3)`,
      values: [createSearchPattern(query.q), query.administratorId, query.resource],
      orderColumns: [SORT_COLUMNS[query.sort], 'entry.id'],
      query,
    });
  }
}
