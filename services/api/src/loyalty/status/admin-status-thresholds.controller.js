import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import {
  statusThresholdsChangesSchema,
  statusThresholdsInputSchema,
  statusThresholdsSchema,
  thresholdChangeIdSchema,
  thresholdChangeListQuerySchema,
  thresholdChangeListSchema,
  thresholdChangeSchema,
  thresholdPreviewQuerySchema,
  thresholdPreviewSchema,
} from './status-thresholds.schemas.js';
import { StatusThresholdsService } from './status-thresholds.service.js';

const THRESHOLDS_SUBJECT = {
  resource: 'status-thresholds',
  tableName: 'status_thresholds',
  isSingleton: true,
};

@Controller('admin/status-thresholds')
@Dependencies(StatusThresholdsService)
export class AdminStatusThresholdsController {
  constructor(statusThresholdsService) {
    this.statusThresholdsService = statusThresholdsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, statusThresholdsSchema)
  getThresholds() {
    return this.statusThresholdsService.getThresholds();
  }

  @Put()
  @RequireAdministrator()
  @Audit('updateThresholds', THRESHOLDS_SUBJECT)
  @ResponseSchema(200, statusThresholdsSchema)
  @Bind(Body({ schema: statusThresholdsInputSchema }))
  replaceThresholds(thresholds) {
    return this.statusThresholdsService.updateThresholds(thresholds);
  }

  @Patch()
  @RequireAdministrator()
  @Audit('updateThresholds', THRESHOLDS_SUBJECT)
  @ResponseSchema(200, statusThresholdsSchema)
  @Bind(Body({ schema: statusThresholdsChangesSchema }))
  updateThresholds(changes) {
    return this.statusThresholdsService.updateThresholds(changes);
  }

  @Get('preview')
  @RequireAdministrator()
  @ResponseSchema(200, thresholdPreviewSchema)
  @Bind(Query({ schema: thresholdPreviewQuerySchema }))
  previewThresholds(thresholds) {
    return this.statusThresholdsService.previewThresholds(thresholds);
  }

  @Get('changes')
  @RequireAdministrator()
  @ResponseSchema(200, thresholdChangeListSchema)
  @Bind(Query({ schema: thresholdChangeListQuerySchema }))
  listThresholdChanges(query) {
    return this.statusThresholdsService.listChanges(query);
  }

  @Post('changes/:id/revert')
  @RequireAdministrator()
  @Audit('revertThresholdChange', THRESHOLDS_SUBJECT)
  @ResponseSchema(200, thresholdChangeSchema)
  @Bind(Param('id', { schema: thresholdChangeIdSchema }))
  revertThresholdChange(changeId) {
    return this.statusThresholdsService.revertChange(changeId);
  }
}
