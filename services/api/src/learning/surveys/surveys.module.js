import { Module } from '@nestjs/common';
import { QuestionnairesModule } from '../questionnaires/questionnaires.module.js';
import { AdminSurveysController } from './admin-surveys.controller.js';
import { AdminTextAnswersController } from './admin-text-answers.controller.js';
import { SurveysController } from './surveys.controller.js';
import { SurveysService } from './surveys.service.js';

@Module({
  imports: [QuestionnairesModule],
  controllers: [SurveysController, AdminSurveysController, AdminTextAnswersController],
  providers: [SurveysService],
  exports: [SurveysService],
})
export class SurveysModule {}
