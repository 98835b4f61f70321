import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { WarrantiesRepository } from './warranties.repository.js';
import { WarrantyCertificatesService } from './warranty-certificates.service.js';

@Injectable()
@Dependencies(
  Clock,
  Database,
  CompaniesService,
  NotificationsService,
  WarrantyCertificatesService,
  WarrantiesRepository,
)
export class AdminWarrantiesService {
  constructor(
    clock,
    database,
    companiesService,
    notificationsService,
    certificatesService,
    warrantiesRepository,
  ) {
    this.clock = clock;
    this.database = database;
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
