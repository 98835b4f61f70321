import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { AdminImportTemplatesController } from './admin-import-templates.controller.js';
import { AdminImportsController } from './admin-imports.controller.js';
import { ProductImporter } from './importers/product-importer.js';
import { SerialImporter } from './importers/serial-importer.js';
import { SparePartImporter } from './importers/spare-part-importer.js';
import { ImportsService } from './imports.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [AdminImportsController, AdminImportTemplatesController],
  providers: [ImportsService, ProductImporter, SerialImporter, SparePartImporter],
})
export class ImportsModule {}
