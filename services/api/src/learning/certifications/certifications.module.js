import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { ProductLinesModule } from '../product-lines/product-lines.module.js';
import { AdminCertificationsController } from './admin-certifications.controller.js';
import { CertificateFilesService } from './certificate-files.service.js';
import { CertificationsController } from './certifications.controller.js';
import { CertificationsRepository } from './certifications.repository.js';
import { CertificationsService } from './certifications.service.js';
import { DecisionsService } from './decisions.service.js';
import { RenewalRemindersService } from './renewal-reminders.service.js';

@Module({
  imports: [NotificationsModule, ProductLinesModule],
  controllers: [CertificationsController, AdminCertificationsController],
  providers: [
    CertificateFilesService,
    CertificationsService,
    DecisionsService,
    RenewalRemindersService,
    CertificationsRepository,
  ],
  exports: [CertificationsService],
})
export class CertificationsModule {}
