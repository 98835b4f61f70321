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

  findTokenForUpdate(transaction, tokenHash, currentTime) {
    return transaction.queryRow(
      `SELECT token_hash, email, language, user_id, request_hash FROM registration_tokens
       WHERE token_hash = $1 AND expires_at > $2 FOR UPDATE`,
      [tokenHash, currentTime],
    );
  }

  markTokenUsed(transaction, tokenHash, { userId, requestHash, expiresAt }) {
    return transaction.executeStatement(
      `UPDATE registration_tokens SET user_id = $2, request_hash = $3, expires_at = $4
       WHERE token_hash = $1`,
      [tokenHash, userId, requestHash, expiresAt],
    );
  }

  deleteToken(transaction, tokenHash) {
    return transaction.executeStatement('DELETE FROM registration_tokens WHERE token_hash = $1', [
      tokenHash,
    ]);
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
