import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import { REQUEST_STATE } from './customer-requests.sql.js';

const SELECT_REQUESTS = `
  SELECT * FROM (
    SELECT requests.*, ${REQUEST_STATE} AS state, companies.name AS assigned_company_name,
      (SELECT count(*) FROM customer_request_offers WHERE request_id = requests.id) AS offer_count
    FROM customer_requests AS requests
    LEFT JOIN companies ON companies.id = assigned_company_id
  ) AS requests`;
const SORT_COLUMNS = {
  // In descending order: open requests, then offered ones, then all that have ended.
  state: ["CASE state WHEN 'open' THEN 2 WHEN 'offered' THEN 1 ELSE 0 END", 'created_at'],
  createdAt: ['created_at'],
  postcode: ['country', 'postcode'],
  'consumerContact.name': ["consumer_contact ->> 'name'"],
  assignedCompanyName: ['assigned_company_name'],
};

function listFieldValues({ country, postcode, description, redactedDescription, consumerContact }) {
  return [country, postcode, description, redactedDescription, JSON.stringify(consumerContact)];
}

@Injectable()
export class CustomerRequestsRepository {
  insertRequest(transaction, fields, source, createdAt) {
    return transaction.queryRow(
      `INSERT INTO customer_requests
         (country, postcode, description, redacted_description, consumer_contact, source, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
      [...listFieldValues(fields), source, createdAt],
    );
  }

  updateRequest(transaction, requestId, fields) {
    return transaction.executeStatement(
      `UPDATE customer_requests SET country = $1, postcode = $2, description = $3,
         redacted_description = $4, consumer_contact = $5
       WHERE id = $6`,
      [...listFieldValues(fields), requestId],
    );
  }

  lockRequest(transaction, requestId) {
    return transaction.executeStatement(
      'SELECT FROM customer_requests WHERE id = $1 FOR NO KEY UPDATE',
      [requestId],
    );
  }

  findRequest(executor, requestId, currentTime) {
    return executor.queryRow(`${SELECT_REQUESTS} WHERE id = $2`, [currentTime, requestId]);
  }

  listRequests(executor, query, currentTime) {
    return queryAdminList(executor, {
      sql: `${SELECT_REQUESTS}
            WHERE ($2::text IS NULL OR postcode ~* $2 OR description ~* $2
                OR consumer_contact ->> 'name' ~* $2 OR consumer_contact ->> 'email' ~* $2
                OR assigned_company_name ~* $2)
              AND ($3::text IS NULL OR state = $3)
              AND ($4::text IS NULL OR source = $4)
              AND ($5::uuid IS NULL OR assigned_company_id = $5)`,
      values: [
        currentTime,
        createSearchPattern(query.q),
        query.state,
        query.source,
        query.assignedCompanyId,
      ],
      orderColumns: [...SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  assignCompany(transaction, requestId, companyId, acceptedAt) {
    return transaction.executeStatement(
      'UPDATE customer_requests SET assigned_company_id = $2, accepted_at = $3 WHERE id = $1',
      [requestId, companyId, acceptedAt],
    );
  }

  markRequestReopened(transaction, requestId, reopenedAt) {
    return transaction.executeStatement(
      `UPDATE customer_requests SET assigned_company_id = NULL, accepted_at = NULL, reopened_at = $2
       WHERE id = $1`,
      [requestId, reopenedAt],
    );
  }

  markRequestWithdrawn(transaction, requestId, withdrawnAt) {
    return transaction.executeStatement(
      'UPDATE customer_requests SET withdrawn_at = $2 WHERE id = $1 AND withdrawn_at IS NULL',
      [requestId, withdrawnAt],
    );
  }

  deleteConsumerRequests(transaction, email) {
    return transaction.executeStatement(
      `DELETE FROM customer_requests WHERE id IN (
         SELECT id FROM customer_requests WHERE consumer_contact ->> 'email' = $1
         ORDER BY id FOR UPDATE
       )`,
      [email],
    );
  }
}
