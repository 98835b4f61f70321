import { Dependencies, Injectable } from '@nestjs/common';
import { requireFound } from '../common/errors.js';
import { createPage } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { getScope } from '../installation-records/installation-records.service.js';
import { SafetyNoticesRepository } from './safety-notices.repository.js';

@Injectable()
@Dependencies(Database, SafetyNoticesRepository)
export class SafetyNoticesService {
  constructor(database, repository) {
    this.database = database;
    this.repository = repository;
  }

  async listAffectedSerials(user, noticeId, query) {
    const noticeFields = requireFound(
      await this.repository.findIssuedNotice(this.database, noticeId),
      `noticeId ${noticeId}`,
    );
    const scope = getScope(user);
    const rows = await this.repository.listAffectedSerials(this.database, noticeId, scope, query);
    return {
      ...noticeFields,
      ...createPage(rows, query.limit, ({ serial }) => ({ serial })),
      totalCount: await this.repository.countAffectedSerials(this.database, noticeId, scope),
    };
  }
}
