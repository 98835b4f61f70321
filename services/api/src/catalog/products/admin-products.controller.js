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
import {
  adminCategoryListQuerySchema,
  adminCategoryListSchema,
  adminProductListQuerySchema,
  adminProductListSchema,
  adminProductSchema,
  productChangesSchema,
  productInputSchema,
} from './admin-products.schemas.js';
import { AdminProductsService } from './admin-products.service.js';
import { MaterialKey } from './catalog-params.js';
import { PRODUCT_SUBJECT } from './products.audit.js';

@Controller('admin')
@Dependencies(AdminProductsService)
export class AdminProductsController {
  constructor(adminProductsService) {
    this.adminProductsService = adminProductsService;
  }

  @Get('products')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminProductListSchema)
  @Bind(Query({ schema: adminProductListQuerySchema }))
  listProducts(query) {
    return this.adminProductsService.listProducts(query);
  }

  @Get('product-categories')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminCategoryListSchema)
  @Bind(Query({ schema: adminCategoryListQuerySchema }))
  listCategories(query) {
    return this.adminProductsService.listCategories(query);
  }

  @Get('products/:materialNumber')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminProductSchema)
  @Bind(MaterialKey())
  getProduct(materialKey) {
    return this.adminProductsService.getProduct(materialKey);
  }

  @Post('products')
  @RequireStaffRole('editor')
  @Audit('createProduct', PRODUCT_SUBJECT)
  @ResponseSchema(201, adminProductSchema)
  @Bind(Body({ schema: productInputSchema }), IdempotencyKey())
  createProduct(fields, idempotencyKey) {
    return this.adminProductsService.createProduct(fields, idempotencyKey);
  }

  @Patch('products/:materialNumber')
  @RequireStaffRole('editor')
  @Audit('updateProduct', PRODUCT_SUBJECT)
  @ResponseSchema(200, adminProductSchema)
  @Bind(MaterialKey(), Body({ schema: productChangesSchema }))
  updateProduct(materialKey, changes) {
    return this.adminProductsService.updateProduct(materialKey, changes);
  }

  @Delete('products/:materialNumber')
  @RequireStaffRole('editor')
  @Audit('deleteProduct', PRODUCT_SUBJECT)
  @EmptyResponse()
  @Bind(MaterialKey())
  deleteProduct(materialKey) {
    return this.adminProductsService.deleteProduct(materialKey);
  }
}
