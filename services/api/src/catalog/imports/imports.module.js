import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { ProductImporter } from '../products/product-importer.js';
import { ProductsModule } from '../products/products.module.js';
import { SerialImporter } from '../serials/serial-importer.js';
import { SparePartImporter } from '../spare-parts/spare-part-importer.js';
import { AdminImportKeysController } from './admin-import-keys.controller.js';
import { AdminImportMappingsController } from './admin-import-mappings.controller.js';
import { AdminImportPreviewsController } from './admin-import-previews.controller.js';
import { AdminImportRunsController } from './admin-import-runs.controller.js';
import { AdminImportTemplatesController } from './admin-import-templates.controller.js';
import { AdminImportsController } from './admin-imports.controller.js';
import { ImportKeysRepository } from './import-keys.repository.js';
import { ImportKeysService } from './import-keys.service.js';
import { ImportMappingsRepository } from './import-mappings.repository.js';
import { ImportMappingsService } from './import-mappings.service.js';
import { ImportPreviewsService } from './import-previews.service.js';
import { ImportRunsRepository } from './import-runs.repository.js';
import { ImportRunsService } from './import-runs.service.js';
import { Importers } from './importers.js';
import { ImportsService } from './imports.service.js';

@Module({
  imports: [MediaModule, ProductsModule],
  controllers: [
    AdminImportsController,
    AdminImportKeysController,
    AdminImportMappingsController,
    AdminImportPreviewsController,
    AdminImportRunsController,
    AdminImportTemplatesController,
  ],
  providers: [
    ImportsService,
    ImportKeysService,
    ImportKeysRepository,
    ImportMappingsService,
    ImportMappingsRepository,
    ImportPreviewsService,
    ImportRunsService,
    ImportRunsRepository,
    Importers,
    ProductImporter,
    SerialImporter,
    SparePartImporter,
  ],
})
export class ImportsModule {}
