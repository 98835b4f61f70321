import { Injectable } from '@nestjs/common';
import { SELECT_SESSION_USER } from './sessions.sql.js';

@Injectable()
export class SessionsRepository {
  insertUserSession(executor, tokenHash, userId, currentTime) {
    return executor.executeStatement(
      'INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
      [tokenHash, userId, currentTime],
    );
  }

  findSessionUser(executor, tokenHash) {
    return executor.queryRow(SELECT_SESSION_USER, [tokenHash]);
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

  deleteSessionsOfUsers(executor, userIds) {
    return executor.executeStatement('DELETE FROM sessions WHERE user_id = ANY($1)', [userIds]);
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
      `SELECT id, name, email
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
    await executor.executeStatement('DELETE FROM administrator_sessions WHERE expires_at <= $1', [
      currentTime,
    ]);
  }
}
