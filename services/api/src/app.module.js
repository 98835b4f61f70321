import { Module } from '@nestjs/common';
import { AccessModule } from './access/access.module.js';
import { AdministratorsModule } from './administrators/administrators.module.js';
import { AuditLogModule } from './audit-log/audit-log.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CatalogFilesModule } from './catalog-files/catalog-files.module.js';
import { CatalogSearchModule } from './catalog-search/catalog-search.module.js';
import { CertificationsModule } from './certifications/certifications.module.js';
import { CompaniesModule } from './companies/companies.module.js';
import { CustomerRequestsModule } from './customer-requests/customer-requests.module.js';
import { ErasureModule } from './erasure/erasure.module.js';
import { EventsModule } from './events/events.module.js';
import { ExplodedDrawingsModule } from './exploded-drawings/exploded-drawings.module.js';
import { FailedMailsModule } from './failed-mails/failed-mails.module.js';
import { FileMatchesModule } from './file-matches/file-matches.module.js';
import { HomeModule } from './home/home.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { InfrastructureModule } from './infrastructure.module.js';
import { InstallationRecordsModule } from './installation-records/installation-records.module.js';
import { InvitesModule } from './invites/invites.module.js';
import { LevelsModule } from './levels/levels.module.js';
import { MembershipsModule } from './memberships/memberships.module.js';
import { NewsModule } from './news/news.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PointsLedgerModule } from './points-ledger/points-ledger.module.js';
import { ProductLinesModule } from './product-lines/product-lines.module.js';
import { ProductVersionsModule } from './product-versions/product-versions.module.js';
import { ProductsModule } from './products/products.module.js';
import { ProgramSettingsModule } from './program-settings/program-settings.module.js';
import { QuestionnairesModule } from './questionnaires/questionnaires.module.js';
import { QuizzesModule } from './quizzes/quizzes.module.js';
import { RedemptionsModule } from './redemptions/redemptions.module.js';
import { RewardsModule } from './rewards/rewards.module.js';
import { SafetyNoticesModule } from './safety-notices/safety-notices.module.js';
import { ScansModule } from './scans/scans.module.js';
import { SerialsModule } from './serials/serials.module.js';
import { SparePartFitsModule } from './spare-part-fits/spare-part-fits.module.js';
import { SparePartsModule } from './spare-parts/spare-parts.module.js';
import { StatisticsModule } from './statistics/statistics.module.js';
import { StatusThresholdsModule } from './status-thresholds/status-thresholds.module.js';
import { SurveysModule } from './surveys/surveys.module.js';
import { TicketsModule } from './tickets/tickets.module.js';
import { UsersModule } from './users/users.module.js';
import { WarrantiesModule } from './warranties/warranties.module.js';

@Module({
  imports: [
    AccessModule,
    AdministratorsModule,
    AuditLogModule,
    AuthModule,
    CatalogFilesModule,
    CatalogSearchModule,
    CertificationsModule,
    CompaniesModule,
    CustomerRequestsModule,
    ErasureModule,
    EventsModule,
    ExplodedDrawingsModule,
    FailedMailsModule,
    FileMatchesModule,
    HomeModule,
    ImportsModule,
    InstallationRecordsModule,
    InvitesModule,
    LevelsModule,
    MembershipsModule,
    NewsModule,
    NotificationsModule,
    PointsLedgerModule,
    ProductLinesModule,
    ProductVersionsModule,
    ProductsModule,
    ProgramSettingsModule,
    QuestionnairesModule,
    QuizzesModule,
    RedemptionsModule,
    RewardsModule,
    SafetyNoticesModule,
    ScansModule,
    SerialsModule,
    SparePartFitsModule,
    SparePartsModule,
    StatisticsModule,
    StatusThresholdsModule,
    SurveysModule,
    TicketsModule,
    UsersModule,
    WarrantiesModule,
  ],
})
export class AppModule {
  static register({ config, clock, logger }) {
    return {
      module: AppModule,
      imports: [InfrastructureModule.register({ config, clock, logger })],
    };
  }
}
