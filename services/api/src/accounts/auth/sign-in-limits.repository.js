import { Injectable } from '@nestjs/common';

@Injectable()
export class SignInLimitsRepository {
  countCodesOfEmail(executor, { audience, email }, windowStart) {
    return executor.queryRow(
      `SELECT count(*) AS code_count, min(created_at) AS oldest_created_at
       FROM sign_in_codes WHERE audience = $1 AND email = $2 AND created_at > $3`,
      [audience, email, windowStart],
    );
  }

  countCodesOfIp(executor, { clientIp }, windowStart) {
    return executor.queryRow(
      `SELECT count(*) AS code_count, min(created_at) AS oldest_created_at
       FROM sign_in_codes WHERE client_ip = $1 AND created_at > $2`,
      [clientIp, windowStart],
    );
  }

  findEmailFailures(executor, { audience, email }) {
    return executor.queryRow(
      `SELECT failure_count, last_failed_at FROM sign_in_email_failures
       WHERE audience = $1 AND email = $2`,
      [audience, email],
    );
  }

  findIpFailures(executor, { clientIp }, day) {
    return executor.queryRow(
      'SELECT failure_count FROM sign_in_ip_failures WHERE client_ip = $1 AND day = $2',
      [clientIp, day],
    );
  }

  incrementEmailFailures(executor, { audience, email }, failedAt) {
    return executor.executeStatement(
      `INSERT INTO sign_in_email_failures AS stored (audience, email, failure_count, last_failed_at)
       VALUES ($1, $2, 1, $3)
       ON CONFLICT (email, audience)
       DO UPDATE SET failure_count = stored.failure_count + 1, last_failed_at = $3`,
      [audience, email, failedAt],
    );
  }

  incrementIpFailures(executor, { clientIp }, day) {
    return executor.executeStatement(
      `INSERT INTO sign_in_ip_failures AS stored (client_ip, day, failure_count) VALUES ($1, $2, 1)
       ON CONFLICT (client_ip, day) DO UPDATE SET failure_count = stored.failure_count + 1`,
      [clientIp, day],
    );
  }

  deleteEmailFailures(executor, { audience, email }, cutoffTime = 'infinity') {
    return executor.executeStatement(
      'DELETE FROM sign_in_email_failures WHERE audience = $1 AND email = $2 AND last_failed_at <= $3',
      [audience, email, cutoffTime],
    );
  }

  async deleteFailuresBefore(executor, emailCutoffTime, ipCutoffDay) {
    await executor.executeStatement(
      'DELETE FROM sign_in_email_failures WHERE last_failed_at < $1',
      [emailCutoffTime],
    );
    await executor.executeStatement('DELETE FROM sign_in_ip_failures WHERE day < $1', [
      ipCutoffDay,
    ]);
  }
}
