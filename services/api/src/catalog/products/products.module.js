import { Module } from '@nestjs/common';
import { AdminProductsController } from './admin-products.controller.js';
import { AdminProductsRepository } from './admin-products.repository.js';
import { AdminProductsService } from './admin-products.service.js';
import { CatalogChanges } from './catalog-changes.js';
import { ProductsController } from './products.controller.js';
import { ProductsRepository } from './products.repository.js';
import { ProductsService } from './products.service.js';

@Module({
  controllers: [ProductsController, AdminProductsController],
  providers: [
    CatalogChanges,
    ProductsService,
    ProductsRepository,
    AdminProductsService,
    AdminProductsRepository,
  ],
  exports: [CatalogChanges, ProductsService],
})
export class ProductsModule {}
