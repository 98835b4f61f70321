import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { XlsxWriter } from '../../infrastructure/spreadsheets/xlsx-writer.js';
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
  verificationState: {
    header: 'Verification',
    labels: {
      verified: 'Verified',
      pending: 'Waiting',
      unverified: 'Not verified',
      suspended: 'Suspended',
    },
  },
  points: 'Points',
  userCount: 'Users',
  createdAt: { header: 'Registered', type: 'timestamp' },
  closedAt: { header: 'Closed', type: 'timestamp' },
};

@Injectable()
@Dependencies(Clock, Database, XlsxWriter, AdminCompaniesRepository)
export class AdminCompaniesService {
  constructor(clock, database, xlsxWriter, adminCompaniesRepository) {
    this.clock = clock;
    this.database = database;
    this.xlsxWriter = xlsxWriter;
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
    return this.xlsxWriter.createFile('companies', EXPORT_COLUMNS, companies);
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
