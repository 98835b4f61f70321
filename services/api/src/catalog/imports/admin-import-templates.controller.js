import { applyDecorators, Controller, Dependencies, Get } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { createCsvFile } from '../../infrastructure/spreadsheets/csv-export.js';
import { FileResponse } from '../../infrastructure/http/route-decorators.js';
import { ProductImporter } from './importers/product-importer.js';
import { SerialImporter } from './importers/serial-importer.js';
import { SparePartImporter } from './importers/spare-part-importer.js';

const EXAMPLE_SPEC_COLUMNS = ['spec:Finish', 'spec:Flow rate'];

function TemplateRoute(kind) {
  return applyDecorators(
    Get(`${kind}/template`),
    RequireStaffRole('editor'),
    FileResponse('text/csv'),
  );
}

/** Holds no example row, which could be imported by mistake. */
function createTemplate(kind, { columnNames, hasSpecColumns }) {
  const columns = [...columnNames, ...(hasSpecColumns ? EXAMPLE_SPEC_COLUMNS : [])];
  return createCsvFile(`${kind}.csv`, columns, []);
}

@Controller('admin/imports')
@Dependencies(ProductImporter, SparePartImporter, SerialImporter)
export class AdminImportTemplatesController {
  constructor(productImporter, sparePartImporter, serialImporter) {
    this.productImporter = productImporter;
    this.sparePartImporter = sparePartImporter;
    this.serialImporter = serialImporter;
  }

  @TemplateRoute('products')
  getProductTemplate() {
    return createTemplate('products', this.productImporter);
  }

  @TemplateRoute('spare-parts')
  getSparePartTemplate() {
    return createTemplate('spare-parts', this.sparePartImporter);
  }

  @TemplateRoute('serials')
  getSerialTemplate() {
    return createTemplate('serials', this.serialImporter);
  }
}
