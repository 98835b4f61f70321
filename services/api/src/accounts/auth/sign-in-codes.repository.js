import { Injectable } from '@nestjs/common';

@Injectable()
export class SignInCodesRepository {
  insertCode(
    executor,
    { audience, email, codeHash, language, clientNetwork, createdAt, expiresAt },
  ) {
    return executor.queryRow(
      `INSERT INTO sign_in_codes
         (audience, email, code_hash, language, client_network, created_at, expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
      [audience, email, codeHash, language, clientNetwork, createdAt, expiresAt],
    );
  }

  /**
   * Selects the newest codes of the requester's network. A phone can change its network, so the rest
   * of `limit` goes to the newest code of each other network. Among those the earliest comes first,
   * which a later request from a third network therefore cannot displace.
   */
  listCandidateCodes(executor, { audience, email, clientNetwork }, currentTime, limit) {
    return executor.queryRows(
      `SELECT code_hash, language, client_network FROM sign_in_codes
       WHERE audience = $1 AND email = $2 AND expires_at > $4
       ORDER BY client_network = $3 DESC,
         row_number() OVER (PARTITION BY client_network ORDER BY id DESC), id
       LIMIT $5`,
      [audience, email, clientNetwork, currentTime, limit],
    );
  }

  deleteCode(executor, codeId) {
    return executor.executeStatement('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
  }

  deleteCodesOfNetwork(executor, { audience, email }, clientNetwork) {
    return executor.executeStatement(
      'DELETE FROM sign_in_codes WHERE audience = $1 AND email = $2 AND client_network = $3',
      [audience, email, clientNetwork],
    );
  }

  deleteCodesOfEmail(executor, { audience, email }, cutoffTime) {
    return executor.executeStatement(
      'DELETE FROM sign_in_codes WHERE audience = $1 AND email = $2 AND created_at <= $3',
      [audience, email, cutoffTime],
    );
  }

  deleteCodesBefore(executor, cutoffTime) {
    return executor.executeStatement('DELETE FROM sign_in_codes WHERE created_at < $1', [
      cutoffTime,
    ]);
  }
}
