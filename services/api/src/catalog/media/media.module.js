import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { SparePartsModule } from '../spare-parts/spare-parts.module.js';
import { AdminCatalogFilesController } from './admin-catalog-files.controller.js';
import { AdminExplodedDrawingsController } from './admin-exploded-drawings.controller.js';
import { AdminFileMatchesController } from './admin-file-matches.controller.js';
import { AdminImportedFilesController } from './admin-imported-files.controller.js';
import { CatalogFileStore } from './catalog-file-store.js';
import { CatalogFilesRepository } from './catalog-files.repository.js';
import { CatalogFilesService } from './catalog-files.service.js';
import { ExplodedDrawingsRepository } from './exploded-drawings.repository.js';
import { ExplodedDrawingsService } from './exploded-drawings.service.js';
import { FileDownloadsService } from './file-downloads.service.js';
import { FileMatchesRepository } from './file-matches.repository.js';
import { FileMatchesService } from './file-matches.service.js';
import { FileReferencesRepository } from './file-references.repository.js';
import { FileReferencesService } from './file-references.service.js';
import { ImportedFilesRepository } from './imported-files.repository.js';
import { ImportedFilesService } from './imported-files.service.js';
import { ThumbnailsController } from './thumbnails.controller.js';
import { ThumbnailsService } from './thumbnails.service.js';

@Module({
  imports: [ProductsModule, SparePartsModule],
  controllers: [
    AdminCatalogFilesController,
    AdminExplodedDrawingsController,
    AdminFileMatchesController,
    AdminImportedFilesController,
    ThumbnailsController,
  ],
  providers: [
    CatalogFileStore,
    CatalogFilesService,
    CatalogFilesRepository,
    ExplodedDrawingsService,
    ExplodedDrawingsRepository,
    FileMatchesService,
    FileMatchesRepository,
    FileDownloadsService,
    FileReferencesService,
    FileReferencesRepository,
    ImportedFilesService,
    ImportedFilesRepository,
    ThumbnailsService,
  ],
  exports: [ImportedFilesService],
})
export class MediaModule {}
