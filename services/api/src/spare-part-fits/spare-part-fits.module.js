import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { SparePartsModule } from '../spare-parts/spare-parts.module.js';
import { AdminSparePartFitsController } from './admin-spare-part-fits.controller.js';
import { SparePartFitsRepository } from './spare-part-fits.repository.js';
import { SparePartFitsService } from './spare-part-fits.service.js';

@Module({
  imports: [ProductsModule, SparePartsModule],
  controllers: [AdminSparePartFitsController],
  providers: [SparePartFitsService, SparePartFitsRepository],
})
export class SparePartFitsModule {}
