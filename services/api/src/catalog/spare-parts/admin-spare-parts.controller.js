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
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { PartKey } from '../products/catalog-params.js';
import {
  adminSparePartListQuerySchema,
  adminSparePartListSchema,
  adminSparePartSchema,
  sparePartChangesSchema,
  sparePartInputSchema,
} from './admin-spare-parts.schemas.js';
import { AdminSparePartsService } from './admin-spare-parts.service.js';

@Controller('admin/spare-parts')
@Dependencies(AdminSparePartsService)
export class AdminSparePartsController {
  constructor(adminSparePartsService) {
    this.adminSparePartsService = adminSparePartsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminSparePartListSchema)
  @Bind(Query({ schema: adminSparePartListQuerySchema }))
  listSpareParts(query) {
    return this.adminSparePartsService.listSpareParts(query);
  }

  @Get(':partNumber')
  @RequireAdministrator()
  @ResponseSchema(200, adminSparePartSchema)
  @Bind(PartKey())
  getSparePart(partKey) {
    return this.adminSparePartsService.getSparePart(partKey);
  }

  @Post()
  @RequireAdministrator()
  @ResponseSchema(201, adminSparePartSchema)
  @Bind(Body({ schema: sparePartInputSchema }))
  createSparePart(fields) {
    return this.adminSparePartsService.createSparePart(fields);
  }

  @Patch(':partNumber')
  @RequireAdministrator()
  @ResponseSchema(200, adminSparePartSchema)
  @Bind(PartKey(), Body({ schema: sparePartChangesSchema }))
  updateSparePart(partKey, changes) {
    return this.adminSparePartsService.updateSparePart(partKey, changes);
  }

  @Delete(':partNumber')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(PartKey())
  deleteSparePart(partKey) {
    return this.adminSparePartsService.deleteSparePart(partKey);
  }
}
