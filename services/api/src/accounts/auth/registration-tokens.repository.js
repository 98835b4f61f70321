import { Injectable } from '@nestjs/common';

@Injectable()
export class RegistrationTokensRepository {
  insertToken(executor, { tokenHash, email, language, createdAt, expiresAt }) {
    return executor.executeStatement(
      `INSERT INTO registration_tokens (token_hash, email, language, created_at, expires_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [tokenHash, email, language, createdAt, expiresAt],
    );
  }

  consumeToken(transaction, tokenHash, currentTime) {
    return transaction.queryRow(
      `DELETE FROM registration_tokens WHERE token_hash = $1 AND expires_at > $2
       RETURNING email, language`,
      [tokenHash, currentTime],
    );
  }

  deleteTokensOfEmail(executor, email, cutoffTime) {
    return executor.executeStatement(
      'DELETE FROM registration_tokens WHERE email = $1 AND created_at <= $2',
      [email, cutoffTime],
    );
  }

  deleteExpiredTokens(executor, currentTime) {
    return executor.executeStatement('DELETE FROM registration_tokens WHERE expires_at <= $1', [
      currentTime,
    ]);
  }
}
