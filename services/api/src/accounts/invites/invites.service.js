import { randomInt } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { addHours } from 'date-fns';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import {
  BadRequestError,
  ConflictError,
  requireFound,
} from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CompaniesService } from '../companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { DailyQuotas } from '../../infrastructure/quotas/daily-quotas.js';
import { InvitesRepository } from './invites.repository.js';

// Omits the look-alike groups 0/O, 1/I/L, 2/Z, 5/S and 8/B.
const CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';
const CODE_LENGTH = 8;
const INVITE_LIFETIME_HOURS = 7 * 24;
const INVITE_QUOTA = { name: 'invites', limit: 100 };

function generateInviteCode() {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

function createInvalidInviteError() {
  return new BadRequestError('INVALID_INVITE', 'inviteCode is unknown, expired or already used');
}

@Injectable()
@Dependencies(
  Clock,
  DailyQuotas,
  Database,
  DomainEvents,
  NotificationsService,
  CompaniesService,
  InvitesRepository,
)
export class InvitesService {
  constructor(
    clock,
    dailyQuotas,
    database,
    domainEvents,
    notificationsService,
    companiesService,
    invitesRepository,
  ) {
    this.clock = clock;
    this.dailyQuotas = dailyQuotas;
    this.database = database;
    this.domainEvents = domainEvents;
    this.notificationsService = notificationsService;
    this.companiesService = companiesService;
    this.invitesRepository = invitesRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(
      DomainEvent.USERS_DEACTIVATED,
      (transaction, { companyId, userIds }) =>
        this.invitesRepository.deleteUnusedInvitesOfUsers(transaction, companyId, userIds),
    );
  }

  createInvite(user) {
    return this.companiesService.runOwnerTransaction(user, async (transaction) => {
      await this.dailyQuotas.consumeQuota(transaction, INVITE_QUOTA, user.companyId);
      return this.invitesRepository.insertInvite(transaction, {
        code: generateInviteCode(),
        companyId: user.companyId,
        createdBy: user.id,
        expiresAt: addHours(this.clock.getCurrentTime(), INVITE_LIFETIME_HOURS),
      });
    });
  }

  async listUsableInvites(companyId, query) {
    const invites = await this.invitesRepository.listUsableInvites(
      this.database,
      companyId,
      this.clock.getCurrentTime(),
      query,
    );
    return createPage(invites, query.limit, ({ expiresAt, code }) => ({ expiresAt, code }));
  }

  revokeInvite(user, code) {
    return this.companiesService.runOwnerTransaction(user, async (transaction) => {
      const { usedAt } = requireFound(
        await this.invitesRepository.findCompanyInvite(transaction, user.companyId, code),
        `invite code ${code}`,
      );
      if (usedAt) {
        throw new ConflictError('INVITE_ALREADY_USED', `Invite code ${code} was used at ${usedAt}`);
      }
      await this.invitesRepository.deleteInvite(transaction, code);
    });
  }

  /** Returns the user that `createUser(companyId)` adds to the inviting company. */
  async consumeInvite(transaction, code, createUser) {
    const currentTime = this.clock.getCurrentTime();
    const invite = await this.invitesRepository.findUsableInvite(transaction, code, currentTime);
    if (!invite) {
      throw createInvalidInviteError();
    }

    const company = await this.companiesService.getCompanyForUpdate(transaction, invite.companyId);
    if (company.closedAt) {
      throw createInvalidInviteError();
    }

    const user = await createUser(company.id);
    const wasUnused = await this.invitesRepository.markInviteUsed(
      transaction,
      code,
      user.id,
      currentTime,
    );
    if (!wasUnused) {
      throw createInvalidInviteError();
    }
    await this.notificationsService.notifyCompany(transaction, company.id, ['owner'], {
      type: 'memberJoined',
      subjectId: user.id,
    });
    return user;
  }
}
