import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError, requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { assertPastInstallDate } from '../warranties/install-date.js';
import { WarrantiesService } from '../warranties/warranties.service.js';
import { InstallationRecordsRepository } from './installation-records.repository.js';

/** An owner has access to all of the company's records, and an employee to their own. */
export function getScope({ id, companyId, role }) {
  return { companyId, authorId: role === 'owner' ? null : id };
}

@Injectable()
@Dependencies(
  Clock,
  Database,
  DomainEvents,
  CompaniesService,
  WarrantiesService,
  InstallationRecordsRepository,
)
export class InstallationRecordsService {
  constructor(
    clock,
    database,
    domainEvents,
    companiesService,
    warrantiesService,
    recordsRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.companiesService = companiesService;
    this.warrantiesService = warrantiesService;
    this.recordsRepository = recordsRepository;
  }

  async listRecords(user, query) {
    const rows = await this.recordsRepository.listScopedRecords(
      this.database,
      getScope(user),
      query,
      this.clock.getCurrentDate(),
    );
    return createPage(rows, query.limit, ({ installDate, createdAt, id }) => ({
      installDate,
      createdAt,
      id,
    }));
  }

  async getRecord(user, recordId, executor = this.database) {
    return requireFound(await this.findRecord(executor, user, recordId), `recordId ${recordId}`);
  }

  /** A repeat of `input.id` has no effect, and returns the stored record. */
  createRecord(user, input) {
    return this.writeRecord(user, input, { replacesStoredRecord: false });
  }

  /** Creates a missing record, since the app cannot know whether an unanswered request arrived. */
  replaceRecord(user, input) {
    return this.writeRecord(user, input, { replacesStoredRecord: true });
  }

  deleteRecord(user, recordId) {
    return this.companiesService.runMemberTransaction(user, async (transaction, { member }) => {
      await this.getRecord(member, recordId, transaction);
      await this.recordsRepository.deleteRecord(transaction, recordId);
    });
  }

  writeRecord(user, input, { replacesStoredRecord }) {
    return this.companiesService.runMemberTransaction(user, async (transaction, { member }) => {
      if (!(await this.findRecord(transaction, member, input.id))) {
        await this.insertRecord(transaction, member, input);
      } else if (replacesStoredRecord) {
        await this.updateRecord(transaction, input);
      }
      await this.domainEvents.publishEvent(transaction, DomainEvent.SERIAL_INSTALLED, {
        companyId: user.companyId,
      });
      // Answers 404 if the ID belongs to a record outside the member's scope.
      return this.getRecord(member, input.id, transaction);
    });
  }

  async insertRecord(transaction, user, input) {
    if (await this.recordsRepository.findTombstone(transaction, user.companyId, input.id)) {
      throw new ConflictError(
        'INSTALLATION_RECORD_DELETED',
        `The record with recordId ${input.id} has been deleted`,
      );
    }
    await this.validateInput(transaction, input);
    await this.recordsRepository.insertRecord(
      transaction,
      user,
      input,
      this.clock.getCurrentTime(),
    );
  }

  /** A correction from a phone that was offline must not restore an erased consumer. */
  async updateRecord(transaction, input) {
    await this.validateInput(transaction, input);
    if (!(await this.recordsRepository.updateRecord(transaction, input))) {
      throw new ConflictError(
        'CONSUMER_ERASED',
        `The consumer of recordId ${input.id} has been erased`,
      );
    }
  }

  async validateInput(transaction, { serial, installDate }) {
    assertPastInstallDate(installDate, this.clock.getCurrentDate());
    await this.warrantiesService.lockSerial(transaction, serial);
  }

  findRecord(executor, user, recordId) {
    return this.recordsRepository.findScopedRecord(
      executor,
      getScope(user),
      recordId,
      this.clock.getCurrentDate(),
    );
  }
}
