import { randomInt } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { addHours } from 'date-fns';
import { Clock } from '../../infrastructure/common/clock.js';
import { BadRequestError, requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CompaniesService } from '../companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { InvitesRepository } from './invites.repository.js';

// Omits the look-alike groups 0/O, 1/I/L, 2/Z, 5/S and 8/B.
const CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';
const CODE_LENGTH = 8;
const INVITE_LIFETIME_HOURS = 7 * 24;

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
@Dependencies(Clock, Database, CompaniesService, InvitesRepository)
export class InvitesService {
  constructor(clock, database, companiesService, invitesRepository) {
    this.clock = clock;
    this.database = database;
    this.companiesService = companiesService;
    this.invitesRepository = invitesRepository;
  }

  createInvite(user) {
    return this.companiesService.runOwnerTransaction(user, (transaction) =>
      this.invitesRepository.insertInvite(transaction, {
        code: generateInviteCode(),
        companyId: user.companyId,
        expiresAt: addHours(this.clock.getCurrentTime(), INVITE_LIFETIME_HOURS),
      }),
    );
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

  async revokeInvite(user, code) {
    const invite = await this.companiesService.runOwnerTransaction(user, (transaction) =>
      this.invitesRepository.deleteUnusedInvite(transaction, user.companyId, code),
    );
    requireFound(invite, `invite code ${code}`);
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
    return user;
  }
}
