import { Injectable } from '@nestjs/common';

@Injectable()
export class SignInCodesRepository {
  insertCode(executor, { audience, email, codeHash, language, clientIp, createdAt, expiresAt }) {
    return executor.queryRow(
      `INSERT INTO sign_in_codes
         (audience, email, code_hash, language, client_ip, created_at, expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
      [audience, email, codeHash, language, clientIp, createdAt, expiresAt],
    );
  }

  listNewestCodes(executor, { audience, email }, currentTime, limit) {
    return executor.queryRows(
      `SELECT code_hash, language FROM sign_in_codes
       WHERE audience = $1 AND email = $2 AND expires_at > $3
       ORDER BY id DESC LIMIT $4`,
      [audience, email, currentTime, limit],
    );
  }

  deleteCode(executor, codeId) {
    return executor.executeStatement('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
  }

  deleteCodesOfEmail(executor, { audience, email }, cutoffTime = 'infinity') {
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
