import path from 'node:path';
import { Global, Module } from '@nestjs/common';
import { MultipartModule } from '@nestjs/platform-fastify/multipart';
import { AccessModule } from './access/access.module.js';
import { AuditLogModule } from './audit-log/audit-log.module.js';
import { Clock } from './common/clock.js';
import { DomainEvents } from './common/domain-events.js';
import { LOGGER } from './common/logger.js';
import { CONFIG } from './config/config.js';
import { createDatabase, Database } from './database/database.js';
import { FileStorage, UPLOAD_DIRECTORY_NAME } from './files/file-storage.js';
import { FilesController } from './files/files.controller.js';
import { HealthController } from './health/health.controller.js';
import { IdempotencyRepository } from './idempotency/idempotency.repository.js';
import { IdempotencyService } from './idempotency/idempotency.service.js';
import { JobQueue } from './jobs/job-queue.js';
import { JobRecovery } from './jobs/job-recovery.js';
import { FailedMailsModule } from './mail/failed-mails.module.js';
import { MailRepository } from './mail/mail.repository.js';
import { MailService } from './mail/mail.service.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { DailyQuotas } from './quotas/daily-quotas.js';
import { DailyQuotasRepository } from './quotas/daily-quotas.repository.js';
import { ProgramSettingsModule } from './settings/program-settings.module.js';
import { XlsxWriter } from './spreadsheets/xlsx-writer.js';

/** The providers that every feature can inject without importing a module. */
@Global()
@Module({})
export class InfrastructureModule {
  static register({ config, clock, logger }) {
    const multipartModule = MultipartModule.registerAsync({
      useFactory: () => ({
        dest: path.join(config.storageDirectory, UPLOAD_DIRECTORY_NAME),
        defParamCharset: 'utf8',
      }),
    });
    const sharedProviders = [
      { provide: CONFIG, useFactory: () => config },
      { provide: LOGGER, useFactory: () => logger },
      { provide: Clock, useFactory: () => clock },
      { provide: Database, useFactory: () => createDatabase(config, logger) },
      DailyQuotas,
      DomainEvents,
      FileStorage,
      IdempotencyService,
      JobQueue,
      MailService,
      XlsxWriter,
    ];
    return {
      module: InfrastructureModule,
      imports: [
        multipartModule,
        AccessModule,
        AuditLogModule,
        FailedMailsModule,
        NotificationsModule,
        ProgramSettingsModule,
      ],
      controllers: [FilesController, HealthController],
      providers: [
        ...sharedProviders,
        DailyQuotasRepository,
        IdempotencyRepository,
        JobRecovery,
        MailRepository,
      ],
      exports: [...sharedProviders, multipartModule],
    };
  }
}
