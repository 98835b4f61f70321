import { Module } from '@nestjs/common';
import { SearchModule } from '../search/search.module.js';
import { CatalogSnapshotController } from './catalog-snapshot.controller.js';
import { CatalogSnapshotRepository } from './catalog-snapshot.repository.js';
import { CatalogSnapshotService } from './catalog-snapshot.service.js';
import { ProductVersionsController } from './product-versions.controller.js';
import { ProductVersionsRepository } from './product-versions.repository.js';
import { ProductVersionsService } from './product-versions.service.js';

@Module({
  imports: [SearchModule],
  controllers: [CatalogSnapshotController, ProductVersionsController],
  providers: [
    CatalogSnapshotService,
    CatalogSnapshotRepository,
    ProductVersionsService,
    ProductVersionsRepository,
  ],
})
export class SnapshotModule {}
