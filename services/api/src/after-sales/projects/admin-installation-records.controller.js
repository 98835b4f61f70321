import { Bind, Controller, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { AdminInstallationRecordsService } from './admin-installation-records.service.js';
import {
  adminRecordListQuerySchema,
  adminRecordListSchema,
  adminRecordSchema,
} from './installation-records.schemas.js';

@Controller('admin/installation-records')
@Dependencies(AdminInstallationRecordsService)
export class AdminInstallationRecordsController {
  constructor(recordsService) {
    this.recordsService = recordsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminRecordListSchema)
  @Bind(Query({ schema: adminRecordListQuerySchema }))
  listRecords(query) {
    return this.recordsService.listRecords(query);
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminRecordSchema)
  @Bind(Param('id', { schema: idSchema }))
  getRecord(recordId) {
    return this.recordsService.getRecord(recordId);
  }

  @Post(':id/erase-consumer')
  @RequireAdministrator()
  @ResponseSchema(200, adminRecordSchema)
  @Bind(Param('id', { schema: idSchema }))
  eraseConsumer(recordId) {
    return this.recordsService.eraseConsumer(recordId);
  }
}
