import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import {
  mappingChangesSchema,
  mappingInputSchema,
  mappingListQuerySchema,
  mappingListSchema,
  mappingSchema,
} from './import-mappings.schemas.js';
import { ImportMappingsService } from './import-mappings.service.js';

const MAPPING = { resource: 'import-mappings', tableName: 'import_mappings', nameSql: 'name' };

@Controller('admin/import-mappings')
@Dependencies(ImportMappingsService)
export class AdminImportMappingsController {
  constructor(mappingsService) {
    this.mappingsService = mappingsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, mappingListSchema)
  @Bind(Query({ schema: mappingListQuerySchema }))
  listMappings(query) {
    return this.mappingsService.listMappings(query);
  }

  @Get(':id')
  @RequireStaffRole('editor')
  @ResponseSchema(200, mappingSchema)
  @Bind(Param('id', { schema: idSchema }))
  getMapping(mappingId) {
    return this.mappingsService.getMapping(mappingId);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createImportMapping', MAPPING)
  @ResponseSchema(201, mappingSchema)
  @Bind(Body({ schema: mappingInputSchema }), IdempotencyKey())
  createMapping(fields, idempotencyKey) {
    return this.mappingsService.createMapping(fields, idempotencyKey);
  }

  @Patch(':id')
  @RequireStaffRole('editor')
  @Audit('updateImportMapping', MAPPING)
  @ResponseSchema(200, mappingSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: mappingChangesSchema }))
  updateMapping(mappingId, changes) {
    return this.mappingsService.updateMapping(mappingId, changes);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('deleteImportMapping', MAPPING)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteMapping(mappingId) {
    return this.mappingsService.deleteMapping(mappingId);
  }
}
