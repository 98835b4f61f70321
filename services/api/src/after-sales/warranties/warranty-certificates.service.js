import { readFile } from 'node:fs/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError } from '../../infrastructure/common/errors.js';
import { renderCertificatePdf } from '../../infrastructure/files/certificate-pdf.js';
import { FileStorage, Visibility } from '../../infrastructure/files/file-storage.js';
import { MailService } from '../../infrastructure/mail/mail.service.js';
import { ProgramSettingsService } from '../../infrastructure/settings/program-settings.service.js';
import { WarrantiesRepository } from './warranties.repository.js';
import {
  createCancellationMail,
  createCertificateContent,
  createConfirmationMail,
} from './warranty-documents.js';

const MAX_RESEND_COUNT = 3;

function listIds(warranties) {
  return warranties.map((warranty) => warranty.id);
}

function createUnavailableError({ id }) {
  return new ConflictError(
    'WARRANTY_CERTIFICATE_UNAVAILABLE',
    `warrantyId ${id} is voided, or its consumer has been erased`,
  );
}

/** The consumer's certificate files, and the mails about them. One grant shares one mail. */
@Injectable()
@Dependencies(
  Clock,
  DomainEvents,
  FileStorage,
  MailService,
  ProgramSettingsService,
  WarrantiesRepository,
)
export class WarrantyCertificatesService {
  constructor(
    clock,
    domainEvents,
    fileStorage,
    mailService,
    settingsService,
    warrantiesRepository,
  ) {
    this.clock = clock;
    this.domainEvents = domainEvents;
    this.fileStorage = fileStorage;
    this.mailService = mailService;
    this.settingsService = settingsService;
    this.warrantiesRepository = warrantiesRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(DomainEvent.CONSUMER_ERASING, (transaction, { email }) =>
      this.eraseConsumer(transaction, email),
    );
    this.domainEvents.subscribeToEvent(DomainEvent.MAIL_DELIVERED, (transaction, { mailId }) =>
      this.warrantiesRepository.markMailDelivered(transaction, mailId),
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

  async issueCertificates(transaction, warranties, company) {
    const settings = await this.settingsService.getSettings(transaction);
    const issueDate = this.clock.getCurrentDate();
    const urls = [];
    await this.fileStorage.deleteFilesOnError(urls, async () => {
      for (const warranty of warranties) {
        const pdf = await renderCertificatePdf(
          createCertificateContent(warranty, company, settings, issueDate),
        );
        urls.push(await this.fileStorage.saveBuffer(Visibility.PRIVATE, '.pdf', pdf));
        await this.warrantiesRepository.setCertificateUrl(transaction, warranty.id, urls.at(-1));
      }
      await this.enqueueConfirmation(
        transaction,
        warranties.map((warranty, index) => ({ ...warranty, certificateUrl: urls[index] })),
        company,
      );
    });
  }

  /**
   * Repeats the whole mail of `warranty`, and so corrects the address of each extension in it.
   * The caller holds the company lock, which keeps `warranty.resendCount` current.
   */
  async resendCertificates(transaction, warranty, company, consumerEmail) {
    const { id, certificateUrl, resendCount, latestMailId } = warranty;
    if (!certificateUrl) {
      throw createUnavailableError(warranty);
    }
    if (resendCount >= MAX_RESEND_COUNT) {
      throw new ConflictError(
        'RESEND_LIMIT_REACHED',
        `warrantyId ${id} has reached the limit of ${MAX_RESEND_COUNT} resends`,
      );
    }
    // Consumer erasure takes no company lock. It locks the mail before the warranty, as this does.
    await this.mailService.cancelMail(transaction, latestMailId);
    const warranties = await this.warrantiesRepository.listMailWarrantiesForUpdate(
      transaction,
      latestMailId,
    );
    if (warranties.length === 0) {
      throw createUnavailableError(warranty);
    }
    await this.warrantiesRepository.recordResend(transaction, listIds(warranties), consumerEmail);
    await this.enqueueConfirmation(
      transaction,
      warranties.map((row) => ({ ...row, consumerEmail })),
      company,
    );
  }

  /** Deletes the file, and the latest mail if that is still queued. Returns whether it was. */
  async deleteCertificate(transaction, { certificateUrl, latestMailId }) {
    const cancelledCount = await this.mailService.cancelMail(transaction, latestMailId);
    await this.fileStorage.enqueueDeletion(transaction, certificateUrl ? [certificateUrl] : []);
    return cancelledCount > 0;
  }

  /** Queues the cancelled mail `mailId` again, with those of its certificates that remain. */
  async replaceConfirmation(transaction, mailId, company) {
    const warranties = await this.warrantiesRepository.listMailWarrantiesForUpdate(
      transaction,
      mailId,
    );
    if (warranties.length > 0) {
      await this.enqueueConfirmation(transaction, warranties, company);
    }
  }

  /** Reads the warranty again under the caller's row lock, since an erasure can precede that. */
  async enqueueCancellation(transaction, warrantyId, company) {
    const warranty = await this.warrantiesRepository.findWarranty(transaction, warrantyId);
    if (warranty.consumerEmail) {
      await this.enqueueMail(transaction, [warranty], createCancellationMail(warranty, company));
    }
  }

  async enqueueConfirmation(transaction, warranties, company) {
    const pdfs = await Promise.all(
      warranties.map(({ certificateUrl }) =>
        readFile(this.fileStorage.getFilePath(certificateUrl)),
      ),
    );
    await this.enqueueMail(
      transaction,
      warranties,
      createConfirmationMail(warranties, company, pdfs),
    );
  }

  async enqueueMail(transaction, warranties, mail) {
    const mailId = await this.mailService.enqueueMail(transaction, mail);
    await this.warrantiesRepository.setLatestMailId(transaction, listIds(warranties), mailId);
  }

  async eraseConsumer(transaction, email) {
    const warranties = await this.warrantiesRepository.listConsumerWarrantiesForUpdate(
      transaction,
      email,
    );
    for (const warranty of warranties) {
      await this.deleteCertificate(transaction, warranty);
      await this.warrantiesRepository.clearConsumer(transaction, warranty.id);
    }
    const subscriberCounts = await this.domainEvents.publishEvent(
      transaction,
      DomainEvent.WARRANTY_CONSUMER_ERASED,
      { warranties },
    );
    return Object.assign({ warrantyCount: warranties.length }, ...subscriberCounts);
  }
}
