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
  synonymGroupChangesSchema,
  synonymGroupInputSchema,
  synonymGroupListQuerySchema,
  synonymGroupListSchema,
  synonymGroupSchema,
} from './synonyms.schemas.js';
import { SynonymsService } from './synonyms.service.js';

const SYNONYM_GROUP_SUBJECT = {
  resource: 'synonyms',
  tableName: 'search_synonyms',
  nameSql: 'words[1]',
};

@Controller('admin/synonyms')
@Dependencies(SynonymsService)
export class AdminSynonymsController {
  constructor(synonymsService) {
    this.synonymsService = synonymsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, synonymGroupListSchema)
  @Bind(Query({ schema: synonymGroupListQuerySchema }))
  listSynonymGroups(query) {
    return this.synonymsService.listGroups(query);
  }

  @Get(':id')
  @RequireStaffRole('editor')
  @ResponseSchema(200, synonymGroupSchema)
  @Bind(Param('id', { schema: idSchema }))
  getSynonymGroup(groupId) {
    return this.synonymsService.getGroup(groupId);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createSynonymGroup', SYNONYM_GROUP_SUBJECT)
  @ResponseSchema(201, synonymGroupSchema)
  @Bind(Body({ schema: synonymGroupInputSchema }), IdempotencyKey())
  createSynonymGroup(fields, idempotencyKey) {
    return this.synonymsService.createGroup(fields, idempotencyKey);
  }

  @Patch(':id')
  @RequireStaffRole('editor')
  @Audit('updateSynonymGroup', SYNONYM_GROUP_SUBJECT)
  @ResponseSchema(200, synonymGroupSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: synonymGroupChangesSchema }))
  updateSynonymGroup(groupId, changes) {
    return this.synonymsService.updateGroup(groupId, changes);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('deleteSynonymGroup', SYNONYM_GROUP_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteSynonymGroup(groupId) {
    return this.synonymsService.deleteGroup(groupId);
  }
}
