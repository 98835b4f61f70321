import { Injectable } from '@nestjs/common';
import { SELECT_SESSION_USERS } from './sessions.sql.js';

@Injectable()
export class SessionsRepository {
  insertUserSession(executor, tokenHash, userId, currentTime) {
    return executor.executeStatement(
      'INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
      [tokenHash, userId, currentTime],
    );
  }

  /** Returns the user, or null, for each of the hexadecimal `tokenHashes`. */
  async findSessionUsers(executor, tokenHashes) {
    const users = await executor.queryRows(SELECT_SESSION_USERS, [
      tokenHashes.map((tokenHash) => Buffer.from(tokenHash, 'hex')),
    ]);
    const usersByTokenHash = new Map(users.map((user) => [user.tokenHash, user]));
    return tokenHashes.map((tokenHash) => usersByTokenHash.get(tokenHash) ?? null);
  }

  updateLastUsedAt(executor, tokenHash, currentTime) {
    return executor.executeStatement(
      'UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1',
      [tokenHash, currentTime],
    );
  }

  deleteUserSession(executor, tokenHash) {
    return executor.executeStatement('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
  }

  revokeSessionsOfUsers(executor, userIds, reason, revokedAt) {
    return executor.executeStatement(
      `WITH deleted AS (DELETE FROM sessions WHERE user_id = ANY($1) RETURNING token_hash)
       INSERT INTO revoked_tokens (token_hash, reason, revoked_at)
       SELECT token_hash, $2, $3 FROM deleted`,
      [userIds, reason, revokedAt],
    );
  }

  insertRevokedToken(executor, tokenHash, reason, revokedAt) {
    return executor.executeStatement(
      'INSERT INTO revoked_tokens (token_hash, reason, revoked_at) VALUES ($1, $2, $3)',
      [tokenHash, reason, revokedAt],
    );
  }

  findRevokedToken(executor, tokenHash) {
    return executor.queryRow('SELECT reason FROM revoked_tokens WHERE token_hash = $1', [
      tokenHash,
    ]);
  }

  insertAdministratorSession(executor, tokenHash, administratorId, expiresAt) {
    return executor.executeStatement(
      `INSERT INTO administrator_sessions (token_hash, administrator_id, expires_at)
       VALUES ($1, $2, $3)`,
      [tokenHash, administratorId, expiresAt],
    );
  }

  findSessionAdministrator(executor, tokenHash, currentTime) {
    return executor.queryRow(
      `SELECT id, name, email, role
       FROM administrator_sessions JOIN administrators ON administrators.id = administrator_id
       WHERE token_hash = $1 AND expires_at > $2 AND active`,
      [tokenHash, currentTime],
    );
  }

  deleteAdministratorSession(executor, tokenHash) {
    return executor.executeStatement('DELETE FROM administrator_sessions WHERE token_hash = $1', [
      tokenHash,
    ]);
  }

  deleteSessionsOfAdministrator(executor, administratorId) {
    return executor.executeStatement(
      'DELETE FROM administrator_sessions WHERE administrator_id = $1',
      [administratorId],
    );
  }

  async deleteExpiredSessions(executor, idleCutoffTime, currentTime) {
    await executor.executeStatement('DELETE FROM sessions WHERE last_used_at <= $1', [
      idleCutoffTime,
    ]);
    await executor.executeStatement('DELETE FROM revoked_tokens WHERE revoked_at <= $1', [
      idleCutoffTime,
    ]);
    await executor.executeStatement('DELETE FROM administrator_sessions WHERE expires_at <= $1', [
      currentTime,
    ]);
  }
}
