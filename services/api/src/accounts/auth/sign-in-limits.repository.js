import { Injectable } from '@nestjs/common';

@Injectable()
export class SignInLimitsRepository {
  /** Lists the unused codes that share the requester's address or network, newest first. */
  listCodeRequests(executor, { audience, email, clientNetwork }) {
    return executor.queryRows(
      `SELECT created_at AS at, audience = $1 AND email = $2 AS has_same_email,
         client_network = $3 AS has_same_network
       FROM sign_in_codes WHERE email = $2 OR client_network = $3 ORDER BY created_at DESC`,
      [audience, email, clientNetwork],
    );
  }

  /** Lists the wrong codes that share the requester's address or network, newest first. */
  listFailures(executor, { audience, email, clientNetwork }) {
    return executor.queryRows(
      `SELECT failed_at AS at, failed_on AS date, audience = $1 AND email = $2 AS has_same_email,
         client_network = $3 AS has_same_network, is_superseded
       FROM sign_in_failures WHERE email = $2 OR client_network = $3
       ORDER BY failed_at DESC, is_superseded`,
      [audience, email, clientNetwork],
    );
  }

  insertFailure(executor, { audience, email, clientNetwork }, failedAt, failedOn) {
    return executor.executeStatement(
      `INSERT INTO sign_in_failures (audience, email, client_network, failed_at, failed_on)
       VALUES ($1, $2, $3, $4, $5)`,
      [audience, email, clientNetwork, failedAt, failedOn],
    );
  }

  markFailuresSuperseded(executor, { audience, email, clientNetwork }) {
    return executor.executeStatement(
      `UPDATE sign_in_failures SET is_superseded = true
       WHERE audience = $1 AND email = $2 AND client_network = $3`,
      [audience, email, clientNetwork],
    );
  }

  deleteEmailFailures(executor, { audience, email }, cutoffTime) {
    return executor.executeStatement(
      'DELETE FROM sign_in_failures WHERE audience = $1 AND email = $2 AND failed_at <= $3',
      [audience, email, cutoffTime],
    );
  }

  deleteFailuresBefore(executor, cutoffTime) {
    return executor.executeStatement('DELETE FROM sign_in_failures WHERE failed_at < $1', [
      cutoffTime,
    ]);
  }
}
