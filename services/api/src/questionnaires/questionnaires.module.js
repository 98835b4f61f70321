import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module.js';
import { PointsLedgerModule } from '../points-ledger/points-ledger.module.js';
import { ProductLinesModule } from '../product-lines/product-lines.module.js';
import { AttemptsRepository } from './attempts.repository.js';
import { AuthoringService } from './authoring.service.js';
import { ParticipationService } from './participation.service.js';
import { QuestionnairesRepository } from './questionnaires.repository.js';
import { ResultsService } from './results.service.js';

const SERVICES = [AuthoringService, ParticipationService, ResultsService];

/** What quizzes and surveys have in common. Their own modules hold their routes and rules. */
@Module({
  imports: [CompaniesModule, PointsLedgerModule, ProductLinesModule],
  providers: [...SERVICES, QuestionnairesRepository, AttemptsRepository],
  exports: SERVICES,
})
export class QuestionnairesModule {}
