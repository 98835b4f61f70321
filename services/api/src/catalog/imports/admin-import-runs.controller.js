import { Bind, Controller, Dependencies, Get, Param, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { XLSX_CONTENT_TYPE } from '../../infrastructure/spreadsheets/xlsx-writer.js';
import { ImportRunsService } from './import-runs.service.js';
import {
  importRunListQuerySchema,
  importRunListSchema,
  importRunSchema,
} from './imports.schemas.js';

@Controller('admin/import-runs')
@Dependencies(ImportRunsService)
export class AdminImportRunsController {
  constructor(runsService) {
    this.runsService = runsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, importRunListSchema)
  @Bind(Query({ schema: importRunListQuerySchema }))
  listRuns(query) {
    return this.runsService.listRuns(query);
  }

  @Get(':id')
  @RequireStaffRole('editor')
  @ResponseSchema(200, importRunSchema)
  @Bind(Param('id', { schema: idSchema }))
  getRun(runId) {
    return this.runsService.getRun(runId);
  }

  @Get(':id/errors')
  @RequireStaffRole('editor')
  @FileResponse(XLSX_CONTENT_TYPE)
  @Bind(Param('id', { schema: idSchema }))
  exportErrors(runId) {
    return this.runsService.exportErrors(runId);
  }
}
