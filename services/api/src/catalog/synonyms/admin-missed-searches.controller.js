import { Bind, Controller, Delete, Dependencies, Get, Param, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { MissedSearchesService } from './missed-searches.service.js';
import { missedSearchListQuerySchema, missedSearchListSchema } from './synonyms.schemas.js';

@Controller('admin/search-misses')
@Dependencies(MissedSearchesService)
export class AdminMissedSearchesController {
  constructor(missedSearchesService) {
    this.missedSearchesService = missedSearchesService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, missedSearchListSchema)
  @Bind(Query({ schema: missedSearchListQuerySchema }))
  listMissedSearches(query) {
    return this.missedSearchesService.listMissedSearches(query);
  }

  // The subject has no table, so that the log does not copy what a user typed.
  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('dismissMissedSearch', { resource: 'synonyms' })
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  dismissMissedSearch(missedSearchId) {
    return this.missedSearchesService.deleteMissedSearch(missedSearchId);
  }
}
