import {
  applyDecorators,
  Bind,
  Controller,
  createParamDecorator,
  Dependencies,
  Post,
  Query,
} from '@nestjs/common';
import { RequireEditorOrImportKey } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { RequiredFile } from '../../infrastructure/files/file-upload.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { ImportUpload } from './import-upload.js';
import { importQuerySchema, importResultSchema } from './imports.schemas.js';
import { ImportsService } from './imports.service.js';

const Caller = createParamDecorator((data, context) => {
  const { administrator, importKey } = context.switchToHttp().getRequest();
  return { administratorId: administrator?.id, importKeyId: importKey?.id };
});

function ImportRoute(kind, auditAction) {
  return applyDecorators(
    Post(kind),
    RequireEditorOrImportKey(),
    Audit(auditAction, { resource: 'imports' }),
    ImportUpload(),
    ResponseSchema(200, importResultSchema),
  );
}

@Controller('admin/imports')
@Dependencies(ImportsService)
export class AdminImportsController {
  constructor(importsService) {
    this.importsService = importsService;
  }

  @ImportRoute('products', 'importProducts')
  @Bind(RequiredFile(), Query({ schema: importQuerySchema }), Caller())
  importProducts(upload, options, caller) {
    return this.importsService.importFile('products', upload, options, caller);
  }

  @ImportRoute('spare-parts', 'importSpareParts')
  @Bind(RequiredFile(), Query({ schema: importQuerySchema }), Caller())
  importSpareParts(upload, options, caller) {
    return this.importsService.importFile('spare-parts', upload, options, caller);
  }

  @ImportRoute('serials', 'importSerials')
  @Bind(RequiredFile(), Query({ schema: importQuerySchema }), Caller())
  importSerials(upload, options, caller) {
    return this.importsService.importFile('serials', upload, options, caller);
  }
}
