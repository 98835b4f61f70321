import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { AdminCatalogFilesController } from './admin-catalog-files.controller.js';
import { CatalogFilesRepository } from './catalog-files.repository.js';
import { CatalogFilesService } from './catalog-files.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [AdminCatalogFilesController],
  providers: [CatalogFilesService, CatalogFilesRepository],
})
export class CatalogFilesModule {}
