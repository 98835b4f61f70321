import { Bind, Body, Controller, Dependencies, Get, Param, Patch, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { XLSX_CONTENT_TYPE } from '../../infrastructure/spreadsheets/xlsx-writer.js';
import { FulfillmentService } from './fulfillment.service.js';
import {
  adminRedemptionListQuerySchema,
  adminRedemptionListSchema,
  adminRedemptionSchema,
  redemptionExportQuerySchema,
  redemptionResolutionSchema,
} from './redemptions.schemas.js';

const REDEMPTION_SUBJECT = {
  resource: 'redemptions',
  tableName: 'redemptions',
  nameSql: "reward_title || ' for ' || (SELECT name FROM companies WHERE id = company_id)",
  hasPersonalData: true,
};

@Controller('admin/redemptions')
@Dependencies(FulfillmentService)
export class AdminRedemptionsController {
  constructor(fulfillmentService) {
    this.fulfillmentService = fulfillmentService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminRedemptionListSchema)
  @Bind(Query({ schema: adminRedemptionListQuerySchema }))
  listRedemptions(query) {
    return this.fulfillmentService.listRedemptions(query);
  }

  @Get('export')
  @RequireStaffRole('service')
  @FileResponse(XLSX_CONTENT_TYPE)
  @Bind(Query({ schema: redemptionExportQuerySchema }))
  exportRedemptions(filters) {
    return this.fulfillmentService.exportRedemptions(filters);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminRedemptionSchema)
  @Bind(Param('id', { schema: idSchema }))
  getRedemption(redemptionId) {
    return this.fulfillmentService.getRedemption(redemptionId);
  }

  @Patch(':id')
  @RequireStaffRole('service')
  @Audit('resolveRedemption', REDEMPTION_SUBJECT)
  @ResponseSchema(200, adminRedemptionSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: redemptionResolutionSchema }))
  resolveRedemption(redemptionId, resolution) {
    return this.fulfillmentService.resolveRedemption(redemptionId, resolution);
  }
}
