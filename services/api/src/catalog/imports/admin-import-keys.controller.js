import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import {
  CurrentAdministrator,
  RequireStaffRole,
} from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import {
  createdImportKeySchema,
  importKeyInputSchema,
  importKeyListQuerySchema,
  importKeyListSchema,
} from './import-keys.schemas.js';
import { ImportKeysService } from './import-keys.service.js';

const IMPORT_KEY = { resource: 'import-keys', tableName: 'import_keys', nameSql: 'name' };

@Controller('admin/import-keys')
@Dependencies(ImportKeysService)
export class AdminImportKeysController {
  constructor(keysService) {
    this.keysService = keysService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, importKeyListSchema)
  @Bind(Query({ schema: importKeyListQuerySchema }))
  listKeys(query) {
    return this.keysService.listKeys(query);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createImportKey', IMPORT_KEY)
  @ResponseSchema(201, createdImportKeySchema)
  @Bind(CurrentAdministrator(), Body({ schema: importKeyInputSchema }), IdempotencyKey())
  createKey(administrator, fields, idempotencyKey) {
    return this.keysService.createKey(administrator, fields, idempotencyKey);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('revokeImportKey', IMPORT_KEY)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  revokeKey(keyId) {
    return this.keysService.revokeKey(keyId);
  }
}
