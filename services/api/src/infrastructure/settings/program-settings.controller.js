import { Controller, Dependencies, Get } from '@nestjs/common';
import { AllowAnonymous } from '../access/access-policy.js';
import { ResponseSchema } from '../http/route-decorators.js';
import { programSettingsSchema } from './program-settings.schemas.js';
import { ProgramSettingsService } from './program-settings.service.js';

@Controller('program-settings')
@Dependencies(ProgramSettingsService)
export class ProgramSettingsController {
  constructor(settingsService) {
    this.settingsService = settingsService;
  }

  /** Anonymous, since the registration form links the legal pages. */
  @Get()
  @AllowAnonymous()
  @ResponseSchema(200, programSettingsSchema)
  getSettings() {
    return this.settingsService.getSettings();
  }
}
