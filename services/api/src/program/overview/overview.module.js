import { Module } from '@nestjs/common';
import { CustomerRequestsModule } from '../../after-sales/customer-requests/customer-requests.module.js';
import { WarrantiesModule } from '../../after-sales/warranties/warranties.module.js';
import { CertificationsModule } from '../../learning/certifications/certifications.module.js';
import { EventsModule } from '../../learning/events/events.module.js';
import { QuizzesModule } from '../../learning/quizzes/quizzes.module.js';
import { SurveysModule } from '../../learning/surveys/surveys.module.js';
import { RewardsModule } from '../../loyalty/rewards/rewards.module.js';
import { StatusModule } from '../../loyalty/status/status.module.js';
import { OverviewController } from './overview.controller.js';
import { OverviewService } from './overview.service.js';

@Module({
  imports: [
    CertificationsModule,
    CustomerRequestsModule,
    EventsModule,
    QuizzesModule,
    RewardsModule,
    StatusModule,
    SurveysModule,
    WarrantiesModule,
  ],
  controllers: [OverviewController],
  providers: [OverviewService],
})
export class OverviewModule {}
