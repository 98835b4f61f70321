import { Injectable } from '@nestjs/common';

@Injectable()
export class InvitesRepository {
  insertInvite(executor, { code, companyId, createdBy, expiresAt }) {
    return executor.queryRow(
      `INSERT INTO invites (code, company_id, created_by, expires_at) VALUES ($1, $2, $3, $4)
       RETURNING code, expires_at`,
      [code, companyId, createdBy, expiresAt],
    );
  }

  listUsableInvites(executor, companyId, currentTime, { limit, cursor }) {
    return executor.queryRows(
      `SELECT code, expires_at FROM invites
       WHERE company_id = $1 AND used_at IS NULL AND expires_at > $2
         AND (expires_at, code) < ($3, $4)
       ORDER BY expires_at DESC, code DESC LIMIT $5`,
      [companyId, currentTime, cursor?.expiresAt ?? 'infinity', cursor?.code ?? '', limit + 1],
    );
  }

  findUsableInvite(executor, code, currentTime) {
    return executor.queryRow(
      'SELECT company_id FROM invites WHERE code = $1 AND used_at IS NULL AND expires_at > $2',
      [code, currentTime],
    );
  }

  /** Returns false if a concurrent request has used or revoked the invite. */
  async markInviteUsed(transaction, code, userId, usedAt) {
    const rowCount = await transaction.executeStatement(
      'UPDATE invites SET used_by = $2, used_at = $3 WHERE code = $1 AND used_at IS NULL',
      [code, userId, usedAt],
    );
    return rowCount === 1;
  }

  findCompanyInvite(executor, companyId, code) {
    return executor.queryRow('SELECT used_at FROM invites WHERE company_id = $1 AND code = $2', [
      companyId,
      code,
    ]);
  }

  deleteInvite(executor, code) {
    return executor.executeStatement('DELETE FROM invites WHERE code = $1', [code]);
  }

  /** Includes invites whose creator is unknown. */
  deleteUnusedInvitesOfUsers(executor, companyId, userIds) {
    return executor.executeStatement(
      `DELETE FROM invites
       WHERE company_id = $1 AND used_at IS NULL AND (created_by = ANY($2) OR created_by IS NULL)`,
      [companyId, userIds],
    );
  }
}
