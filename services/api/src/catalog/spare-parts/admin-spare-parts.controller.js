import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { PartKey } from '../products/catalog-params.js';
import {
  adminSparePartListQuerySchema,
  adminSparePartListSchema,
  adminSparePartSchema,
  sparePartChangesSchema,
  sparePartInputSchema,
} from './admin-spare-parts.schemas.js';
import { AdminSparePartsService } from './admin-spare-parts.service.js';
import { SPARE_PART_SUBJECT } from './spare-parts.audit.js';

@Controller('admin/spare-parts')
@Dependencies(AdminSparePartsService)
export class AdminSparePartsController {
  constructor(adminSparePartsService) {
    this.adminSparePartsService = adminSparePartsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminSparePartListSchema)
  @Bind(Query({ schema: adminSparePartListQuerySchema }))
  listSpareParts(query) {
    return this.adminSparePartsService.listSpareParts(query);
  }

  @Get(':partNumber')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminSparePartSchema)
  @Bind(PartKey())
  getSparePart(partKey) {
    return this.adminSparePartsService.getSparePart(partKey);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createSparePart', SPARE_PART_SUBJECT)
  @ResponseSchema(201, adminSparePartSchema)
  @Bind(Body({ schema: sparePartInputSchema }), IdempotencyKey())
  createSparePart(fields, idempotencyKey) {
    return this.adminSparePartsService.createSparePart(fields, idempotencyKey);
  }

  @Patch(':partNumber')
  @RequireStaffRole('editor')
  @Audit('updateSparePart', SPARE_PART_SUBJECT)
  @ResponseSchema(200, adminSparePartSchema)
  @Bind(PartKey(), Body({ schema: sparePartChangesSchema }))
  updateSparePart(partKey, changes) {
    return this.adminSparePartsService.updateSparePart(partKey, changes);
  }

  @Delete(':partNumber')
  @RequireStaffRole('editor')
  @Audit('deleteSparePart', SPARE_PART_SUBJECT)
  @EmptyResponse()
  @Bind(PartKey())
  deleteSparePart(partKey) {
    return this.adminSparePartsService.deleteSparePart(partKey);
  }
}
