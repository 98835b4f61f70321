import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { AdminCatalogFilesController } from './admin-catalog-files.controller.js';
import { AdminExplodedDrawingsController } from './admin-exploded-drawings.controller.js';
import { AdminFileMatchesController } from './admin-file-matches.controller.js';
import { CatalogFilesRepository } from './catalog-files.repository.js';
import { CatalogFilesService } from './catalog-files.service.js';
import { ExplodedDrawingsRepository } from './exploded-drawings.repository.js';
import { ExplodedDrawingsService } from './exploded-drawings.service.js';
import { FileMatchesRepository } from './file-matches.repository.js';
import { FileMatchesService } from './file-matches.service.js';
import { ThumbnailsController } from './thumbnails.controller.js';
import { ThumbnailsService } from './thumbnails.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [
    AdminCatalogFilesController,
    AdminExplodedDrawingsController,
    AdminFileMatchesController,
    ThumbnailsController,
  ],
  providers: [
    CatalogFilesService,
    CatalogFilesRepository,
    ExplodedDrawingsService,
    ExplodedDrawingsRepository,
    FileMatchesService,
    FileMatchesRepository,
    ThumbnailsService,
  ],
})
export class MediaModule {}
