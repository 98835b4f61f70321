import { Bind, Body, Controller, Dependencies, Get, Param, Post } from '@nestjs/common';
import { COMPANY_SUBJECT } from '../../accounts/companies/companies.audit.js';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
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
  @RequireStaffRole('service')
  @ResponseSchema(200, statusSummarySchema)
  @Bind(Param('id', { schema: idSchema }))
  getStatusSummary(companyId) {
    return this.statusService.getStatusSummary(companyId);
  }

  @Post('status-corrections')
  @RequireStaffRole('service')
  @Audit('correctStatus', COMPANY_SUBJECT)
  @ResponseSchema(200, statusSummarySchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: statusCorrectionSchema }))
  correctStatus(companyId, { status }) {
    return this.statusService.correctStatus(companyId, status);
  }
}
