import { Dependencies, Injectable } from '@nestjs/common';
import { createPage } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { PointsLedgerRepository } from './points-ledger.repository.js';

@Injectable()
@Dependencies(Database, PointsLedgerRepository)
export class PointsHistoryService {
  constructor(database, pointsLedgerRepository) {
    this.database = database;
    this.pointsLedgerRepository = pointsLedgerRepository;
  }

  async listEntries(companyId, query) {
    const entries = await this.pointsLedgerRepository.listEntries(this.database, companyId, query);
    return createPage(entries, query.limit, ({ at, id }) => ({ at, id }));
  }

  listEntriesForAdministrator(query) {
    return this.pointsLedgerRepository.listEntriesForAdministrator(this.database, query);
  }
}
