import { Module } from '@nestjs/common';
import { AdminProgramSettingsController } from './admin-program-settings.controller.js';
import { ProgramSettingsController } from './program-settings.controller.js';
import { ProgramSettingsRepository } from './program-settings.repository.js';
import { ProgramSettingsService } from './program-settings.service.js';

@Module({
  controllers: [ProgramSettingsController, AdminProgramSettingsController],
  providers: [ProgramSettingsService, ProgramSettingsRepository],
  exports: [ProgramSettingsService],
})
export class ProgramSettingsModule {}
