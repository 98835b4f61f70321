import { Bind, Body, Controller, Dependencies, Get, Param, Post } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { levelSchema, statusCorrectionSchema } from './levels.schemas.js';
import { LevelsService } from './levels.service.js';

@Controller('admin/companies/:id')
@Dependencies(LevelsService)
export class AdminLevelsController {
  constructor(levelsService) {
    this.levelsService = levelsService;
  }

  @Get('level')
  @RequireAdministrator()
  @ResponseSchema(200, levelSchema)
  @Bind(Param('id', { schema: idSchema }))
  getLevel(companyId) {
    return this.levelsService.getLevel(companyId);
  }

  @Post('status-corrections')
  @RequireAdministrator()
  @ResponseSchema(200, levelSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: statusCorrectionSchema }))
  correctStatus(companyId, { status }) {
    return this.levelsService.correctStatus(companyId, status);
  }
}
