import { Bind, Body, Controller, Dependencies, Get, Param, Patch, Query } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { FulfillmentService } from './fulfillment.service.js';
import {
  adminRedemptionListQuerySchema,
  adminRedemptionListSchema,
  adminRedemptionSchema,
  redemptionExportQuerySchema,
  redemptionResolutionSchema,
} from './redemptions.schemas.js';

@Controller('admin/redemptions')
@Dependencies(FulfillmentService)
export class AdminRedemptionsController {
  constructor(fulfillmentService) {
    this.fulfillmentService = fulfillmentService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminRedemptionListSchema)
  @Bind(Query({ schema: adminRedemptionListQuerySchema }))
  listRedemptions(query) {
    return this.fulfillmentService.listRedemptions(query);
  }

  @Get('export')
  @RequireAdministrator()
  @FileResponse('text/csv')
  @Bind(Query({ schema: redemptionExportQuerySchema }))
  exportRedemptions(filters) {
    return this.fulfillmentService.exportRedemptions(filters);
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminRedemptionSchema)
  @Bind(Param('id', { schema: idSchema }))
  getRedemption(redemptionId) {
    return this.fulfillmentService.getRedemption(redemptionId);
  }

  @Patch(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminRedemptionSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: redemptionResolutionSchema }))
  resolveRedemption(redemptionId, resolution) {
    return this.fulfillmentService.resolveRedemption(redemptionId, resolution);
  }
}
