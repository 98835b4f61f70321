import { Bind, Controller, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { AdminInstallationRecordsService } from './admin-installation-records.service.js';
import {
  adminRecordListQuerySchema,
  adminRecordListSchema,
  adminRecordSchema,
} from './installation-records.schemas.js';

const RECORD_SUBJECT = {
  resource: 'installation-records',
  tableName: 'installation_records',
  nameSql: 'serial',
  hasPersonalData: true,
};

@Controller('admin/installation-records')
@Dependencies(AdminInstallationRecordsService)
export class AdminInstallationRecordsController {
  constructor(recordsService) {
    this.recordsService = recordsService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminRecordListSchema)
  @Bind(Query({ schema: adminRecordListQuerySchema }))
  listRecords(query) {
    return this.recordsService.listRecords(query);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminRecordSchema)
  @Bind(Param('id', { schema: idSchema }))
  getRecord(recordId) {
    return this.recordsService.getRecord(recordId);
  }

  @Post(':id/erase-consumer')
  @RequireStaffRole('service')
  @Audit('eraseConsumer', RECORD_SUBJECT)
  @ResponseSchema(200, adminRecordSchema)
  @Bind(Param('id', { schema: idSchema }))
  eraseConsumer(recordId) {
    return this.recordsService.eraseConsumer(recordId);
  }
}
