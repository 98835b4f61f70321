import { Injectable } from '@nestjs/common';
import { createContainsPattern, queryAdminList } from '../../infrastructure/common/admin-list.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import {
  FROM_RECORDS,
  IS_EXTENDABLE,
  IS_LAPSING,
  JOIN_PRODUCT,
  LAST_GRANT_DATE,
} from './installation-records.sql.js';

const MAX_SEARCH_WORD_COUNT = 12;

const SELECT_PROJECTS = `
  SELECT project.*, users.name AS user_name, companies.name AS company_name,
    (SELECT count(*) FROM installation_records WHERE project_id = project.id) AS record_count
  FROM projects project
  LEFT JOIN users ON users.id = project.user_id
  LEFT JOIN companies ON companies.id = project.company_id`;

const MATCHES_WORD = `(
  concat_ws(' ', project.consumer_name, project.consumer_email, project.address, project.note)
    ~* word.text_pattern
  OR EXISTS (
    SELECT FROM installation_records record ${JOIN_PRODUCT}
    WHERE record.project_id = project.id AND (
      concat_ws(' ', products.name, products.series, products.finish) ~* word.text_pattern
      OR concat_ws(' ', record.serial, products.material_key) LIKE word.key_pattern
    )
  )
)`;

const SORT_COLUMNS = {
  updatedAt: 'project.updated_at',
  consumerName: 'project.consumer_name',
  companyName: 'companies.name',
};

function listFieldValues({ id, consumerName, consumerEmail, address, note }) {
  return [id, consumerName, consumerEmail, address, note];
}

@Injectable()
export class ProjectsRepository {
  findProject(executor, projectId) {
    return executor.queryRow(`${SELECT_PROJECTS} WHERE project.id = $1`, [projectId]);
  }

  findCompanyProject(executor, companyId, projectId) {
    return executor.queryRow(
      `${SELECT_PROJECTS} WHERE project.company_id = $1 AND project.id = $2`,
      [companyId, projectId],
    );
  }

  /** Clearing a consumer takes no company lock, so a writer of the consumer's fields needs this. */
  findCompanyProjectForUpdate(transaction, companyId, projectId) {
    return transaction.queryRow(
      'SELECT * FROM projects WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE',
      [companyId, projectId],
    );
  }

  listCompanyProjects(executor, companyId, query, currentDate) {
    const { q, filter, limit, cursor = NEWEST_FIRST_CURSOR } = query;
    const words = q?.match(/[^\s,]+/g)?.slice(0, MAX_SEARCH_WORD_COUNT) ?? [];
    return executor.queryRows(
      `${SELECT_PROJECTS}
       WHERE project.company_id = $2 AND (project.updated_at, project.id) < ($3, $4)
         AND ($5 = 'all' OR EXISTS (
           SELECT FROM installation_records record
           WHERE record.project_id = project.id AND ${IS_EXTENDABLE}
         ))
         AND true = ALL (
           SELECT ${MATCHES_WORD}
           FROM unnest($6::text[], $7::text[]) AS word (text_pattern, key_pattern)
         )
       ORDER BY project.updated_at DESC, project.id DESC LIMIT $8`,
      [
        currentDate,
        companyId,
        cursor.at,
        cursor.id,
        filter,
        words.map(createSearchPattern),
        words.map((word) => createContainsPattern(normalizeIdentifier(word))),
        limit + 1,
      ],
    );
  }

  /** Starts with the earliest deadline. */
  listLapsingProjects(executor, companyId, currentDate) {
    return executor.queryRows(
      `SELECT record.project_id, project.consumer_name, count(*) AS record_count,
         min(${LAST_GRANT_DATE}) AS last_grant_date
       ${FROM_RECORDS} WHERE record.company_id = $2 AND ${IS_LAPSING}
       GROUP BY record.project_id, project.consumer_name ORDER BY last_grant_date, record.project_id`,
      [currentDate, companyId],
    );
  }

  listProjects(executor, query) {
    return queryAdminList(executor, {
      sql: `${SELECT_PROJECTS}
            WHERE $1::text IS NULL OR consumer_name ~* $1 OR consumer_email ~* $1 OR address ~* $1
              OR project.company_id = ANY(ARRAY(SELECT id FROM companies WHERE name ~* $1))`,
      values: [createSearchPattern(query.q)],
      orderColumns: [SORT_COLUMNS[query.sort], 'project.id'],
      query,
    });
  }

  /** The lock orders a new copy of the contact before a concurrent reopening or erasure. */
  findAcceptedRequestForShare(transaction, companyId, requestId) {
    return transaction.queryRow(
      'SELECT id FROM customer_requests WHERE id = $1 AND assigned_company_id = $2 FOR SHARE',
      [requestId, companyId],
    );
  }

  /** Has no effect if the ID exists. */
  insertProject(transaction, user, input, createdAt) {
    return transaction.executeStatement(
      `INSERT INTO projects (id, consumer_name, consumer_email, address, note, customer_request_id,
         company_id, user_id, created_at, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9) ON CONFLICT (id) DO NOTHING`,
      [...listFieldValues(input), input.customerRequestId, user.companyId, user.id, createdAt],
    );
  }

  updateProject(transaction, project, updatedAt) {
    return transaction.executeStatement(
      `UPDATE projects
       SET consumer_name = $2, consumer_email = $3, address = $4, note = $5, updated_at = $6
       WHERE id = $1`,
      [...listFieldValues(project), updatedAt],
    );
  }

  markProjectUpdated(transaction, projectId, updatedAt) {
    return transaction.executeStatement('UPDATE projects SET updated_at = $2 WHERE id = $1', [
      projectId,
      updatedAt,
    ]);
  }

  /** Cascades to the project's records. */
  deleteProject(transaction, projectId) {
    return transaction.executeStatement(
      `WITH deleted AS (DELETE FROM projects WHERE id = $1 RETURNING company_id, id),
       record_tombstones AS (
         INSERT INTO installation_record_tombstones (company_id, id)
         SELECT company_id, id FROM installation_records WHERE project_id = $1
       )
       INSERT INTO project_tombstones (company_id, id) TABLE deleted`,
      [projectId],
    );
  }

  findTombstone(executor, companyId, projectId) {
    return executor.queryRow(
      'SELECT id FROM project_tombstones WHERE company_id = $1 AND id = $2',
      [companyId, projectId],
    );
  }
}
