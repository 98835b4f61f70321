import { Bind, Body, Controller, Dependencies, Get, Patch, Put } from '@nestjs/common';
import { RequireAdministrator } from '../access/access-policy.js';
import { Audit } from '../audit-log/audit.js';
import { ResponseSchema } from '../http/route-decorators.js';
import {
  programSettingsInputSchema,
  adminProgramSettingsSchema,
} from './program-settings.schemas.js';
import { ProgramSettingsService } from './program-settings.service.js';

const SETTINGS_SUBJECT = {
  resource: 'program-settings',
  tableName: 'program_settings',
  isSingleton: true,
};

@Controller('admin/program-settings')
@Dependencies(ProgramSettingsService)
export class AdminProgramSettingsController {
  constructor(settingsService) {
    this.settingsService = settingsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminProgramSettingsSchema)
  getSettings() {
    return this.settingsService.getSettings();
  }

  @Put()
  @RequireAdministrator()
  @Audit('replaceSettings', SETTINGS_SUBJECT)
  @ResponseSchema(200, adminProgramSettingsSchema)
  @Bind(Body({ schema: programSettingsInputSchema }))
  replaceSettings(settings) {
    return this.settingsService.replaceSettings(settings);
  }

  @Patch()
  @RequireAdministrator()
  @Audit('updateSettings', SETTINGS_SUBJECT)
  @ResponseSchema(200, adminProgramSettingsSchema)
  @Bind(Body({ schema: programSettingsInputSchema }))
  updateSettings(changes) {
    return this.settingsService.updateSettings(changes);
  }
}
