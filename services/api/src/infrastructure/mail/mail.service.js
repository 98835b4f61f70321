import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { DomainEvent, DomainEvents } from '../common/domain-events.js';
import { CONFIG } from '../config/config.js';
import { Database } from '../database/database.js';
import { JobQueue } from '../jobs/job-queue.js';
import { renderMail } from './mail-layout.js';
import { MailRepository } from './mail.repository.js';
import { createSmtpTransport } from './smtp-transport.js';

/**
 * @typedef {object} Mail
 * @property {string} recipient
 * @property {string} [userId] The recipient's user ID, by which removal cancels a queued mail.
 * @property {'en' | 'de'} language
 * @property {string} subject
 * @property {string[]} paragraphs Plain text.
 * @property {{filename: string, contentType: string, content: string}[]} [attachments] In base64.
 * @property {number} [priority] `JobPriority.BULK` for one of many mails, which others overtake.
 */

@Injectable()
@Dependencies(CONFIG, Clock, Database, DomainEvents, JobQueue, MailRepository)
export class MailService {
  constructor(config, clock, database, domainEvents, jobQueue, mailRepository) {
    this.config = config;
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.jobQueue = jobQueue;
    this.mailRepository = mailRepository;
    this.transport = createSmtpTransport(config.smtpUrl);
  }

  onModuleInit() {
    this.jobQueue.registerTask('deliverMail', ({ mailId }) => this.deliverQueuedMail(mailId));
    this.domainEvents.subscribeToEvent(DomainEvent.USERS_DEACTIVATED, (transaction, { userIds }) =>
      this.mailRepository.deleteUserMails(transaction, userIds),
    );
    this.domainEvents.subscribeToEvent(DomainEvent.USER_ERASING, (transaction, { userId }) =>
      this.mailRepository.deleteUserMails(transaction, [userId]),
    );
    this.domainEvents.subscribeToEvent(
      DomainEvent.CONSUMER_ERASING,
      async (transaction, { email }) => ({
        mailCount: await this.mailRepository.deleteConsumerMails(transaction, email),
      }),
    );
  }

  onApplicationShutdown() {
    this.transport.close();
  }

  /**
   * Sends at once and stores nothing. Only for content that must not be stored.
   * @param {Mail} mail
   */
  async sendMail(mail) {
    await this.transport.sendMail({
      from: this.config.mailFrom,
      to: { address: mail.recipient },
      subject: mail.subject,
      attachments: mail.attachments?.map((attachment) => ({ ...attachment, encoding: 'base64' })),
      ...renderMail(mail, this.config.manufacturerName),
    });
  }

  /**
   * Sends after `transaction` commits, and retries while SMTP is down. Returns the mail's ID, which
   * `MAIL_DELIVERED` names later.
   * @param {Mail} mail
   */
  async enqueueMail(transaction, { recipient, userId = null, priority, ...content }) {
    const createdAt = this.clock.getCurrentTime();
    const { id } = await this.mailRepository.insertMail(transaction, {
      userId,
      recipient,
      content,
      createdAt,
    });
    await this.scheduleDeliveries(transaction, [id], priority);
    return id;
  }

  /** Has no effect on a mail that has been sent. */
  cancelMail(transaction, mailId) {
    return this.mailRepository.deleteMail(transaction, mailId);
  }

  scheduleDeliveries(executor, mailIds, priority) {
    const jobs = mailIds.map((mailId) => ({ payload: { mailId }, jobKey: mailId }));
    return this.jobQueue.enqueueJobs(executor, 'deliverMail', jobs, { priority });
  }

  async deliverQueuedMail(mailId) {
    const mail = await this.mailRepository.findMail(this.database, mailId);
    if (!mail) {
      return;
    }
    try {
      await this.sendMail({ recipient: mail.recipient, ...mail.content });
    } catch (error) {
      await this.mailRepository.recordFailure(this.database, mailId, error.message);
      // The SMTP message can quote the recipient, so it stays out of the job table and the log.
      throw new Error(`SMTP delivery failed with ${error.code} for mailId ${mailId}`);
    }
    await this.database.runInTransaction(async (transaction) => {
      await this.mailRepository.deleteMail(transaction, mailId);
      await this.domainEvents.publishEvent(transaction, DomainEvent.MAIL_DELIVERED, { mailId });
    });
  }
}
