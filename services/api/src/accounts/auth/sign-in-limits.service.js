import { Dependencies, Injectable } from '@nestjs/common';
import { addMinutes, compareDesc, differenceInSeconds, isAfter, isBefore, subDays } from 'date-fns';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { RateLimitError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { JobQueue } from '../../infrastructure/jobs/job-queue.js';
import { SignInLimitsRepository } from './sign-in-limits.repository.js';

const SCOPE_FILTERS = {
  email: (attempt) => attempt.hasSameEmail,
  network: (attempt) => attempt.hasSameNetwork,
  emailAndNetwork: (attempt) => attempt.hasSameEmail && attempt.hasSameNetwork,
};

// The strict limits apply per network, so that one client cannot exhaust those of an address.
// A limit without `windowMinutes` applies to the calendar day.
const CODE_REQUEST_LIMITS = [
  { scope: 'emailAndNetwork', maxCount: 5, windowMinutes: 15 },
  { scope: 'email', maxCount: 40, windowMinutes: 60 },
  { scope: 'network', maxCount: 100, windowMinutes: 15 },
];
const FAILURE_LIMITS = [
  { scope: 'emailAndNetwork', maxCount: 5, windowMinutes: 15 },
  { scope: 'emailAndNetwork', maxCount: 20 },
  { scope: 'email', maxCount: 200 },
  { scope: 'network', maxCount: 100 },
];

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

  /** Also refuses a code that would expire before a block by wrong codes ends. */
  async enforceRequestLimits(transaction, requester, codeExpiresAt) {
    const failureBlock = await this.findFailureBlock(transaction, requester);
    if (failureBlock && !isBefore(failureBlock.endsAt, codeExpiresAt)) {
      throw this.createLimitError('wrong codes', failureBlock);
    }
    const codeRequests = await this.limitsRepository.listCodeRequests(transaction, requester);
    const requestBlock = this.findLongestBlock(CODE_REQUEST_LIMITS, codeRequests);
    if (requestBlock) {
      throw this.createLimitError('unused codes', requestBlock);
    }
  }

  async enforceFailureLimits(transaction, requester) {
    const failureBlock = await this.findFailureBlock(transaction, requester);
    if (failureBlock) {
      throw this.createLimitError('wrong codes', failureBlock);
    }
  }

  recordFailure(transaction, requester) {
    return this.limitsRepository.insertFailure(
      transaction,
      requester,
      this.clock.getCurrentTime(),
      this.clock.getCurrentDate(),
    );
  }

  recordSuccess(transaction, requester) {
    return this.limitsRepository.markFailuresSuperseded(transaction, requester);
  }

  /** Takes locks that last until the caller commits, so concurrent requests see each other's counts. */
  async findFailureBlock(transaction, requester) {
    await transaction.acquireAdvisoryLock(`sign-in-email:${requester.email}`);
    await transaction.acquireAdvisoryLock(`sign-in-network:${requester.clientNetwork}`);
    const failures = await this.limitsRepository.listFailures(transaction, requester);
    return this.findLongestBlock(FAILURE_LIMITS, failures);
  }

  /** Of the `limits` that `attempts` have reached, returns the one with the latest `endsAt`. */
  findLongestBlock(limits, attempts) {
    return limits
      .map((limit) => ({ ...limit, endsAt: this.findBlockEnd(limit, attempts) }))
      .filter(({ endsAt }) => endsAt && isAfter(endsAt, this.clock.getCurrentTime()))
      .sort((first, second) => compareDesc(first.endsAt, second.endsAt))[0];
  }

  /** `attempts` are sorted newest first. */
  findBlockEnd({ scope, maxCount, windowMinutes }, attempts) {
    const oldestAttempt = attempts.filter(SCOPE_FILTERS[scope])[maxCount - 1];
    if (!oldestAttempt) {
      return null;
    }
    if (windowMinutes) {
      return oldestAttempt.isSuperseded ? null : addMinutes(oldestAttempt.at, windowMinutes);
    }
    return oldestAttempt.date === this.clock.getCurrentDate()
      ? this.clock.getStartOfNextDay()
      : null;
  }

  createLimitError(attemptsName, { scope, maxCount, endsAt }) {
    const retryAfterSeconds = differenceInSeconds(endsAt, this.clock.getCurrentTime(), {
      roundingMethod: 'ceil',
    });
    return new RateLimitError(
      `Limit of ${maxCount} ${attemptsName} reached for scope ${scope}`,
      retryAfterSeconds,
    );
  }
}
