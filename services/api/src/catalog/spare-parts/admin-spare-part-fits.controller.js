import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { MaterialKey, PartKey } from '../products/catalog-params.js';
import { PRODUCT_SUBJECT } from '../products/products.audit.js';
import {
  changedFitSchema,
  fitInputSchema,
  fitListQuerySchema,
  fitListSchema,
  placementInputSchema,
} from './spare-part-fits.schemas.js';
import { SparePartFitsService } from './spare-part-fits.service.js';

const FIT_SUBJECT = { ...PRODUCT_SUBJECT, resource: 'spare-parts' };

@Controller('admin')
@Dependencies(SparePartFitsService)
export class AdminSparePartFitsController {
  constructor(sparePartFitsService) {
    this.sparePartFitsService = sparePartFitsService;
  }

  @Get('spare-part-fits')
  @RequireStaffRole('editor')
  @ResponseSchema(200, fitListSchema)
  @Bind(Query({ schema: fitListQuerySchema }))
  listFits(query) {
    return this.sparePartFitsService.listFits(query);
  }

  @Put('spare-parts/:partNumber/products/:materialNumber')
  @RequireStaffRole('editor')
  @Audit('setFit', FIT_SUBJECT)
  @ResponseSchema(200, changedFitSchema)
  @Bind(PartKey(), MaterialKey(), Body({ schema: fitInputSchema }))
  setFit(partKey, materialKey, fields) {
    return this.sparePartFitsService.setFit(partKey, materialKey, fields);
  }

  @Post('spare-parts/:partNumber/products/:materialNumber/placements')
  @RequireStaffRole('editor')
  @Audit('setFit', FIT_SUBJECT)
  @ResponseSchema(200, changedFitSchema)
  @Bind(PartKey(), MaterialKey(), Body({ schema: placementInputSchema }))
  addPlacement(partKey, materialKey, placement) {
    return this.sparePartFitsService.addPlacement(partKey, materialKey, placement);
  }

  @Delete('spare-parts/:partNumber/products/:materialNumber')
  @RequireStaffRole('editor')
  @Audit('deleteFit', FIT_SUBJECT)
  @EmptyResponse()
  @Bind(PartKey(), MaterialKey())
  deleteFit(partKey, materialKey) {
    return this.sparePartFitsService.deleteFit(partKey, materialKey);
  }
}
