import { Module } from '@nestjs/common';
import { CatalogChanges } from './catalog-changes.js';
import { ProductsController } from './products.controller.js';
import { ProductsRepository } from './products.repository.js';
import { ProductsService } from './products.service.js';

@Module({
  controllers: [ProductsController],
  providers: [CatalogChanges, ProductsService, ProductsRepository],
  exports: [CatalogChanges, ProductsService],
})
export class ProductsModule {}
