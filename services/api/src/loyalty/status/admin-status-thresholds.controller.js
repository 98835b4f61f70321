import { Bind, Body, Controller, Dependencies, Get, Param, Post, Put, Query } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import {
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
  @ResponseSchema(200, statusThresholdsSchema)
  @Bind(Body({ schema: statusThresholdsInputSchema }))
  updateThresholds(thresholds) {
    return this.statusThresholdsService.updateThresholds(thresholds);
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
  @ResponseSchema(200, thresholdChangeSchema)
  @Bind(Param('id', { schema: thresholdChangeIdSchema }))
  revertThresholdChange(changeId) {
    return this.statusThresholdsService.revertChange(changeId);
  }
}
