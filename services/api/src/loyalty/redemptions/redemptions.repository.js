import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const SELECT_REDEMPTIONS = `
  SELECT redemptions.id, reward_id, reward_title, rewards.image_url, redemptions.cost_points, state,
    note, requested_at, resolved_at, users.name AS user_name, users.email AS user_email,
    redemptions.company_id, companies.name AS company_name,
    companies.closed_at IS NOT NULL AS is_company_closed,
    companies.verified_at IS NOT NULL AS is_company_verified,
    companies.suspended_at IS NOT NULL AS is_company_suspended, street, postcode, city, country, phone
  FROM redemptions
  LEFT JOIN companies ON companies.id = redemptions.company_id
  LEFT JOIN users ON users.id = user_id
  LEFT JOIN rewards ON rewards.id = reward_id`;
const SORT_COLUMNS = {
  requestedAt: 'requested_at',
  rewardTitle: 'reward_title',
  companyName: 'companies.name',
  costPoints: 'redemptions.cost_points',
  state: 'state',
};

function createSearchStatement({ q, state }) {
  return {
    sql: `${SELECT_REDEMPTIONS}
          WHERE ($1::text IS NULL OR reward_title ~* $1 OR companies.name ~* $1)
            AND ($2::text IS NULL OR state = $2)`,
    values: [createSearchPattern(q), state],
  };
}

@Injectable()
export class RedemptionsRepository {
  insertRedemption(transaction, user, reward, requestedAt) {
    return transaction.queryRow(
      `INSERT INTO redemptions (company_id, user_id, reward_id, reward_title, cost_points, requested_at)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
      [user.companyId, user.id, reward.id, reward.title, reward.costPoints, requestedAt],
    );
  }

  findRedemption(executor, redemptionId) {
    return executor.queryRow(`${SELECT_REDEMPTIONS} WHERE redemptions.id = $1`, [redemptionId]);
  }

  listCompanyRedemptions(executor, companyId, { limit, cursor = NEWEST_FIRST_CURSOR }) {
    return executor.queryRows(
      `${SELECT_REDEMPTIONS}
       WHERE redemptions.company_id = $1 AND (requested_at, redemptions.id) < ($2, $3)
       ORDER BY requested_at DESC, redemptions.id DESC LIMIT $4`,
      [companyId, cursor.at, cursor.id, limit + 1],
    );
  }

  listRedemptions(executor, query) {
    return queryAdminList(executor, {
      ...createSearchStatement(query),
      orderColumns: [SORT_COLUMNS[query.sort], 'redemptions.id'],
      query,
    });
  }

  listAllRedemptions(executor, filters) {
    const { sql, values } = createSearchStatement(filters);
    return executor.queryRowsUnprepared(`${sql} ORDER BY requested_at, redemptions.id`, values);
  }

  clearNotes(transaction, { userId, companyIds, mentionPattern }) {
    return transaction.executeStatement(
      'UPDATE redemptions SET note = NULL WHERE company_id = ANY($2) AND (user_id = $1 OR note ~* $3)',
      [userId, companyIds, mentionPattern],
    );
  }

  /** Returns whether the redemption was still requested. */
  async resolveRedemption(transaction, redemptionId, { state, note }, resolvedAt) {
    const rowCount = await transaction.executeStatement(
      `UPDATE redemptions SET state = $2, note = $3, resolved_at = $4
       WHERE id = $1 AND state = 'requested'`,
      [redemptionId, state, note, resolvedAt],
    );
    return rowCount === 1;
  }
}
