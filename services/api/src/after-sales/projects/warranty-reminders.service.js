import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { JobQueue } from '../../infrastructure/jobs/job-queue.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { WarrantiesService } from '../warranties/warranties.service.js';
import { InstallationRecordsRepository } from './installation-records.repository.js';
import { createWarrantyReminder } from './warranty-reminder.js';

/**
 * Reminds the owners once per record. A record stays due until its grant period ends, which covers
 * a missed run, a late record, and a company that becomes eligible later.
 */
@Injectable()
@Dependencies(
  Clock,
  Database,
  JobQueue,
  CompaniesService,
  NotificationsService,
  WarrantiesService,
  InstallationRecordsRepository,
)
export class WarrantyRemindersService {
  constructor(
    clock,
    database,
    jobQueue,
    companiesService,
    notificationsService,
    warrantiesService,
    recordsRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.jobQueue = jobQueue;
    this.companiesService = companiesService;
    this.notificationsService = notificationsService;
    this.warrantiesService = warrantiesService;
    this.recordsRepository = recordsRepository;
  }

  onModuleInit() {
    this.jobQueue.registerScheduledTask('sendWarrantyReminders', '0 6 * * *', () =>
      this.sendReminders(),
    );
  }

  async sendReminders() {
    const currentDate = this.clock.getCurrentDate();
    const rows = await this.recordsRepository.listCompaniesWithDueReminders(
      this.database,
      currentDate,
    );
    for (const { companyId } of rows) {
      await this.database.runInTransaction((transaction) =>
        this.remindCompany(transaction, companyId, currentDate),
      );
    }
  }

  async remindCompany(transaction, companyId, currentDate) {
    const company = await this.companiesService.getCompanyForUpdate(transaction, companyId);
    const { remainingCount } = await this.warrantiesService.getAllowance(transaction, company);
    const records = await this.recordsRepository.listRecordsWithDueReminder(
      transaction,
      companyId,
      currentDate,
    );
    if (remainingCount === 0 || records.length === 0) {
      return;
    }

    await this.recordsRepository.markRecordsReminded(
      transaction,
      records.map((record) => record.id),
      this.clock.getCurrentTime(),
    );
    await this.notificationsService.notifyCompany(
      transaction,
      companyId,
      ['owner'],
      createWarrantyReminder(records),
    );
  }
}
