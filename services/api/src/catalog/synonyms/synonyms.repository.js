import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

@Injectable()
export class SynonymsRepository {
  listGroups(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT * FROM search_synonyms WHERE array_to_string(words, ', ') ~* coalesce($1, '')`,
      values: [createSearchPattern(query.q)],
      orderColumns: ['create_sort_name(words[1])', 'id'],
      query,
    });
  }

  findGroup(executor, groupId) {
    return executor.queryRow('SELECT * FROM search_synonyms WHERE id = $1', [groupId]);
  }

  insertGroup(executor, words) {
    return executor.queryRow('INSERT INTO search_synonyms (words) VALUES ($1) RETURNING *', [
      words,
    ]);
  }

  updateGroup(executor, groupId, words) {
    return executor.queryRow(
      'UPDATE search_synonyms SET words = coalesce($2, words) WHERE id = $1 RETURNING *',
      [groupId, words],
    );
  }

  deleteGroup(executor, groupId) {
    return executor.queryRow('DELETE FROM search_synonyms WHERE id = $1 RETURNING id', [groupId]);
  }
}
