import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const SORT_COLUMNS = { createdAt: 'import_key.created_at', name: 'lower(import_key.name)' };

@Injectable()
export class ImportKeysRepository {
  listKeys(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT import_key.id, import_key.name, import_key.created_at, revoked_at,
              administrator.name AS administrator_name,
              (SELECT max(started_at) FROM import_runs WHERE import_key_id = import_key.id) AS last_used_at
            FROM import_keys import_key
            LEFT JOIN administrators administrator ON administrator.id = administrator_id
            WHERE ($1::text IS NULL OR import_key.name ~* $1)`,
      values: [createSearchPattern(query.q)],
      orderColumns: [SORT_COLUMNS[query.sort], 'import_key.id'],
      query,
    });
  }

  insertKey(executor, { name, tokenHash, administratorId, createdAt }) {
    return executor.queryRow(
      `INSERT INTO import_keys (name, token_hash, administrator_id, created_at)
       VALUES ($1, $2, $3, $4) RETURNING id`,
      [name, tokenHash, administratorId, createdAt],
    );
  }

  updateTokenHash(executor, keyId, tokenHash) {
    return executor.executeStatement('UPDATE import_keys SET token_hash = $2 WHERE id = $1', [
      keyId,
      tokenHash,
    ]);
  }

  revokeKey(executor, keyId, revokedAt) {
    return executor.queryRow(
      'UPDATE import_keys SET revoked_at = coalesce(revoked_at, $2) WHERE id = $1 RETURNING id',
      [keyId, revokedAt],
    );
  }
}
