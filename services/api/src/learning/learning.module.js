import { Module } from '@nestjs/common';
import { CertificationsModule } from './certifications/certifications.module.js';
import { EventsModule } from './events/events.module.js';
import { ProductLinesModule } from './product-lines/product-lines.module.js';
import { QuestionnairesModule } from './questionnaires/questionnaires.module.js';
import { QuizzesModule } from './quizzes/quizzes.module.js';
import { SurveysModule } from './surveys/surveys.module.js';

@Module({
  imports: [
    CertificationsModule,
    EventsModule,
    ProductLinesModule,
    QuestionnairesModule,
    QuizzesModule,
    SurveysModule,
  ],
})
export class LearningModule {}
