import { Injectable } from '@nestjs/common';

@Injectable()
export class FirstStepsRepository {
  /** Finds no row unless the user's company was created after `createdAfter`. */
  findProgress(executor, user, createdAfter) {
    return executor.queryRow(
      `SELECT
         EXISTS (SELECT FROM invites WHERE company_id = $1)
           OR EXISTS (SELECT FROM users WHERE company_id = $1 AND users.id <> $2) AS has_invited,
         EXISTS (SELECT FROM scans WHERE user_id = $2) AS has_scanned,
         EXISTS (
           SELECT FROM attempts JOIN questionnaires ON questionnaires.id = questionnaire_id
           WHERE user_id = $2 AND kind = 'quiz'
         ) AS has_taken_quiz
       FROM companies WHERE id = $1 AND created_at > $3`,
      [user.companyId, user.id, createdAfter],
    );
  }
}
