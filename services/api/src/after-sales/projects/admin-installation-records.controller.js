import { Bind, Controller, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { AdminProjectsService } from './admin-projects.service.js';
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
@Dependencies(AdminProjectsService)
export class AdminInstallationRecordsController {
  constructor(projectsService) {
    this.projectsService = projectsService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminRecordListSchema)
  @Bind(Query({ schema: adminRecordListQuerySchema }))
  listRecords(query) {
    return this.projectsService.listRecords(query);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminRecordSchema)
  @Bind(Param('id', { schema: idSchema }))
  getRecord(recordId) {
    return this.projectsService.getRecord(recordId);
  }

  @Post(':id/erase-consumer')
  @RequireStaffRole('service')
  @Audit('eraseConsumer', RECORD_SUBJECT)
  @ResponseSchema(200, adminRecordSchema)
  @Bind(Param('id', { schema: idSchema }))
  eraseConsumer(recordId) {
    return this.projectsService.eraseRecordConsumer(recordId);
  }
}
