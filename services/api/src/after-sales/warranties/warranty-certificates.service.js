import { readFile } from 'node:fs/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError } from '../../infrastructure/common/errors.js';
import { CONFIG } from '../../infrastructure/config/config.js';
import { renderCertificatePdf } from '../../infrastructure/files/certificate-pdf.js';
import { FileStorage, Visibility } from '../../infrastructure/files/file-storage.js';
import { MailService } from '../../infrastructure/mail/mail.service.js';
import { WarrantiesRepository } from './warranties.repository.js';
import {
  createCancellationMail,
  createCertificateContent,
  createConfirmationMail,
} from './warranty-documents.js';

const MAX_RESEND_COUNT = 3;

function createUnavailableError({ id }) {
  return new ConflictError(
    'WARRANTY_CERTIFICATE_UNAVAILABLE',
    `warrantyId ${id} is voided, or its consumer has been erased`,
  );
}

/** The consumer's certificate file, and the mails about it. */
@Injectable()
@Dependencies(CONFIG, Clock, DomainEvents, FileStorage, MailService, WarrantiesRepository)
export class WarrantyCertificatesService {
  constructor(config, clock, domainEvents, fileStorage, mailService, warrantiesRepository) {
    this.config = config;
    this.clock = clock;
    this.domainEvents = domainEvents;
    this.fileStorage = fileStorage;
    this.mailService = mailService;
    this.warrantiesRepository = warrantiesRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(DomainEvent.CONSUMER_ERASING, (transaction, { email }) =>
      this.eraseConsumer(transaction, email),
    );
  }

  addCertificateAccess(warranty) {
    const { certificateUrl, resendCount } = warranty;
    return {
      ...warranty,
      certificateUrl: certificateUrl && this.fileStorage.signUrl(certificateUrl),
      remainingResendCount: certificateUrl ? MAX_RESEND_COUNT - resendCount : 0,
    };
  }

  async issueCertificate(transaction, warranty, company) {
    const pdf = await renderCertificatePdf({
      ...createCertificateContent(warranty, company, this.clock.getCurrentDate()),
      manufacturerName: this.config.manufacturerName,
      issuedAt: warranty.grantedAt,
    });
    const certificateUrl = await this.fileStorage.saveBuffer(Visibility.PRIVATE, '.pdf', pdf);
    await this.fileStorage.deleteFilesOnError([certificateUrl], async () => {
      await this.warrantiesRepository.setCertificateUrl(transaction, warranty.id, certificateUrl);
      await this.enqueueConfirmation(transaction, { ...warranty, certificateUrl }, company);
    });
  }

  /** The caller holds the company lock, which keeps `warranty.resendCount` current. */
  async resendCertificate(transaction, warranty, company, consumerEmail) {
    if (!warranty.certificateUrl) {
      throw createUnavailableError(warranty);
    }
    if (warranty.resendCount >= MAX_RESEND_COUNT) {
      throw new ConflictError(
        'RESEND_LIMIT_REACHED',
        `warrantyId ${warranty.id} has reached the limit of ${MAX_RESEND_COUNT} resends`,
      );
    }
    // Consumer erasure takes no company lock. It locks the mail before the warranty, as this does.
    await this.mailService.cancelMail(transaction, warranty.latestMailId);
    if (!(await this.warrantiesRepository.recordResend(transaction, warranty.id, consumerEmail))) {
      throw createUnavailableError(warranty);
    }
    await this.enqueueConfirmation(transaction, { ...warranty, consumerEmail }, company);
  }

  /** Deletes the file, and the latest mail if that is still queued. */
  async deleteCertificate(transaction, { certificateUrl, latestMailId }) {
    await this.mailService.cancelMail(transaction, latestMailId);
    await this.fileStorage.enqueueDeletion(transaction, certificateUrl ? [certificateUrl] : []);
  }

  /** Reads the warranty again under the caller's row lock, since an erasure can precede that. */
  async enqueueCancellation(transaction, warrantyId, company) {
    const warranty = await this.warrantiesRepository.findWarranty(transaction, warrantyId);
    if (warranty.consumerEmail) {
      await this.enqueueMail(transaction, warranty, createCancellationMail(warranty, company));
    }
  }

  async enqueueConfirmation(transaction, warranty, company) {
    const pdf = await readFile(this.fileStorage.getFilePath(warranty.certificateUrl));
    await this.enqueueMail(transaction, warranty, createConfirmationMail(warranty, company, pdf));
  }

  async enqueueMail(transaction, { id }, mail) {
    const mailId = await this.mailService.enqueueMail(transaction, mail);
    await this.warrantiesRepository.setLatestMailId(transaction, id, mailId);
  }

  async eraseConsumer(transaction, email) {
    const warranties = await this.warrantiesRepository.listConsumerWarrantiesForUpdate(
      transaction,
      email,
    );
    for (const warranty of warranties) {
      await this.deleteCertificate(transaction, warranty);
      await this.warrantiesRepository.clearConsumer(transaction, warranty.id);
      await this.domainEvents.publishEvent(transaction, DomainEvent.WARRANTY_CONSUMER_ERASED, {
        companyId: warranty.companyId,
        serial: warranty.serial,
      });
    }
  }
}
