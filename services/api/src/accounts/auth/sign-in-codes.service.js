import { randomInt } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { addMinutes, minutesToSeconds, subHours } from 'date-fns';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { BadRequestError } from '../../infrastructure/common/errors.js';
import { signText } from '../../infrastructure/common/tokens.js';
import { CONFIG } from '../../infrastructure/config/config.js';
import { Database } from '../../infrastructure/database/database.js';
import { JobQueue } from '../../infrastructure/jobs/job-queue.js';
import { MailService } from '../../infrastructure/mail/mail.service.js';
import { getClientNetwork } from './client-network.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { SignInLimitsService } from './sign-in-limits.service.js';
import { translateSmtpError } from './smtp-errors.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
// The number of codes that one guess is checked against. Mail can arrive late, so it is above 1.
const CANDIDATE_CODE_COUNT = 2;

/** @typedef {{audience: 'user' | 'administrator', email: string, clientNetwork: string}} Requester */

/** @returns {Requester} */
export function createRequester(audience, email, clientIp) {
  return { audience, email, clientNetwork: getClientNetwork(clientIp) };
}

export function createInvalidCodeError() {
  return new BadRequestError('INVALID_OTP', 'code is wrong, expired or already used');
}

@Injectable()
@Dependencies(
  CONFIG,
  Clock,
  Database,
  DomainEvents,
  JobQueue,
  MailService,
  SignInCodesRepository,
  SignInLimitsService,
)
export class SignInCodesService {
  constructor(
    config,
    clock,
    database,
    domainEvents,
    jobQueue,
    mailService,
    codesRepository,
    limitsService,
  ) {
    this.config = config;
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.jobQueue = jobQueue;
    this.mailService = mailService;
    this.codesRepository = codesRepository;
    this.limitsService = limitsService;
  }

  onModuleInit() {
    this.jobQueue.registerScheduledTask('deleteExpiredSignInCodes', '5 * * * *', () =>
      this.codesRepository.deleteCodesBefore(
        this.database,
        subHours(this.clock.getCurrentTime(), 1),
      ),
    );
    this.domainEvents.subscribeToEvent(
      DomainEvent.USER_ERASING,
      (transaction, { email, requestedAt }) =>
        this.codesRepository.deleteCodesOfEmail(
          transaction,
          { audience: 'user', email },
          requestedAt,
        ),
    );
  }

  /** @param {Requester} requester */
  async sendCode(requester, language, createMail) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const createdAt = this.clock.getCurrentTime();
    const expiresAt = addMinutes(createdAt, CODE_LIFETIME_MINUTES);
    const { id: codeId } = await this.database.runInTransaction(async (transaction) => {
      await this.limitsService.enforceRequestLimits(transaction, requester, expiresAt);
      return this.codesRepository.insertCode(transaction, {
        ...requester,
        codeHash: this.hashCode(requester, code),
        language,
        createdAt,
        expiresAt,
      });
    });

    // Sent directly, since a queued mail would store the code in clear text.
    const content = createMail({ code, lifetimeMinutes: CODE_LIFETIME_MINUTES })[language];
    try {
      await this.mailService.sendMail({ recipient: requester.email, language, ...content });
    } catch (error) {
      await this.codesRepository.deleteCode(this.database, codeId);
      throw translateSmtpError(error);
    }
    return { expiresInSeconds: minutesToSeconds(CODE_LIFETIME_MINUTES) };
  }

  /**
   * Returns `onVerified(transaction, language)` for a valid code, with the language of its mail.
   * @param {Requester} requester
   */
  async consumeCode(requester, code, onVerified) {
    const result = await this.database.runInTransaction(async (transaction) => {
      await this.limitsService.enforceFailureLimits(transaction, requester);

      const candidates = await this.codesRepository.listCandidateCodes(
        transaction,
        requester,
        this.clock.getCurrentTime(),
        CANDIDATE_CODE_COUNT,
      );
      const codeHash = this.hashCode(requester, code);
      const matchingCode = candidates.find((candidate) => candidate.codeHash.equals(codeHash));
      if (!matchingCode) {
        await this.limitsService.recordFailure(transaction, requester);
        return null;
      }

      await this.codesRepository.deleteCodesOfNetwork(
        transaction,
        requester,
        matchingCode.clientNetwork,
      );
      await this.limitsService.recordSuccess(transaction, requester);
      return onVerified(transaction, matchingCode.language);
    });

    // Thrown after the commit, so that the recorded failure is not rolled back.
    if (!result) {
      throw createInvalidCodeError();
    }
    return result;
  }

  hashCode({ audience, email }, code) {
    return signText(this.config.signingSecret, `code:${audience}:${email}:${code}`);
  }
}
