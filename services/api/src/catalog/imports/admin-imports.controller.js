import { applyDecorators, Bind, Controller, Dependencies, Post, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { FileUpload, RequiredFile } from '../../infrastructure/files/file-upload.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { ProductImporter } from './importers/product-importer.js';
import { SerialImporter } from './importers/serial-importer.js';
import { SparePartImporter } from './importers/spare-part-importer.js';
import { importQuerySchema, importResultSchema } from './imports.schemas.js';
import { ImportsService } from './imports.service.js';

const MAX_CSV_MEGABYTES = 200;

function ImportRoute(path, auditAction) {
  return applyDecorators(
    Post(path),
    RequireStaffRole('editor'),
    Audit(auditAction, { resource: 'imports' }),
    FileUpload({ fieldName: 'file', maxMegabytes: MAX_CSV_MEGABYTES }),
    ResponseSchema(200, importResultSchema),
  );
}

@Controller('admin/imports')
@Dependencies(ImportsService, ProductImporter, SparePartImporter, SerialImporter)
export class AdminImportsController {
  constructor(importsService, productImporter, sparePartImporter, serialImporter) {
    this.importsService = importsService;
    this.productImporter = productImporter;
    this.sparePartImporter = sparePartImporter;
    this.serialImporter = serialImporter;
  }

  @ImportRoute('products', 'importProducts')
  @Bind(RequiredFile(), Query({ schema: importQuerySchema }))
  importProducts(upload, options) {
    return this.importsService.importFile(this.productImporter, upload, options);
  }

  @ImportRoute('spare-parts', 'importSpareParts')
  @Bind(RequiredFile(), Query({ schema: importQuerySchema }))
  importSpareParts(upload, options) {
    return this.importsService.importFile(this.sparePartImporter, upload, options);
  }

  @ImportRoute('serials', 'importSerials')
  @Bind(RequiredFile(), Query({ schema: importQuerySchema }))
  importSerials(upload, options) {
    return this.importsService.importFile(this.serialImporter, upload, options);
  }
}
