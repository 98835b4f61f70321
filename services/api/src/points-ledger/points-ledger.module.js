import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module.js';
import { PointsLedgerRepository } from './points-ledger.repository.js';
import { PointsLedgerService } from './points-ledger.service.js';

@Module({
  imports: [CompaniesModule],
  providers: [PointsLedgerService, PointsLedgerRepository],
  exports: [PointsLedgerService],
})
export class PointsLedgerModule {}
