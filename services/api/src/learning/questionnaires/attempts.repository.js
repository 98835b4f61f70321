import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

@Injectable()
export class AttemptsRepository {
  insertAttempt(transaction, attempt) {
    const { questionnaireId, userId, answers, scorePct, passed, isPractice, pointsAwarded, at } =
      attempt;
    return transaction.executeStatement(
      `INSERT INTO attempts
         (questionnaire_id, user_id, answers, score_pct, passed, is_practice, points_awarded, at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
      [
        questionnaireId,
        userId,
        JSON.stringify(answers),
        scorePct,
        passed,
        isPractice,
        pointsAwarded,
        at,
      ],
    );
  }

  /** Practice attempts are left out of all statistics, because their users know the solution. */
  getTotals(executor, questionnaireId) {
    return executor.queryRow(
      `SELECT count(*) AS attempt_count, count(*) FILTER (WHERE passed) AS passed_count,
         round(avg(score_pct)) AS average_score_pct
       FROM attempts WHERE questionnaire_id = $1 AND NOT is_practice`,
      [questionnaireId],
    );
  }

  /** Returns `{questionIndex, answer, count}` for each option index and scale value in use. */
  countAnswers(executor, questionnaireId) {
    return executor.queryRows(
      `SELECT question_number - 1 AS question_index, answer::integer, count(*)
       FROM attempts, jsonb_array_elements(answers) WITH ORDINALITY AS _(answer, question_number)
       WHERE questionnaire_id = $1 AND NOT is_practice AND jsonb_typeof(answer) = 'number'
       GROUP BY 1, 2`,
      [questionnaireId],
    );
  }

  listTextAnswers(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT id, at, answers ->> $2::integer AS text FROM attempts
            WHERE questionnaire_id = $1 AND jsonb_typeof(answers -> $2::integer) = 'string'
              AND ($3::text IS NULL OR answers ->> $2::integer ~* $3)`,
      values: [query.surveyId, query.questionIndex, createSearchPattern(query.q)],
      orderColumns: ['at', 'id'],
      query,
    });
  }

  listForExport(executor, questionnaireId) {
    return executor.queryRows(
      `SELECT at, users.name AS user_name, companies.name AS company_name, answers, score_pct,
         passed, is_practice, points_awarded
       FROM attempts
       LEFT JOIN users ON users.id = user_id
       LEFT JOIN companies ON companies.id = users.company_id
       WHERE questionnaire_id = $1 ORDER BY at, attempts.id`,
      [questionnaireId],
    );
  }

  eraseTextAnswers(transaction, userId) {
    return transaction.executeStatement(
      `UPDATE attempts SET answers = (
         SELECT jsonb_agg(CASE WHEN jsonb_typeof(answer) <> 'string' THEN answer END ORDER BY question_number)
         FROM jsonb_array_elements(answers) WITH ORDINALITY AS _(answer, question_number)
       ) WHERE user_id = $1`,
      [userId],
    );
  }
}
