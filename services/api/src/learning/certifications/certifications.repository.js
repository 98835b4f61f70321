import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

// $1 is the current date.
const STATE = `CASE WHEN valid_until < $1 THEN 'expired' ELSE certifications.state END`;
const SELECT_CERTIFICATIONS = `
  SELECT certifications.id, number, ${STATE} AS state, reason, valid_until, file_url, applied_at,
    decided_at, product_line_id, product_lines.name AS product_line, user_id,
    users.name AS user_name, users.email AS user_email, users.language AS user_language,
    users.active AS is_user_active, company_id, companies.name AS company_name,
    (SELECT json_build_object('quizId', questionnaire_id, 'title', title, 'scorePct', score_pct,
       'at', format_iso_timestamp(at))
     FROM attempts JOIN questionnaires ON questionnaires.id = questionnaire_id
     WHERE attempts.id = attempt_id) AS quiz_result
  FROM certifications
  LEFT JOIN product_lines ON product_lines.id = product_line_id
  LEFT JOIN users ON users.id = user_id
  LEFT JOIN companies ON companies.id = company_id`;

// $1 is the user's ID and $2 the current time. A pass still counts after its quiz is unpublished.
const SELECT_PRODUCT_LINES = `
  SELECT id AS product_line_id, name AS product_line, description,
    (SELECT json_build_object('id', questionnaires.id, 'title', title, 'attemptId', attempts.id,
       'passed', attempts.id IS NOT NULL, 'scorePct', score_pct)
     FROM questionnaires
     LEFT JOIN attempts
       ON questionnaire_id = questionnaires.id AND user_id = $1 AND passed AND NOT is_practice
     WHERE product_line_id = product_lines.id AND (attempts.id IS NOT NULL OR published_at <= $2)
     ORDER BY attempts.at DESC NULLS LAST, published_at DESC, questionnaires.id LIMIT 1) AS quiz
  FROM product_lines`;

const SORT_COLUMNS = {
  appliedAt: 'applied_at',
  userName: 'user_name',
  companyName: 'company_name',
  productLine: 'product_line',
  state: 'state',
  validUntil: 'valid_until',
};

// Unlike a comparison with `STATE`, each of these can use an index.
const STATE_CONDITIONS = {
  applied: "state = 'applied'",
  approved: 'valid_until >= $1',
  rejected: "state = 'rejected'",
  expired: 'valid_until < $1',
};

@Injectable()
export class CertificationsRepository {
  listProductLines(executor, userId, currentTime, { limit, cursor = '' }) {
    return executor.queryRows(
      `${SELECT_PRODUCT_LINES} WHERE lower(name) > lower($3) ORDER BY lower(name) LIMIT $4`,
      [userId, currentTime, cursor, limit + 1],
    );
  }

  listProductLinesAppliedFirst(executor, userId, currentTime, limit) {
    return executor.queryRows(
      `${SELECT_PRODUCT_LINES}
       ORDER BY id IN (SELECT product_line_id FROM certifications WHERE user_id = $1) DESC, lower(name)
       LIMIT $3`,
      [userId, currentTime, limit],
    );
  }

  findProductLine(executor, userId, currentTime, productLineId) {
    return executor.queryRow(`${SELECT_PRODUCT_LINES} WHERE id = $3`, [
      userId,
      currentTime,
      productLineId,
    ]);
  }

  listUserCertifications(executor, currentDate, userId, productLineIds) {
    return executor.queryRows(
      `${SELECT_CERTIFICATIONS}
       WHERE user_id = $2 AND product_line_id = ANY ($3) ORDER BY number DESC`,
      [currentDate, userId, productLineIds],
    );
  }

  findCertification(executor, currentDate, certificationId) {
    return executor.queryRow(`${SELECT_CERTIFICATIONS} WHERE certifications.id = $2`, [
      currentDate,
      certificationId,
    ]);
  }

  listCertifications(executor, currentDate, query) {
    return queryAdminList(executor, {
      sql: `${SELECT_CERTIFICATIONS}
            WHERE ${STATE_CONDITIONS[query.state] ?? 'true'}
              AND ($2::uuid IS NULL OR product_line_id = $2)
              AND ($3::text IS NULL OR users.name ~* $3 OR users.email ~* $3
                OR companies.name ~* $3 OR number::text ~* $3)
              AND ($4::uuid IS NULL OR user_id = $4)`,
      values: [currentDate, query.productLineId, createSearchPattern(query.q), query.userId],
      orderColumns: [SORT_COLUMNS[query.sort], 'certifications.id'],
      query,
    });
  }

  /** Serializes every write to the user's certifications, their erasure included. */
  lockUser(transaction, userId) {
    return transaction.queryRow('SELECT active FROM users WHERE id = $1 FOR NO KEY UPDATE', [
      userId,
    ]);
  }

  insertCertification(transaction, { userId, productLineId, attemptId, appliedAt }) {
    return transaction.queryRow(
      `INSERT INTO certifications (user_id, product_line_id, attempt_id, applied_at)
       VALUES ($1, $2, $3, $4) RETURNING id`,
      [userId, productLineId, attemptId, appliedAt],
    );
  }

  updateDecision(transaction, certificationId, { state, reason, validUntil, fileUrl, decidedAt }) {
    return transaction.executeStatement(
      `UPDATE certifications
       SET state = $2, reason = $3, valid_until = $4, file_url = $5, decided_at = $6 WHERE id = $1`,
      [certificationId, state, reason, validUntil, fileUrl, decidedAt],
    );
  }

  /** Lists what expires within `dayCount` days, without a reminder or a later application. */
  listExpiringCertifications(executor, currentDate, dayCount) {
    return executor.queryRows(
      `${SELECT_CERTIFICATIONS}
       WHERE valid_until BETWEEN $1 AND $1::date + $2::integer
         AND reminded_at IS NULL AND users.active
         AND NOT EXISTS (
           SELECT FROM certifications AS later
           WHERE later.user_id = certifications.user_id
             AND later.product_line_id = certifications.product_line_id
             AND later.number > certifications.number)`,
      [currentDate, dayCount],
    );
  }

  /** Returns false if the certification was already marked as reminded. */
  async markReminded(transaction, certificationId, remindedAt) {
    const rowCount = await transaction.executeStatement(
      'UPDATE certifications SET reminded_at = $2 WHERE id = $1 AND reminded_at IS NULL',
      [certificationId, remindedAt],
    );
    return rowCount === 1;
  }

  async listFileUrls(executor, userId) {
    const certifications = await executor.queryRows(
      'SELECT file_url FROM certifications WHERE user_id = $1 AND file_url IS NOT NULL',
      [userId],
    );
    return certifications.map(({ fileUrl }) => fileUrl);
  }
}
