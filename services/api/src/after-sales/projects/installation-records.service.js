import { Dependencies, Injectable } from '@nestjs/common';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import {
  ConflictError,
  NotFoundError,
  requireFound,
  ValidationError,
} from '../../infrastructure/common/errors.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { DailyQuotas } from '../../infrastructure/quotas/daily-quotas.js';
import { assertPossibleInstallDate } from '../warranties/install-date.js';
import { WarrantiesService } from '../warranties/warranties.service.js';
import { InstallationRecordsRepository } from './installation-records.repository.js';
import { assertDeletionAllowed, ProjectsService } from './projects.service.js';

// An edit counts too, since a changed serial can cause a safety notice's mail.
const RECORD_QUOTA = { name: 'installation records', limit: 500 };

@Injectable()
@Dependencies(
  Clock,
  Database,
  DailyQuotas,
  DomainEvents,
  CompaniesService,
  ProjectsService,
  WarrantiesService,
  InstallationRecordsRepository,
)
export class InstallationRecordsService {
  constructor(
    clock,
    database,
    dailyQuotas,
    domainEvents,
    companiesService,
    projectsService,
    warrantiesService,
    recordsRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.dailyQuotas = dailyQuotas;
    this.domainEvents = domainEvents;
    this.companiesService = companiesService;
    this.projectsService = projectsService;
    this.warrantiesService = warrantiesService;
    this.recordsRepository = recordsRepository;
  }

  async listRecords(user, query) {
    const rows = await this.recordsRepository.listCompanyRecords(
      this.database,
      user.companyId,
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
    return this.companiesService.runMemberTransaction(user, async (transaction) => {
      if (!(await this.findRecord(transaction, user, input.id))) {
        await this.insertRecord(transaction, user, input);
      }
      // Answers 404 if the ID belongs to another company's record.
      return this.getRecord(user, input.id, transaction);
    });
  }

  /** A record that loses its serial keeps its product. */
  async updateRecord(user, recordId, changes, idempotencyKey) {
    await this.projectsService.runEdit(user, changes, idempotencyKey, async (transaction) => {
      const record = await this.getRecord(user, recordId, transaction);
      const fields = { ...record, materialNumber: null, ...changes };
      if (!fields.serial) {
        fields.materialNumber ??= normalizeIdentifier(record.materialNumber);
      }

      const columns = await this.resolveFields(transaction, fields);
      if (fields.serial !== record.serial) {
        await this.checkDuplicate(transaction, user, fields);
      }
      await this.recordsRepository.updateRecord(transaction, recordId, columns);
      await this.finishWrite(transaction, user, record.projectId);
    });
    return this.getRecord(user, recordId);
  }

  deleteRecord(user, recordId) {
    return this.companiesService.runMemberTransaction(user, async (transaction, { member }) => {
      assertDeletionAllowed(member, await this.getRecord(user, recordId, transaction));
      await this.recordsRepository.deleteRecord(transaction, recordId);
    });
  }

  async insertRecord(transaction, user, input) {
    if (await this.recordsRepository.findTombstone(transaction, user.companyId, input.id)) {
      throw new ConflictError(
        'INSTALLATION_RECORD_DELETED',
        `The record with recordId ${input.id} has been deleted`,
      );
    }
    await this.projectsService.getProjectRow(transaction, user, input.projectId);
    const columns = await this.resolveFields(transaction, input);
    await this.checkDuplicate(transaction, user, input);
    await this.recordsRepository.insertRecord(
      transaction,
      user,
      { ...input, ...columns },
      this.clock.getCurrentTime(),
    );
    await this.finishWrite(transaction, user, input.projectId);
  }

  /** Validates the fields against the catalog, and returns `{serial, productId, installDate}`. */
  async resolveFields(transaction, { serial, materialNumber, installDate }) {
    if (!serial && !materialNumber) {
      throw new ValidationError({ serial: 'One of serial and materialNumber is required' });
    }
    const productId = materialNumber && (await this.lockProduct(transaction, materialNumber));
    const unit = serial ? await this.warrantiesService.lockSerial(transaction, serial) : null;
    if (unit && productId && unit.productId !== productId) {
      throw new ValidationError({ materialNumber: `Is not the product of serial ${serial}` });
    }
    assertPossibleInstallDate(installDate, unit?.productionDate, this.clock.getCurrentDate());
    return unit
      ? { serial: unit.serial, productId: null, installDate }
      : { serial: null, productId, installDate };
  }

  async lockProduct(transaction, materialNumber) {
    const product = await this.recordsRepository.findProductForKeyShare(
      transaction,
      materialNumber,
    );
    if (!product) {
      throw new NotFoundError(
        `No product found for materialNumber ${materialNumber}`,
        'PRODUCT_NOT_FOUND',
      );
    }
    return product.id;
  }

  async checkDuplicate(transaction, { companyId }, { projectId, serial, rejectsDuplicate }) {
    if (!serial || !rejectsDuplicate) {
      return;
    }
    const duplicate = await this.recordsRepository.findRecordOfSerial(
      transaction,
      companyId,
      serial,
      projectId,
    );
    if (duplicate) {
      throw new ConflictError(
        'SERIAL_ALREADY_RECORDED',
        `serial ${serial} is recorded in projectId ${duplicate.projectId}`,
        { projectId: duplicate.projectId },
      );
    }
  }

  async finishWrite(transaction, { id: userId, companyId }, projectId) {
    await this.dailyQuotas.consumeQuota(transaction, RECORD_QUOTA, userId);
    await this.projectsService.markProjectUpdated(transaction, projectId);
    await this.domainEvents.publishEvent(transaction, DomainEvent.SERIAL_INSTALLED, { companyId });
  }

  findRecord(executor, { companyId }, recordId) {
    return this.recordsRepository.findCompanyRecord(
      executor,
      companyId,
      recordId,
      this.clock.getCurrentDate(),
    );
  }
}
