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
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import {
  productLineChangesSchema,
  productLineInputSchema,
  productLineListQuerySchema,
  productLineListSchema,
  productLineSchema,
} from './product-lines.schemas.js';
import { ProductLinesService } from './product-lines.service.js';

const PRODUCT_LINE_SUBJECT = {
  resource: 'product-lines',
  tableName: 'product_lines',
  nameSql: 'name',
};

@Controller('admin/product-lines')
@Dependencies(ProductLinesService)
export class AdminProductLinesController {
  constructor(productLinesService) {
    this.productLinesService = productLinesService;
  }

  @Get()
  @RequireStaffRole('editor', 'service')
  @ResponseSchema(200, productLineListSchema)
  @Bind(Query({ schema: productLineListQuerySchema }))
  listProductLines(query) {
    return this.productLinesService.listProductLines(query);
  }

  @Get(':id')
  @RequireStaffRole('editor', 'service')
  @ResponseSchema(200, productLineSchema)
  @Bind(Param('id', { schema: idSchema }))
  getProductLine(productLineId) {
    return this.productLinesService.getProductLine(productLineId);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createProductLine', PRODUCT_LINE_SUBJECT)
  @ResponseSchema(201, productLineSchema)
  @Bind(Body({ schema: productLineInputSchema }), IdempotencyKey())
  createProductLine(fields, idempotencyKey) {
    return this.productLinesService.createProductLine(fields, idempotencyKey);
  }

  @Patch(':id')
  @RequireStaffRole('editor')
  @Audit('updateProductLine', PRODUCT_LINE_SUBJECT)
  @ResponseSchema(200, productLineSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: productLineChangesSchema }))
  updateProductLine(productLineId, changes) {
    return this.productLinesService.updateProductLine(productLineId, changes);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('deleteProductLine', PRODUCT_LINE_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteProductLine(productLineId) {
    return this.productLinesService.deleteProductLine(productLineId);
  }
}
