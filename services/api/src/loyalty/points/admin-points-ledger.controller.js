import { Bind, Body, Controller, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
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
  @RequireAdministrator()
  @ResponseSchema(200, adminPointsEntryListSchema)
  @Bind(Query({ schema: adminPointsEntryListQuerySchema }))
  listEntries(query) {
    return this.pointsHistoryService.listEntriesForAdministrator(query);
  }

  @Post('companies/:id/points-adjustments')
  @RequireAdministrator()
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
