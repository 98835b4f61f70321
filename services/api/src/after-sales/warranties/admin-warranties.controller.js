import { Bind, Body, Controller, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { XLSX_CONTENT_TYPE } from '../../infrastructure/spreadsheets/xlsx-writer.js';
import { AdminWarrantiesService } from './admin-warranties.service.js';
import {
  adminWarrantyListQuerySchema,
  adminWarrantyListSchema,
  adminWarrantySchema,
  voidInputSchema,
  warrantyFilterSchema,
} from './warranties.schemas.js';

const WARRANTY_SUBJECT = {
  resource: 'warranty-extensions',
  tableName: 'warranty_extensions',
  nameSql: 'serial',
  hasPersonalData: true,
};

@Controller('admin/warranty-extensions')
@Dependencies(AdminWarrantiesService)
export class AdminWarrantiesController {
  constructor(warrantiesService) {
    this.warrantiesService = warrantiesService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminWarrantyListSchema)
  @Bind(Query({ schema: adminWarrantyListQuerySchema }))
  listWarranties(query) {
    return this.warrantiesService.listWarranties(query);
  }

  @Get('export')
  @RequireStaffRole('service')
  @FileResponse(XLSX_CONTENT_TYPE)
  @Bind(Query({ schema: warrantyFilterSchema }))
  exportWarranties(filter) {
    return this.warrantiesService.exportWarranties(filter);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminWarrantySchema)
  @Bind(Param('id', { schema: idSchema }))
  getWarranty(warrantyId) {
    return this.warrantiesService.getWarranty(warrantyId);
  }

  @Post(':id/void')
  @RequireStaffRole('service')
  @Audit('voidWarranty', WARRANTY_SUBJECT)
  @ResponseSchema(200, adminWarrantySchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: voidInputSchema }))
  voidWarranty(warrantyId, input) {
    return this.warrantiesService.voidWarranty(warrantyId, input);
  }
}
