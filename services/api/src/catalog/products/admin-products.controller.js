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

@Controller('admin')
@Dependencies(AdminProductsService)
export class AdminProductsController {
  constructor(adminProductsService) {
    this.adminProductsService = adminProductsService;
  }

  @Get('products')
  @RequireAdministrator()
  @ResponseSchema(200, adminProductListSchema)
  @Bind(Query({ schema: adminProductListQuerySchema }))
  listProducts(query) {
    return this.adminProductsService.listProducts(query);
  }

  @Get('product-categories')
  @RequireAdministrator()
  @ResponseSchema(200, adminCategoryListSchema)
  @Bind(Query({ schema: adminCategoryListQuerySchema }))
  listCategories(query) {
    return this.adminProductsService.listCategories(query);
  }

  @Get('products/:materialNumber')
  @RequireAdministrator()
  @ResponseSchema(200, adminProductSchema)
  @Bind(MaterialKey())
  getProduct(materialKey) {
    return this.adminProductsService.getProduct(materialKey);
  }

  @Post('products')
  @RequireAdministrator()
  @ResponseSchema(201, adminProductSchema)
  @Bind(Body({ schema: productInputSchema }))
  createProduct(fields) {
    return this.adminProductsService.createProduct(fields);
  }

  @Patch('products/:materialNumber')
  @RequireAdministrator()
  @ResponseSchema(200, adminProductSchema)
  @Bind(MaterialKey(), Body({ schema: productChangesSchema }))
  updateProduct(materialKey, changes) {
    return this.adminProductsService.updateProduct(materialKey, changes);
  }

  @Delete('products/:materialNumber')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(MaterialKey())
  deleteProduct(materialKey) {
    return this.adminProductsService.deleteProduct(materialKey);
  }
}
