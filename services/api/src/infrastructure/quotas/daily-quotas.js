import { Dependencies, Injectable } from '@nestjs/common';
import { differenceInSeconds } from 'date-fns';
import { Clock } from '../common/clock.js';
import { DomainEvent, DomainEvents } from '../common/domain-events.js';
import { ApiError } from '../common/errors.js';
import { Database } from '../database/database.js';
import { JobQueue } from '../jobs/job-queue.js';
import { DailyQuotasRepository } from './daily-quotas.repository.js';

/**
 * @typedef {object} Quota
 * @property {string} name The plural of what it counts, such as `invites`.
 * @property {number} limit Per subject and day, in the program's time zone.
 */

/**
 * Stops loops of writes that send mail or fill the storage. It replaces a rate-limit library, since
 * its count must commit or roll back with the write.
 */
@Injectable()
@Dependencies(Clock, Database, DomainEvents, JobQueue, DailyQuotasRepository)
export class DailyQuotas {
  constructor(clock, database, domainEvents, jobQueue, repository) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.jobQueue = jobQueue;
    this.repository = repository;
  }

  onModuleInit() {
    this.jobQueue.registerScheduledTask('deleteExpiredQuotaUsage', '25 2 * * *', () =>
      this.repository.deleteUsageBefore(this.database, this.clock.getCurrentDate()),
    );
    this.domainEvents.subscribeToEvent(DomainEvent.USER_ERASING, (transaction, { userId }) =>
      this.repository.deleteSubjectUsage(transaction, userId),
    );
  }

  /**
   * Throws a 429 if `count` more would exceed the limit. Call it in the write's transaction, after
   * the company lock and the checks for a replay, so that only a stored write counts.
   * @param {Quota} quota
   * @param {string} subjectId The ID of the user or company that the quota applies to.
   */
  async consumeQuota(transaction, quota, subjectId, count = 1) {
    const usedCount = await this.repository.addUsage(transaction, {
      subjectId,
      quotaName: quota.name,
      usageDate: this.clock.getCurrentDate(),
      count,
    });
    if (usedCount > quota.limit) {
      throw this.createLimitError(quota);
    }
  }

  createLimitError({ name, limit }) {
    const retryAt = this.clock.getStartOfNextDay();
    const retryAfter = differenceInSeconds(retryAt, this.clock.getCurrentTime(), {
      roundingMethod: 'ceil',
    });
    return new ApiError(
      429,
      'DAILY_LIMIT_REACHED',
      `The daily limit of ${limit} ${name} is reached. Try again tomorrow.`,
      { limit, retryAfter, retryAt: retryAt.toISOString() },
    );
  }
}
