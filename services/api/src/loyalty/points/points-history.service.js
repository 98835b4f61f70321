import { Dependencies, Injectable } from '@nestjs/common';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { PointsLedgerRepository } from './points-ledger.repository.js';

@Injectable()
@Dependencies(Database, DomainEvents, PointsLedgerRepository)
export class PointsHistoryService {
  constructor(database, domainEvents, pointsLedgerRepository) {
    this.database = database;
    this.domainEvents = domainEvents;
    this.pointsLedgerRepository = pointsLedgerRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(DomainEvent.USER_ERASING, (transaction, erasure) =>
      this.pointsLedgerRepository.clearAdjustmentReasons(transaction, erasure),
    );
  }

  async listEntries(companyId, query) {
    const entries = await this.pointsLedgerRepository.listEntries(this.database, companyId, query);
    return createPage(entries, query.limit, ({ at, id }) => ({ at, id }));
  }

  listEntriesForAdministrator(query) {
    return this.pointsLedgerRepository.listEntriesForAdministrator(this.database, query);
  }
}
