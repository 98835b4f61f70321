import { Dependencies, Injectable } from '@nestjs/common';
import { requireFound } from '../common/errors.js';
import { Database } from '../database/database.js';
import { JobPriority } from '../jobs/job-queue.js';
import { MailService } from './mail.service.js';
import { FailedMailsRepository } from './failed-mails.repository.js';

@Injectable()
@Dependencies(Database, MailService, FailedMailsRepository)
export class FailedMailsService {
  constructor(database, mailService, failedMailsRepository) {
    this.database = database;
    this.mailService = mailService;
    this.failedMailsRepository = failedMailsRepository;
  }

  listFailedMails(query) {
    return this.failedMailsRepository.listFailedMails(this.database, query);
  }

  async retryMail(mailId) {
    requireFound(
      await this.failedMailsRepository.findFailedMail(this.database, mailId),
      `mailId ${mailId}`,
    );
    await this.mailService.scheduleDeliveries(this.database, [mailId]);
  }

  async retryAllMails() {
    const mails = await this.failedMailsRepository.listFailedMailIds(this.database);
    const mailIds = mails.map(({ id }) => id);
    await this.mailService.scheduleDeliveries(this.database, mailIds, JobPriority.BULK);
  }

  async discardMail(mailId) {
    requireFound(
      await this.failedMailsRepository.deleteFailedMail(this.database, mailId),
      `mailId ${mailId}`,
    );
  }
}
