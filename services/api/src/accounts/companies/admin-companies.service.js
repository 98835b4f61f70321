import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { createCsvFile } from '../../infrastructure/spreadsheets/csv-export.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { AdminCompaniesRepository } from './admin-companies.repository.js';

const EXPORT_COLUMNS = {
  name: 'Company',
  vatId: 'VAT ID',
  street: 'Street',
  postcode: 'Postcode',
  city: 'City',
  country: 'Country',
  phone: 'Phone',
  status: 'Status',
  points: 'Points',
  userCount: 'Users',
  createdAt: 'Registered',
  closedAt: 'Closed',
};

@Injectable()
@Dependencies(Clock, Database, AdminCompaniesRepository)
export class AdminCompaniesService {
  constructor(clock, database, adminCompaniesRepository) {
    this.clock = clock;
    this.database = database;
    this.adminCompaniesRepository = adminCompaniesRepository;
  }

  listCompanies(query) {
    return this.adminCompaniesRepository.listCompanies(
      this.database,
      query,
      this.clock.getCurrentYear(),
    );
  }

  listPendingCompanies(query) {
    return this.adminCompaniesRepository.listPendingCompanies(
      this.database,
      query,
      this.clock.getCurrentYear(),
    );
  }

  async exportCompanies(filter) {
    const companies = await this.adminCompaniesRepository.listAllCompanies(
      this.database,
      filter,
      this.clock.getCurrentYear(),
    );
    return createCsvFile('companies.csv', EXPORT_COLUMNS, companies);
  }

  async getCompany(companyId) {
    const company = await this.adminCompaniesRepository.findCompany(
      this.database,
      companyId,
      this.clock.getCurrentYear(),
    );
    return requireFound(company, `companyId ${companyId}`);
  }
}
