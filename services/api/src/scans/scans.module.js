import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module.js';
import { PointsLedgerModule } from '../points-ledger/points-ledger.module.js';
import { ProductsModule } from '../products/products.module.js';
import { ScansController } from './scans.controller.js';
import { ScansRepository } from './scans.repository.js';
import { ScansService } from './scans.service.js';

@Module({
  imports: [CompaniesModule, PointsLedgerModule, ProductsModule],
  controllers: [ScansController],
  providers: [ScansService, ScansRepository],
})
export class ScansModule {}
