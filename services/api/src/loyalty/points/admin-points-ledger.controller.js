import { Bind, Body, Controller, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { COMPANY_SUBJECT } from '../../accounts/companies/companies.audit.js';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { PointsAdjustmentsService } from './points-adjustments.service.js';
import { PointsHistoryService } from './points-history.service.js';
import {
  adminPointsEntryListQuerySchema,
  adminPointsEntryListSchema,
  pointsAdjustmentInputSchema,
  pointsAdjustmentSchema,
} from './points-ledger.schemas.js';

@Controller('admin')
@Dependencies(PointsAdjustmentsService, PointsHistoryService)
export class AdminPointsLedgerController {
  constructor(pointsAdjustmentsService, pointsHistoryService) {
    this.pointsAdjustmentsService = pointsAdjustmentsService;
    this.pointsHistoryService = pointsHistoryService;
  }

  @Get('points-entries')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminPointsEntryListSchema)
  @Bind(Query({ schema: adminPointsEntryListQuerySchema }))
  listEntries(query) {
    return this.pointsHistoryService.listEntriesForAdministrator(query);
  }

  @Post('companies/:id/points-adjustments')
  @RequireStaffRole('service')
  @Audit('adjustPoints', COMPANY_SUBJECT)
  @ResponseSchema(201, pointsAdjustmentSchema)
  @Bind(
    Param('id', { schema: idSchema }),
    Body({ schema: pointsAdjustmentInputSchema }),
    IdempotencyKey(),
  )
  adjustPoints(companyId, adjustment, idempotencyKey) {
    return this.pointsAdjustmentsService.adjustPoints(companyId, adjustment, idempotencyKey);
  }
}
