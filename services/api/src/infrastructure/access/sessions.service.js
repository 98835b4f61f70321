import { Dependencies, Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { addHours, milliseconds, subMilliseconds } from 'date-fns';
import { Clock } from '../common/clock.js';
import { DomainEvent, DomainEvents } from '../common/domain-events.js';
import { UnauthenticatedError } from '../common/errors.js';
import { generateToken, hashText } from '../common/tokens.js';
import { Database } from '../database/database.js';
import { JobQueue } from '../jobs/job-queue.js';
import { SessionsRepository } from './sessions.repository.js';

const USER_IDLE_TIMEOUT_MS = milliseconds({ days: 30 });
// Limits the writes to `last_used_at`, so that most requests only read their session.
const LAST_USED_RESOLUTION_MS = milliseconds({ minutes: 10 });
const ADMINISTRATOR_SESSION_HOURS = 12;

@Injectable()
@Dependencies(Clock, Database, DomainEvents, JobQueue, SessionsRepository)
export class SessionsService {
  constructor(clock, database, domainEvents, jobQueue, sessionsRepository) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.jobQueue = jobQueue;
    this.sessionsRepository = sessionsRepository;
    // Requests that arrive in the same event loop iteration share one query. Nothing is cached.
    this.sessionUserLoader = new DataLoader(
      (tokenHashes) => sessionsRepository.findSessionUsers(database, tokenHashes),
      { cache: false, batchScheduleFn: setImmediate },
    );
  }

  onModuleInit() {
    this.jobQueue.registerScheduledTask('deleteExpiredSessions', '10 2 * * *', () =>
      this.deleteExpiredSessions(),
    );
    this.domainEvents.subscribeToEvent(
      DomainEvent.USERS_DEACTIVATED,
      (transaction, { userIds, reason }) =>
        this.revokeSessionsOfUsers(transaction, userIds, reason),
    );
  }

  async createUserSession(executor, userId) {
    const token = generateToken();
    await this.sessionsRepository.insertUserSession(
      executor,
      hashText(token),
      userId,
      this.clock.getCurrentTime(),
    );
    return token;
  }

  async authenticateUser(token) {
    const tokenHash = hashText(token);
    const user = await this.sessionUserLoader.load(tokenHash.toString('hex'));
    if (!user) {
      const reason = await this.findRevocationReason(this.database, token);
      throw reason
        ? new UnauthenticatedError('Bearer token is revoked', { reason })
        : new UnauthenticatedError();
    }

    const currentTime = this.clock.getCurrentTime();
    const idleMs = currentTime.getTime() - Date.parse(user.lastUsedAt);
    if (idleMs >= USER_IDLE_TIMEOUT_MS) {
      throw new UnauthenticatedError();
    }
    if (idleMs >= LAST_USED_RESOLUTION_MS) {
      await this.sessionsRepository.updateLastUsedAt(this.database, tokenHash, currentTime);
    }
    return user;
  }

  async endUserSession(token) {
    await this.sessionsRepository.deleteUserSession(this.database, hashText(token));
  }

  /** @param {'userRemoved' | 'companyClosed' | 'accountDeleted'} reason Sent with each later 401. */
  revokeSessionsOfUsers(executor, userIds, reason) {
    const revokedAt = this.clock.getCurrentTime();
    return this.sessionsRepository.revokeSessionsOfUsers(executor, userIds, reason, revokedAt);
  }

  recordRevocation(executor, token, reason) {
    const revokedAt = this.clock.getCurrentTime();
    return this.sessionsRepository.insertRevokedToken(executor, hashText(token), reason, revokedAt);
  }

  async findRevocationReason(executor, token) {
    return (await this.sessionsRepository.findRevokedToken(executor, hashText(token)))?.reason;
  }

  async createAdministratorSession(executor, administratorId) {
    const token = generateToken();
    const expiresAt = addHours(this.clock.getCurrentTime(), ADMINISTRATOR_SESSION_HOURS);
    await this.sessionsRepository.insertAdministratorSession(
      executor,
      hashText(token),
      administratorId,
      expiresAt,
    );
    return token;
  }

  async authenticateAdministrator(token) {
    const administrator = await this.sessionsRepository.findSessionAdministrator(
      this.database,
      hashText(token),
      this.clock.getCurrentTime(),
    );
    if (!administrator) {
      throw new UnauthenticatedError();
    }
    return administrator;
  }

  async endAdministratorSession(token) {
    await this.sessionsRepository.deleteAdministratorSession(this.database, hashText(token));
  }

  async endSessionsOfAdministrator(executor, administratorId) {
    await this.sessionsRepository.deleteSessionsOfAdministrator(executor, administratorId);
  }

  deleteExpiredSessions() {
    const currentTime = this.clock.getCurrentTime();
    const idleCutoffTime = subMilliseconds(currentTime, USER_IDLE_TIMEOUT_MS);
    return this.sessionsRepository.deleteExpiredSessions(
      this.database,
      idleCutoffTime,
      currentTime,
    );
  }
}
