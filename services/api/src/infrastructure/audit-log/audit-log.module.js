import { Global, Module } from '@nestjs/common';
import { AdminAuditLogController } from './admin-audit-log.controller.js';
import { AuditLogRepository } from './audit-log.repository.js';
import { AuditLogService } from './audit-log.service.js';

/** Global, since every module with a back-office route instantiates `AuditInterceptor`. */
@Global()
@Module({
  controllers: [AdminAuditLogController],
  providers: [AuditLogService, AuditLogRepository],
  exports: [AuditLogService],
})
export class AuditLogModule {}
