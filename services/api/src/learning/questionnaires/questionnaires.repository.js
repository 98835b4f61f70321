import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import {
  selectPublicationColumns,
  selectPublicationState,
} from '../../infrastructure/common/publication.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const COLUMNS = `id, kind, title, description, points, pass_mark, revision, product_line_id,
  jsonb_array_length(questions) AS question_count,
  (SELECT name FROM product_lines WHERE id = product_line_id) AS product_line`;

// $1 is the kind and $2 the current time.
const SELECT_FOR_ADMINISTRATOR = `
  SELECT ${COLUMNS}, questions, ${selectPublicationColumns('$2')},
    (SELECT count(*) FROM attempts WHERE questionnaire_id = questionnaires.id) AS attempt_count
  FROM questionnaires WHERE kind = $1`;

// $3 is the user's ID. A practice attempt implies an earlier pass.
const SELECT_FOR_USER = `
  SELECT ${COLUMNS}, questions, published_at, last_attempt.at AS last_attempt_at,
    last_attempt.score_pct AS last_score_pct, last_attempt.answers AS last_answers,
    coalesce(last_attempt.passed OR last_attempt.is_practice, false) AS passed
  FROM questionnaires LEFT JOIN LATERAL (
    SELECT at, score_pct, answers, passed, is_practice FROM attempts
    WHERE user_id = $3 AND questionnaire_id = questionnaires.id ORDER BY at DESC LIMIT 1
  ) AS last_attempt ON true
  WHERE kind = $1 AND published_at <= $2`;

const SORT_COLUMNS = {
  publishedAt: 'published_at',
  title: 'title',
  points: 'points',
  questionCount: 'question_count',
  attemptCount: 'attempt_count',
  productLine: 'product_line',
};

function listContentValues({
  title,
  description,
  questions,
  points,
  passMark,
  productLineId,
  publishedAt,
}) {
  return [
    title,
    description,
    JSON.stringify(questions),
    points,
    passMark,
    productLineId,
    publishedAt,
  ];
}

@Injectable()
export class QuestionnairesRepository {
  listForUser(executor, kind, currentTime, userId, { limit, cursor = NEWEST_FIRST_CURSOR }) {
    return executor.queryRows(
      `${SELECT_FOR_USER} AND (published_at, id) < ($4, $5)
       ORDER BY published_at DESC, id DESC LIMIT $6`,
      [kind, currentTime, userId, cursor.at, cursor.id, limit + 1],
    );
  }

  findNewestUnpassed(executor, kind, currentTime, userId, maxAttemptTime) {
    return executor.queryRow(
      `SELECT * FROM (${SELECT_FOR_USER}) AS questionnaire
       WHERE NOT passed AND (last_attempt_at IS NULL OR last_attempt_at <= $4)
       ORDER BY published_at DESC, id DESC LIMIT 1`,
      [kind, currentTime, userId, maxAttemptTime],
    );
  }

  findForUser(executor, kind, currentTime, userId, questionnaireId) {
    return executor.queryRow(`${SELECT_FOR_USER} AND id = $4`, [
      kind,
      currentTime,
      userId,
      questionnaireId,
    ]);
  }

  listForAdministrator(executor, kind, currentTime, query) {
    return queryAdminList(executor, {
      sql: `${SELECT_FOR_ADMINISTRATOR}
              AND ($3::text IS NULL OR title ~* $3)
              AND ($4::text IS NULL OR ${selectPublicationState('$2')} = $4)
              AND ($5::uuid IS NULL OR product_line_id = $5)`,
      values: [
        kind,
        currentTime,
        createSearchPattern(query.q),
        query.publicationState,
        query.productLineId,
      ],
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  findForAdministrator(executor, kind, currentTime, questionnaireId) {
    return executor.queryRow(`${SELECT_FOR_ADMINISTRATOR} AND id = $3`, [
      kind,
      currentTime,
      questionnaireId,
    ]);
  }

  lockForAttempt(transaction, questionnaireId) {
    return transaction.executeStatement('SELECT FROM questionnaires WHERE id = $1 FOR SHARE', [
      questionnaireId,
    ]);
  }

  lockForUpdate(transaction, questionnaireId) {
    return transaction.executeStatement('SELECT FROM questionnaires WHERE id = $1 FOR UPDATE', [
      questionnaireId,
    ]);
  }

  insertQuestionnaire(executor, kind, content) {
    return executor.queryRow(
      `INSERT INTO questionnaires
         (kind, title, description, questions, points, pass_mark, product_line_id, published_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
      [kind, ...listContentValues(content)],
    );
  }

  updateQuestionnaire(executor, questionnaireId, content) {
    return executor.executeStatement(
      `UPDATE questionnaires SET title = $2, description = $3, questions = $4, points = $5,
         pass_mark = $6, product_line_id = $7, published_at = $8,
         revision = CASE WHEN questions = $4 THEN revision ELSE revision + 1 END
       WHERE id = $1`,
      [questionnaireId, ...listContentValues(content)],
    );
  }

  deleteQuestionnaire(executor, questionnaireId) {
    return executor.executeStatement('DELETE FROM questionnaires WHERE id = $1', [questionnaireId]);
  }
}
