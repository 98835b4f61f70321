import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { requireFound } from '../common/errors.js';
import { Database } from '../database/database.js';
import { CompaniesRepository } from './companies.repository.js';

@Injectable()
@Dependencies(Clock, Database, CompaniesRepository)
export class CompaniesService {
  constructor(clock, database, companiesRepository) {
    this.clock = clock;
    this.database = database;
    this.companiesRepository = companiesRepository;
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
    return requireFound(company, `companyId ${companyId}`);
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
}
