import { Bind, Body, Controller, Dependencies, Get, Param, Post } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { statusSummarySchema, statusCorrectionSchema } from './status.schemas.js';
import { StatusService } from './status.service.js';

@Controller('admin/companies/:id')
@Dependencies(StatusService)
export class AdminStatusController {
  constructor(statusService) {
    this.statusService = statusService;
  }

  @Get('level')
  @RequireAdministrator()
  @ResponseSchema(200, statusSummarySchema)
  @Bind(Param('id', { schema: idSchema }))
  getStatusSummary(companyId) {
    return this.statusService.getStatusSummary(companyId);
  }

  @Post('status-corrections')
  @RequireAdministrator()
  @ResponseSchema(200, statusSummarySchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: statusCorrectionSchema }))
  correctStatus(companyId, { status }) {
    return this.statusService.correctStatus(companyId, status);
  }
}
