import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { InstallationRecordsRepository } from './installation-records.repository.js';

@Injectable()
@Dependencies(Clock, Database, InstallationRecordsRepository)
export class AdminInstallationRecordsService {
  constructor(clock, database, recordsRepository) {
    this.clock = clock;
    this.database = database;
    this.recordsRepository = recordsRepository;
  }

  listRecords(query) {
    return this.recordsRepository.listRecords(this.database, query, this.clock.getCurrentDate());
  }

  async getRecord(recordId) {
    return requireFound(
      await this.recordsRepository.findRecord(this.database, recordId, this.clock.getCurrentDate()),
      `recordId ${recordId}`,
    );
  }

  /** Reaches a consumer whose record has no e-mail address to find them by. */
  async eraseConsumer(recordId) {
    await this.recordsRepository.clearConsumer(this.database, { recordId });
    return this.getRecord(recordId);
  }
}
