import { Bind, Body, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { MaterialKey } from '../products/catalog-params.js';
import { PRODUCT_SUBJECT } from '../products/products.audit.js';
import {
  adminExplodedDrawingSchema,
  explodedDrawingInputSchema,
} from './exploded-drawings.schemas.js';
import { ExplodedDrawingsService } from './exploded-drawings.service.js';

@Controller('admin/products/:materialNumber/exploded-drawing')
@Dependencies(ExplodedDrawingsService)
export class AdminExplodedDrawingsController {
  constructor(explodedDrawingsService) {
    this.explodedDrawingsService = explodedDrawingsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminExplodedDrawingSchema)
  @Bind(MaterialKey())
  getExplodedDrawing(materialKey) {
    return this.explodedDrawingsService.getExplodedDrawing(materialKey);
  }

  @Put()
  @RequireStaffRole('editor')
  @Audit('setExplodedDrawing', PRODUCT_SUBJECT)
  @ResponseSchema(200, adminExplodedDrawingSchema)
  @Bind(MaterialKey(), Body({ schema: explodedDrawingInputSchema }))
  setExplodedDrawing(materialKey, fields) {
    return this.explodedDrawingsService.setExplodedDrawing(materialKey, fields);
  }
}
