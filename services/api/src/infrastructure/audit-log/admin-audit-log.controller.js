import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { RequireAdministrator } from '../access/access-policy.js';
import { ResponseSchema } from '../http/route-decorators.js';
import {
  auditEntryListQuerySchema,
  auditEntryListSchema,
  auditResourceListSchema,
} from './audit-log.schemas.js';
import { AuditLogService } from './audit-log.service.js';

@Controller('admin/audit-entries')
@Dependencies(AuditLogService)
export class AdminAuditLogController {
  constructor(auditLogService) {
    this.auditLogService = auditLogService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, auditEntryListSchema)
  @Bind(Query({ schema: auditEntryListQuerySchema }))
  listEntries(query) {
    return this.auditLogService.listEntries(query);
  }

  @Get('resources')
  @RequireAdministrator()
  @ResponseSchema(200, auditResourceListSchema)
  listResources() {
    return this.auditLogService.listResources();
  }
}
