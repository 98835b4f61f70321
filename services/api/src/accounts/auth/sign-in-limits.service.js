import { Dependencies, Injectable } from '@nestjs/common';
import { addMinutes, differenceInSeconds, isAfter, subDays, subMinutes } from 'date-fns';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { RateLimitError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { JobQueue } from '../../infrastructure/jobs/job-queue.js';
import { SignInLimitsRepository } from './sign-in-limits.repository.js';

const WINDOW_MINUTES = 15;
const MAX_UNUSED_CODES_PER_EMAIL = 5;
const MAX_UNUSED_CODES_PER_IP = 100;
const MAX_FAILURES_PER_EMAIL = 5;
const MAX_DAILY_FAILURES_PER_IP = 100;

@Injectable()
@Dependencies(Clock, Database, DomainEvents, JobQueue, SignInLimitsRepository)
export class SignInLimitsService {
  constructor(clock, database, domainEvents, jobQueue, limitsRepository) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.jobQueue = jobQueue;
    this.limitsRepository = limitsRepository;
  }

  onModuleInit() {
    this.jobQueue.registerScheduledTask('deleteExpiredSignInFailures', '15 2 * * *', () =>
      this.limitsRepository.deleteFailuresBefore(
        this.database,
        subDays(this.clock.getCurrentTime(), 1),
        this.clock.getCurrentDate(),
      ),
    );
    this.domainEvents.subscribeToEvent(
      DomainEvent.USER_ERASING,
      (transaction, { email, requestedAt }) =>
        this.limitsRepository.deleteEmailFailures(
          transaction,
          { audience: 'user', email },
          requestedAt,
        ),
    );
  }

  async enforceRequestLimits(transaction, requester) {
    await this.lockRequester(transaction, requester);
    const windowStart = subMinutes(this.clock.getCurrentTime(), WINDOW_MINUTES);

    const emailCodes = await this.limitsRepository.countCodesOfEmail(
      transaction,
      requester,
      windowStart,
    );
    if (emailCodes.codeCount >= MAX_UNUSED_CODES_PER_EMAIL) {
      throw this.createLimitError(
        `${MAX_UNUSED_CODES_PER_EMAIL} unused codes per email`,
        addMinutes(emailCodes.oldestCreatedAt, WINDOW_MINUTES),
      );
    }

    const ipCodes = await this.limitsRepository.countCodesOfIp(transaction, requester, windowStart);
    if (ipCodes.codeCount >= MAX_UNUSED_CODES_PER_IP) {
      throw this.createLimitError(
        `${MAX_UNUSED_CODES_PER_IP} unused codes per client IP`,
        addMinutes(ipCodes.oldestCreatedAt, WINDOW_MINUTES),
      );
    }
  }

  async enforceFailureLimits(transaction, requester) {
    await this.lockRequester(transaction, requester);

    const emailFailures = await this.limitsRepository.findEmailFailures(transaction, requester);
    if (emailFailures?.failureCount >= MAX_FAILURES_PER_EMAIL) {
      const lockedUntil = addMinutes(emailFailures.lastFailedAt, WINDOW_MINUTES);
      if (isAfter(lockedUntil, this.clock.getCurrentTime())) {
        throw this.createLimitError(`${MAX_FAILURES_PER_EMAIL} wrong codes per email`, lockedUntil);
      }
      await this.resetFailures(transaction, requester);
    }

    const ipFailures = await this.limitsRepository.findIpFailures(
      transaction,
      requester,
      this.clock.getCurrentDate(),
    );
    if (ipFailures?.failureCount >= MAX_DAILY_FAILURES_PER_IP) {
      throw this.createLimitError(
        `${MAX_DAILY_FAILURES_PER_IP} wrong codes per client IP and day`,
        this.clock.getStartOfNextDay(),
      );
    }
  }

  async recordFailure(transaction, requester) {
    await this.limitsRepository.incrementEmailFailures(
      transaction,
      requester,
      this.clock.getCurrentTime(),
    );
    await this.limitsRepository.incrementIpFailures(
      transaction,
      requester,
      this.clock.getCurrentDate(),
    );
  }

  resetFailures(transaction, requester) {
    return this.limitsRepository.deleteEmailFailures(transaction, requester);
  }

  /** The locks last until the caller commits, so concurrent requests see each other's counts. */
  async lockRequester(transaction, { email, clientIp }) {
    await transaction.acquireAdvisoryLock(`sign-in-email:${email}`);
    await transaction.acquireAdvisoryLock(`sign-in-ip:${clientIp}`);
  }

  createLimitError(limitDescription, retryAt) {
    const retryAfterSeconds = differenceInSeconds(retryAt, this.clock.getCurrentTime(), {
      roundingMethod: 'ceil',
    });
    return new RateLimitError(`Limit of ${limitDescription} reached`, retryAfterSeconds);
  }
}
