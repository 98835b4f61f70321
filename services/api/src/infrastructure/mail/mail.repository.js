import { Injectable } from '@nestjs/common';

@Injectable()
export class MailRepository {
  insertMail(executor, { userId, recipient, content, createdAt }) {
    return executor.queryRow(
      `INSERT INTO outgoing_mails (user_id, recipient, content, created_at)
       VALUES ($1, $2, $3, $4) RETURNING id`,
      [userId, recipient, JSON.stringify(content), createdAt],
    );
  }

  findMail(executor, mailId) {
    return executor.queryRow('SELECT recipient, content FROM outgoing_mails WHERE id = $1', [
      mailId,
    ]);
  }

  recordFailure(executor, mailId, errorMessage) {
    return executor.executeStatement(
      'UPDATE outgoing_mails SET failure_count = failure_count + 1, last_error = $2 WHERE id = $1',
      [mailId, errorMessage],
    );
  }

  deleteMail(executor, mailId) {
    return executor.executeStatement('DELETE FROM outgoing_mails WHERE id = $1', [mailId]);
  }

  deleteUserMails(executor, userIds) {
    return executor.executeStatement('DELETE FROM outgoing_mails WHERE user_id = ANY($1)', [
      userIds,
    ]);
  }

  deleteConsumerMails(executor, email) {
    return executor.executeStatement(
      'DELETE FROM outgoing_mails WHERE recipient = $1 AND user_id IS NULL',
      [email],
    );
  }
}
