import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import {
  selectPublicationColumns,
  selectPublicationState,
} from '../../infrastructure/common/publication.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

// Each statement that selects these columns passes the current time as $1.
const COLUMNS = `id, title, description, image_url, cost_points, min_status,
  ${selectPublicationColumns('$1')}`;
const SORT_COLUMNS = {
  costPoints: 'cost_points',
  title: 'title',
  minStatus: 'min_status',
  publishedAt: 'published_at',
};
const FIRST_PAGE_CURSOR = { costPoints: 0, id: '00000000-0000-0000-0000-000000000000' };

@Injectable()
export class RewardsRepository {
  listPublishedRewards(executor, { limit, cursor = FIRST_PAGE_CURSOR }, currentTime) {
    return executor.queryRows(
      `SELECT ${COLUMNS} FROM rewards WHERE published_at <= $1 AND (cost_points, id) > ($2, $3)
       ORDER BY cost_points, id LIMIT $4`,
      [currentTime, cursor.costPoints, cursor.id, limit + 1],
    );
  }

  /** Prefers the rewards that `status` permits, then those whose cost is nearest to `points`. */
  listRewardsNearBalance(executor, { points, status }, limit, currentTime) {
    return executor.queryRows(
      `SELECT * FROM (
         SELECT ${COLUMNS} FROM rewards WHERE published_at <= $1
         ORDER BY min_status > $3, abs(cost_points - $2), id LIMIT $4
       ) AS nearest_rewards
       ORDER BY min_status > $3, cost_points, id`,
      [currentTime, points, status, limit],
    );
  }

  listRewards(executor, query, currentTime) {
    return queryAdminList(executor, {
      sql: `SELECT ${COLUMNS} FROM rewards
            WHERE ($2::text IS NULL OR title ~* $2)
              AND ($3::company_status IS NULL OR min_status = $3)
              AND ($4::text IS NULL OR ${selectPublicationState('$1')} = $4)`,
      values: [currentTime, createSearchPattern(query.q), query.minStatus, query.publicationState],
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  findReward(executor, rewardId, currentTime) {
    return executor.queryRow(`SELECT ${COLUMNS} FROM rewards WHERE id = $2`, [
      currentTime,
      rewardId,
    ]);
  }

  findRewardForUpdate(transaction, rewardId, currentTime) {
    return transaction.queryRow(`SELECT ${COLUMNS} FROM rewards WHERE id = $2 FOR NO KEY UPDATE`, [
      currentTime,
      rewardId,
    ]);
  }

  /** The lock prevents the reward's deletion, and does not block other redemptions. */
  findPublishedRewardForKeyShare(transaction, rewardId, currentTime) {
    return transaction.queryRow(
      `SELECT ${COLUMNS} FROM rewards WHERE id = $2 AND published_at <= $1 FOR KEY SHARE`,
      [currentTime, rewardId],
    );
  }

  insertReward(executor, { title, description, costPoints, minStatus, publishedAt }, currentTime) {
    return executor.queryRow(
      `INSERT INTO rewards (title, description, cost_points, min_status, published_at)
       VALUES ($2, $3, $4, $5, $6) RETURNING ${COLUMNS}`,
      [currentTime, title, description, costPoints, minStatus, publishedAt],
    );
  }

  updateReward(transaction, reward, currentTime) {
    const { id, title, description, imageUrl, costPoints, minStatus, publishedAt } = reward;
    return transaction.queryRow(
      `UPDATE rewards SET title = $3, description = $4, image_url = $5, cost_points = $6,
         min_status = $7, published_at = $8
       WHERE id = $2 RETURNING ${COLUMNS}`,
      [currentTime, id, title, description, imageUrl, costPoints, minStatus, publishedAt],
    );
  }

  deleteReward(transaction, rewardId) {
    return transaction.queryRow('DELETE FROM rewards WHERE id = $1 RETURNING image_url', [
      rewardId,
    ]);
  }
}
