import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const SORT_COLUMNS = {
  searchCount: ['search_count', 'last_searched_on'],
  lastSearchedOn: ['last_searched_on', 'search_count'],
  query: [],
};

@Injectable()
export class MissedSearchesRepository {
  /** The app sends each search to both lists, so the higher count is that of the searches. */
  listMissedSearches(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT id, query, last_searched_on,
              greatest(product_search_count, spare_part_search_count) AS search_count
            FROM missed_searches WHERE query ~* coalesce($1, '')`,
      values: [createSearchPattern(query.q)],
      orderColumns: [...SORT_COLUMNS[query.sort], 'query'],
      query,
    });
  }

  /** Commits without waiting for the disk, since a search waits for this statement. */
  incrementSearchCount(executor, { query, listName, searchDate }) {
    return executor.executeStatement(
      `INSERT INTO missed_searches AS stored
         (query, product_search_count, spare_part_search_count, last_searched_on)
       SELECT $1, ($2 = 'products')::integer, ($2 = 'spareParts')::integer, $3
       FROM set_config('synchronous_commit', 'off', true)
       ON CONFLICT (query) DO UPDATE SET last_searched_on = excluded.last_searched_on,
         product_search_count = stored.product_search_count + excluded.product_search_count,
         spare_part_search_count = stored.spare_part_search_count + excluded.spare_part_search_count`,
      [query, listName, searchDate],
    );
  }

  deleteMissedSearch(executor, missedSearchId) {
    return executor.queryRow('DELETE FROM missed_searches WHERE id = $1 RETURNING id', [
      missedSearchId,
    ]);
  }

  deleteQueries(executor, queries) {
    return executor.executeStatement('DELETE FROM missed_searches WHERE query = ANY ($1)', [
      queries,
    ]);
  }

  deleteSearchesBefore(executor, date) {
    return executor.executeStatement('DELETE FROM missed_searches WHERE last_searched_on < $1', [
      date,
    ]);
  }
}
