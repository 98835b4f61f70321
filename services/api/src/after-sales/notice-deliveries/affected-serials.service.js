import { Dependencies, Injectable } from '@nestjs/common';
import { requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { AffectedSerialsRepository } from './affected-serials.repository.js';

@Injectable()
@Dependencies(Database, AffectedSerialsRepository)
export class AffectedSerialsService {
  constructor(database, repository) {
    this.database = database;
    this.repository = repository;
  }

  async listAffectedSerials(user, noticeId, query) {
    const noticeFields = requireFound(
      await this.repository.findIssuedNotice(this.database, noticeId),
      `noticeId ${noticeId}`,
    );
    const scope = { companyId: user.companyId, includesWarranties: user.role === 'owner' };
    const rows = await this.repository.listAffectedSerials(this.database, noticeId, scope, query);
    return {
      ...noticeFields,
      ...createPage(rows, query.limit, ({ serial, id }) => ({ serial: serial ?? '', id })),
      totalCount: await this.repository.countAffectedSerials(this.database, noticeId, scope),
      unaffectedSerials: await this.repository.listUnaffectedSerials(
        this.database,
        noticeId,
        user.companyId,
      ),
    };
  }
}
