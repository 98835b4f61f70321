import { Dependencies, Injectable } from '@nestjs/common';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { CONFIG } from '../../infrastructure/config/config.js';
import { renderCertificatePdf } from '../../infrastructure/files/certificate-pdf.js';
import { FileStorage, Visibility } from '../../infrastructure/files/file-storage.js';
import { CertificationsRepository } from './certifications.repository.js';
import { createCertificateContent } from './certifications.texts.js';

/** Stores, signs and erases the PDF of an approved certification. */
@Injectable()
@Dependencies(CONFIG, DomainEvents, FileStorage, CertificationsRepository)
export class CertificateFilesService {
  constructor(config, domainEvents, fileStorage, certificationsRepository) {
    this.config = config;
    this.domainEvents = domainEvents;
    this.fileStorage = fileStorage;
    this.certificationsRepository = certificationsRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(
      DomainEvent.USER_ERASING,
      async (transaction, { userId }) => {
        const fileUrls = await this.certificationsRepository.listFileUrls(transaction, userId);
        await this.fileStorage.enqueueDeletion(transaction, fileUrls);
      },
    );
  }

  /** Stores the PDF, and deletes it again if `storeReferences({fileUrl, pdf})` fails. */
  async storeCertificate(certification, storeReferences) {
    const pdf = await renderCertificatePdf(
      createCertificateContent(certification, this.config.manufacturerName),
    );
    const fileUrl = await this.fileStorage.saveBuffer(Visibility.PRIVATE, '.pdf', pdf);
    await this.fileStorage.deleteFilesOnError([fileUrl], () => storeReferences({ fileUrl, pdf }));
  }

  addCertificateUrl(certification) {
    const { state, fileUrl } = certification;
    const certificateUrl = state === 'approved' ? this.fileStorage.signUrl(fileUrl) : null;
    return { ...certification, certificateUrl };
  }
}
