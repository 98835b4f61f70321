import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { PointsModule } from '../../loyalty/points/points.module.js';
import { ProductLinesModule } from '../product-lines/product-lines.module.js';
import { AttemptsRepository } from './attempts.repository.js';
import { AuthoringService } from './authoring.service.js';
import { ParticipationService } from './participation.service.js';
import { QuestionnairesRepository } from './questionnaires.repository.js';
import { ResultsService } from './results.service.js';

const SERVICES = [AuthoringService, ParticipationService, ResultsService];

/** Provides the services that the quiz and survey modules share. It has no routes. */
@Module({
  imports: [CompaniesModule, PointsModule, ProductLinesModule],
  providers: [...SERVICES, QuestionnairesRepository, AttemptsRepository],
  exports: SERVICES,
})
export class QuestionnairesModule {}
