import { Dependencies, Injectable } from '@nestjs/common';
import { formatProductName } from '../../catalog/products/product-name.js';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { JobPriority, JobQueue } from '../../infrastructure/jobs/job-queue.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { AffectedSerialsRepository } from './affected-serials.repository.js';
import { DeliveriesRepository } from './deliveries.repository.js';
import { createNoticeMail } from './deliveries.mails.js';

const TASK_NAME = 'deliverSafetyNotices';

/**
 * Notifies each company once per affected unit, and once per announced change of a notice.
 * This runs as a job after the commit: a notice and a record that are written at the same moment
 * cannot see each other, but the job of the later one sees both.
 */
@Injectable()
@Dependencies(
  Clock,
  Database,
  DomainEvents,
  JobQueue,
  CompaniesService,
  NotificationsService,
  DeliveriesRepository,
  AffectedSerialsRepository,
)
export class DeliveriesService {
  constructor(
    clock,
    database,
    domainEvents,
    jobQueue,
    companiesService,
    notificationsService,
    repository,
    serialsRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.jobQueue = jobQueue;
    this.companiesService = companiesService;
    this.notificationsService = notificationsService;
    this.repository = repository;
    this.serialsRepository = serialsRepository;
  }

  onModuleInit() {
    this.jobQueue.registerTask(TASK_NAME, (filters) => this.deliverPendingNotices(filters));
    this.domainEvents.subscribeToEvent(
      DomainEvent.SAFETY_NOTICE_ISSUED,
      (transaction, { noticeId }) => this.enqueueDelivery(transaction, { noticeId }),
    );
    this.domainEvents.subscribeToEvent(DomainEvent.SERIAL_INSTALLED, (transaction, { companyId }) =>
      this.enqueueDelivery(transaction, { companyId }),
    );
    this.domainEvents.subscribeToEvent(DomainEvent.SERIALS_UPDATED, (transaction) =>
      this.enqueueDelivery(transaction, {}),
    );
  }

  listDeliveries(query) {
    return this.repository.listDeliveries(this.database, query);
  }

  /** `filters` can limit the job to one `noticeId` or one `companyId`. */
  enqueueDelivery(transaction, filters) {
    return this.jobQueue.enqueueJob(transaction, TASK_NAME, filters);
  }

  async deliverPendingNotices(filters) {
    for (const delivery of await this.repository.listPendingDeliveries(this.database, filters)) {
      await this.database.runInTransaction((transaction) =>
        this.deliverNotice(transaction, delivery),
      );
    }
  }

  async deliverNotice(transaction, { noticeId, companyId }) {
    await this.companiesService.getCompanyForUpdate(transaction, companyId);
    const notice = await this.repository.findNoticeForShare(transaction, noticeId);

    await this.notifyRecipients(transaction, notice, companyId, {
      type: notice.state === 'withdrawn' ? 'safetyNoticeWithdrawn' : 'safetyNoticeCorrected',
      unitKeys: await this.repository.updateOutdatedDeliveries(transaction, notice, companyId),
    });
    await this.notifyRecipients(transaction, notice, companyId, {
      type: 'safetyNoticePublished',
      unitKeys: await this.repository.insertMissingDeliveries(
        transaction,
        notice,
        companyId,
        this.clock.getCurrentTime(),
      ),
    });
  }

  async notifyRecipients(transaction, notice, companyId, { type, unitKeys }) {
    if (unitKeys.length === 0) {
      return;
    }
    const excludedSerials =
      type === 'safetyNoticeCorrected'
        ? await this.serialsRepository.listUnaffectedSerials(transaction, notice.id, companyId)
        : [];

    const recipients = await this.repository.listRecipients(
      transaction,
      notice,
      companyId,
      unitKeys,
    );
    for (const recipient of recipients) {
      const serialLists = {
        serials: recipient.serials.filter((serial) => !excludedSerials.includes(serial)),
        unaffectedSerials: recipient.serials.filter((serial) => excludedSerials.includes(serial)),
      };
      await this.notificationsService.notifyUsers(transaction, [recipient.userId], {
        type,
        subjectId: notice.id,
        params: {
          title: notice.title,
          productName: formatProductName(notice.product),
          count: serialLists.serials.length,
        },
        mail: createNoticeMail(type, notice, serialLists),
        mailPriority: JobPriority.BULK,
      });
    }
  }
}
