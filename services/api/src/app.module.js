import { Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module.js';
import { AfterSalesModule } from './after-sales/after-sales.module.js';
import { CatalogModule } from './catalog/catalog.module.js';
import { InfrastructureModule } from './infrastructure/infrastructure.module.js';
import { LearningModule } from './learning/learning.module.js';
import { LoyaltyModule } from './loyalty/loyalty.module.js';
import { ProgramModule } from './program/program.module.js';

/** A domain imports only the domains that are listed before it. */
@Module({
  imports: [
    AccountsModule,
    CatalogModule,
    LoyaltyModule,
    LearningModule,
    AfterSalesModule,
    ProgramModule,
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
