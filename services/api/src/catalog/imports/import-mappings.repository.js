import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const SORT_COLUMNS = { name: 'lower(name)', updatedAt: 'updated_at' };

@Injectable()
export class ImportMappingsRepository {
  listMappings(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT * FROM import_mappings
            WHERE ($1::text IS NULL OR name ~* $1) AND ($2::text IS NULL OR kind = $2)`,
      values: [createSearchPattern(query.q), query.kind],
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  listMappingsOfKind(executor, kind) {
    return executor.queryRows(
      'SELECT * FROM import_mappings WHERE kind = $1 ORDER BY updated_at DESC',
      [kind],
    );
  }

  findMapping(executor, mappingId) {
    return executor.queryRow('SELECT * FROM import_mappings WHERE id = $1', [mappingId]);
  }

  findMappingForUpdate(executor, mappingId) {
    return executor.queryRow('SELECT * FROM import_mappings WHERE id = $1 FOR UPDATE', [mappingId]);
  }

  insertMapping(executor, { name, kind, columns, identifierLength }, updatedAt) {
    return executor.queryRow(
      `INSERT INTO import_mappings (name, kind, columns, identifier_length, updated_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING *`,
      [name, kind, JSON.stringify(columns), identifierLength, updatedAt],
    );
  }

  updateMapping(executor, { id, name, columns, identifierLength }, updatedAt) {
    return executor.queryRow(
      `UPDATE import_mappings SET name = $2, columns = $3, identifier_length = $4, updated_at = $5
       WHERE id = $1 RETURNING *`,
      [id, name, JSON.stringify(columns), identifierLength, updatedAt],
    );
  }

  deleteMapping(executor, mappingId) {
    return executor.queryRow('DELETE FROM import_mappings WHERE id = $1 RETURNING id', [mappingId]);
  }
}
