import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import {
  OwnerOnlyError,
  requireFound,
  UnauthenticatedError,
} from '../../infrastructure/common/errors.js';
import { formatPhoneNumber } from '../../infrastructure/contact-details/phone-number.js';
import { Database } from '../../infrastructure/database/database.js';
import { parseBody } from '../../infrastructure/http/validation.pipe.js';
import { UsersService } from '../users/users.service.js';
import { CompaniesRepository } from './companies.repository.js';
import { companyInputSchema } from './companies.schemas.js';
import { isSamePostcodeArea } from './postcode-area.js';

function addFormattedPhone(company) {
  return { ...company, formattedPhone: formatPhoneNumber(company.phone) };
}

/** Validates the merged fields, since `vatId`, `postcode` and `phone` depend on `country`. */
function mergeCompanyChanges(company, changes) {
  return parseBody(companyInputSchema, { ...company, ...changes });
}

@Injectable()
@Dependencies(Clock, Database, CompaniesRepository, UsersService)
export class CompaniesService {
  constructor(clock, database, companiesRepository, usersService) {
    this.clock = clock;
    this.database = database;
    this.companiesRepository = companiesRepository;
    this.usersService = usersService;
  }

  /** Returns the new company's ID. */
  async createCompany(transaction, company) {
    const { id } = await this.companiesRepository.insertCompany(
      transaction,
      company,
      this.clock.getCurrentTime(),
      this.clock.getCurrentYear(),
    );
    return id;
  }

  async getCompany(companyId) {
    const company = await this.companiesRepository.findCompany(
      this.database,
      companyId,
      this.clock.getCurrentYear(),
    );
    return addFormattedPhone(requireFound(company, `companyId ${companyId}`));
  }

  /** Serializes changes to a company's points, limits and members. Lock it before any other row. */
  async getCompanyForUpdate(transaction, companyId) {
    const company = await this.companiesRepository.findCompanyForUpdate(
      transaction,
      companyId,
      this.clock.getCurrentYear(),
    );
    return requireFound(company, `companyId ${companyId}`);
  }

  /**
   * Locks the company of `user`, and returns `{company, member}`. `member` is `user` read again,
   * since they can have been demoted or removed while the request waited for the lock.
   */
  async getMembershipForUpdate(transaction, user) {
    const company = await this.getCompanyForUpdate(transaction, user.companyId);
    const member = await this.usersService.findActiveCompanyUser(transaction, company.id, user.id);
    if (!member) {
      throw new UnauthenticatedError();
    }
    return { company, member };
  }

  /** Locks and returns the company of `user`, if they are still an owner. */
  async getOwnedCompanyForUpdate(transaction, user) {
    const { company, member } = await this.getMembershipForUpdate(transaction, user);
    if (member.role !== 'owner') {
      throw new OwnerOnlyError();
    }
    return company;
  }

  /** Runs `callback(transaction, {company, member})` under the company lock. */
  runMemberTransaction(user, callback) {
    return this.database.runInTransaction(async (transaction) =>
      callback(transaction, await this.getMembershipForUpdate(transaction, user)),
    );
  }

  /** Runs `callback(transaction, company)` under the company lock. */
  runOwnerTransaction(user, callback) {
    return this.database.runInTransaction(async (transaction) =>
      callback(transaction, await this.getOwnedCompanyForUpdate(transaction, user)),
    );
  }

  updateCompany(user, changes) {
    return this.runOwnerTransaction(user, async (transaction, company) => {
      const fields = mergeCompanyChanges(company, changes);
      await this.companiesRepository.updateCompany(transaction, company.id, fields);
      const isVerified = company.isVerified && isSamePostcodeArea(company, fields);
      if (isVerified !== company.isVerified) {
        await this.companiesRepository.updateVerifiedAt(transaction, company.id, null);
      }
      return addFormattedPhone({ ...company, ...fields, isVerified });
    });
  }

  markCompanyClosed(transaction, companyId) {
    return this.companiesRepository.updateClosedAt(
      transaction,
      companyId,
      this.clock.getCurrentTime(),
    );
  }
}
