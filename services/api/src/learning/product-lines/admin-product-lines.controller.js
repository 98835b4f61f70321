import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import {
  productLineChangesSchema,
  productLineInputSchema,
  productLineListQuerySchema,
  productLineListSchema,
  productLineSchema,
} from './product-lines.schemas.js';
import { ProductLinesService } from './product-lines.service.js';

@Controller('admin/product-lines')
@Dependencies(ProductLinesService)
export class AdminProductLinesController {
  constructor(productLinesService) {
    this.productLinesService = productLinesService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, productLineListSchema)
  @Bind(Query({ schema: productLineListQuerySchema }))
  listProductLines(query) {
    return this.productLinesService.listProductLines(query);
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, productLineSchema)
  @Bind(Param('id', { schema: idSchema }))
  getProductLine(productLineId) {
    return this.productLinesService.getProductLine(productLineId);
  }

  @Post()
  @RequireAdministrator()
  @ResponseSchema(201, productLineSchema)
  @Bind(Body({ schema: productLineInputSchema }))
  createProductLine(fields) {
    return this.productLinesService.createProductLine(fields);
  }

  @Patch(':id')
  @RequireAdministrator()
  @ResponseSchema(200, productLineSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: productLineChangesSchema }))
  updateProductLine(productLineId, changes) {
    return this.productLinesService.updateProductLine(productLineId, changes);
  }

  @Delete(':id')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteProductLine(productLineId) {
    return this.productLinesService.deleteProductLine(productLineId);
  }
}
