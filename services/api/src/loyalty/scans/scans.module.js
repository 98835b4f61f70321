import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { PointsModule } from '../points/points.module.js';
import { ProductsModule } from '../../catalog/products/products.module.js';
import { ScansController } from './scans.controller.js';
import { ScansRepository } from './scans.repository.js';
import { ScansService } from './scans.service.js';

@Module({
  imports: [CompaniesModule, PointsModule, ProductsModule],
  controllers: [ScansController],
  providers: [ScansService, ScansRepository],
})
export class ScansModule {}
