import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { formatProductName } from '../../catalog/products/product-name.js';
import { XlsxWriter } from '../../infrastructure/spreadsheets/xlsx-writer.js';
import { WarrantiesRepository } from './warranties.repository.js';
import { WarrantyCertificatesService } from './warranty-certificates.service.js';

const EXPORT_COLUMNS = {
  grantedAt: { header: 'Granted', type: 'timestamp' },
  serial: 'Serial number',
  materialNumber: 'Material number',
  productName: 'Product',
  installDate: { header: 'Installed', type: 'date' },
  extraYears: 'Extra years',
  consumerName: 'Consumer',
  consumerEmail: 'E-mail address',
  companyName: 'Company',
  state: { header: 'State', labels: { granted: 'Granted', voided: 'Voided' } },
  voidedAt: { header: 'Voided', type: 'timestamp' },
  voidReason: 'Reason',
};

@Injectable()
@Dependencies(
  Clock,
  Database,
  XlsxWriter,
  CompaniesService,
  NotificationsService,
  WarrantyCertificatesService,
  WarrantiesRepository,
)
export class AdminWarrantiesService {
  constructor(
    clock,
    database,
    xlsxWriter,
    companiesService,
    notificationsService,
    certificatesService,
    warrantiesRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.xlsxWriter = xlsxWriter;
    this.companiesService = companiesService;
    this.notificationsService = notificationsService;
    this.certificatesService = certificatesService;
    this.warrantiesRepository = warrantiesRepository;
  }

  async listWarranties(query) {
    const page = await this.warrantiesRepository.listWarranties(this.database, query);
    return {
      ...page,
      items: page.items.map((row) => this.certificatesService.addCertificateAccess(row)),
    };
  }

  async exportWarranties(filter) {
    const warranties = await this.warrantiesRepository.listAllWarranties(this.database, filter);
    const rows = warranties.map(({ product, ...warranty }) => ({
      ...warranty,
      materialNumber: product.materialNumber,
      productName: formatProductName(product),
    }));
    return this.xlsxWriter.createFile('warranty-extensions', EXPORT_COLUMNS, rows);
  }

  async getWarranty(warrantyId) {
    return this.certificatesService.addCertificateAccess(
      await this.getWarrantyRow(this.database, warrantyId),
    );
  }

  /** Frees the serial and the company's allowance. A repeat has no effect. */
  async voidWarranty(warrantyId, { reason }) {
    const { companyId } = await this.getWarrantyRow(this.database, warrantyId);
    await this.database.runInTransaction(async (transaction) => {
      const company = await this.companiesService.getCompanyForUpdate(transaction, companyId);
      const warranty = await this.getWarrantyRow(transaction, warrantyId);
      if (warranty.state === 'voided') {
        return;
      }

      const wasMailQueued = await this.certificatesService.deleteCertificate(transaction, warranty);
      await this.warrantiesRepository.voidWarranty(
        transaction,
        warrantyId,
        reason,
        this.clock.getCurrentTime(),
      );
      if (wasMailQueued) {
        await this.certificatesService.replaceConfirmation(
          transaction,
          warranty.latestMailId,
          company,
        );
      }
      await this.certificatesService.enqueueCancellation(transaction, warrantyId, company);
      await this.notificationsService.notifyCompany(transaction, companyId, ['owner'], {
        type: 'warrantyVoided',
        subjectId: warrantyId,
        params: { serial: warranty.serial },
      });
    });
    return this.getWarranty(warrantyId);
  }

  async getWarrantyRow(executor, warrantyId) {
    const warranty = await this.warrantiesRepository.findWarranty(executor, warrantyId);
    return requireFound(warranty, `warrantyId ${warrantyId}`);
  }
}
