import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { MAX_PAGE_SIZE, NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import {
  selectPublicationColumns,
  selectPublicationState,
} from '../../infrastructure/common/publication.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const PREVIEW_COLUMNS = 'id, title, summary, tags, image_url';
// Each statement that selects these columns passes the current time as $1.
const COLUMNS = `${PREVIEW_COLUMNS}, body, ${selectPublicationColumns('$1')}`;
const SORT_COLUMNS = { publishedAt: 'published_at', title: 'title' };

@Injectable()
export class NewsRepository {
  listPublishedNews(executor, { limit, tag, cursor = NEWEST_FIRST_CURSOR }, currentTime) {
    return executor.queryRows(
      `SELECT ${PREVIEW_COLUMNS}, published_at FROM news_items
       WHERE published_at <= $1 AND (published_at, id) < ($2, $3)
         AND ($4::text IS NULL OR tags @> ARRAY[$4])
       ORDER BY published_at DESC, id DESC LIMIT $5`,
      [currentTime, cursor.at, cursor.id, tag, limit + 1],
    );
  }

  listNews(executor, query, currentTime) {
    return queryAdminList(executor, {
      sql: `SELECT ${COLUMNS} FROM news_items
            WHERE ($2::text IS NULL OR title ~* $2 OR summary ~* $2)
              AND ($3::text IS NULL OR tags @> ARRAY[$3])
              AND ($4::text IS NULL OR ${selectPublicationState('$1')} = $4)`,
      values: [currentTime, createSearchPattern(query.q), query.tag, query.publicationState],
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  /** Without `publishedUntil`, includes the tags of drafts and scheduled articles. */
  async listTags(executor, publishedUntil) {
    const rows = await executor.queryRows(
      `SELECT tag FROM news_items, unnest(tags) AS tag
       WHERE $1::timestamptz IS NULL OR published_at <= $1
       GROUP BY tag ORDER BY count(*) DESC, tag LIMIT $2`,
      [publishedUntil, MAX_PAGE_SIZE],
    );
    return rows.map(({ tag }) => tag);
  }

  findNewsItem(executor, newsId, currentTime) {
    return executor.queryRow(`SELECT ${COLUMNS} FROM news_items WHERE id = $2`, [
      currentTime,
      newsId,
    ]);
  }

  findNewsItemForUpdate(transaction, newsId, currentTime) {
    return transaction.queryRow(`SELECT ${COLUMNS} FROM news_items WHERE id = $2 FOR UPDATE`, [
      currentTime,
      newsId,
    ]);
  }

  insertNewsItem(executor, { title, summary, body, tags = [], publishedAt }, currentTime) {
    return executor.queryRow(
      `INSERT INTO news_items (title, summary, body, tags, published_at)
       VALUES ($2, $3, $4, $5, $6) RETURNING ${COLUMNS}`,
      [currentTime, title, summary, body, tags, publishedAt],
    );
  }

  updateNewsItem(transaction, newsItem, currentTime) {
    const { id, title, summary, body, tags, imageUrl, publishedAt } = newsItem;
    return transaction.queryRow(
      `UPDATE news_items SET title = $3, summary = $4, body = $5, tags = $6, image_url = $7,
         published_at = $8
       WHERE id = $2 RETURNING ${COLUMNS}`,
      [currentTime, id, title, summary, body, tags, imageUrl, publishedAt],
    );
  }

  deleteNewsItem(transaction, newsId) {
    return transaction.queryRow('DELETE FROM news_items WHERE id = $1 RETURNING image_url', [
      newsId,
    ]);
  }

  insertPicture(executor, url, uploadedAt) {
    return executor.queryRow(
      'INSERT INTO news_pictures (url, uploaded_at) VALUES ($1, $2) RETURNING url',
      [url, uploadedAt],
    );
  }

  deleteUnusedPictures(transaction, cutoffTime) {
    return transaction.queryRows(
      `DELETE FROM news_pictures
       WHERE uploaded_at < $1 AND NOT EXISTS (SELECT FROM news_items WHERE strpos(body, url) > 0)
       RETURNING url`,
      [cutoffTime],
    );
  }
}
