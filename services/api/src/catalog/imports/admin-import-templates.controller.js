import { applyDecorators, Controller, Dependencies, Get, StreamableFile } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { FileResponse } from '../../infrastructure/http/route-decorators.js';
import { Importers, listFields } from './importers.js';

const EXAMPLE_SPEC_COLUMNS = ['spec:Flow rate', 'spec:Weight'];

function TemplateRoute(kind) {
  return applyDecorators(
    Get(`${kind}/template`),
    RequireStaffRole('editor'),
    FileResponse('text/csv'),
  );
}

/** Holds no example row, which could be imported by mistake. */
function createTemplate(kind, importers) {
  const importer = importers.getImporter(kind);
  const headers = [
    ...listFields(importer),
    ...(importer.hasSpecFields ? EXAMPLE_SPEC_COLUMNS : []),
  ];
  // The first line makes Excel split at commas, whatever its regional settings are.
  return new StreamableFile(Buffer.from(`sep=,\r\n${headers.join(',')}\r\n`), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${kind}.csv"`,
  });
}

@Controller('admin/imports')
@Dependencies(Importers)
export class AdminImportTemplatesController {
  constructor(importers) {
    this.importers = importers;
  }

  @TemplateRoute('products')
  getProductTemplate() {
    return createTemplate('products', this.importers);
  }

  @TemplateRoute('spare-parts')
  getSparePartTemplate() {
    return createTemplate('spare-parts', this.importers);
  }

  @TemplateRoute('serials')
  getSerialTemplate() {
    return createTemplate('serials', this.importers);
  }
}
