import { Bind, Body, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { RequireAdministrator } from '../access/access-policy.js';
import { ResponseSchema } from '../http/route-decorators.js';
import { programSettingsInputSchema, programSettingsSchema } from './program-settings.schemas.js';
import { ProgramSettingsService } from './program-settings.service.js';

@Controller('admin/program-settings')
@Dependencies(ProgramSettingsService)
export class AdminProgramSettingsController {
  constructor(settingsService) {
    this.settingsService = settingsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, programSettingsSchema)
  getSettings() {
    return this.settingsService.getSettings();
  }

  @Put()
  @RequireAdministrator()
  @ResponseSchema(200, programSettingsSchema)
  @Bind(Body({ schema: programSettingsInputSchema }))
  replaceSettings(settings) {
    return this.settingsService.replaceSettings(settings);
  }
}
