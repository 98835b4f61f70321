import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { AdminSparePartFitsController } from './admin-spare-part-fits.controller.js';
import { AdminSparePartsController } from './admin-spare-parts.controller.js';
import { AdminSparePartsRepository } from './admin-spare-parts.repository.js';
import { AdminSparePartsService } from './admin-spare-parts.service.js';
import { SparePartFitsRepository } from './spare-part-fits.repository.js';
import { SparePartFitsService } from './spare-part-fits.service.js';
import { SparePartsController } from './spare-parts.controller.js';
import { SparePartsRepository } from './spare-parts.repository.js';
import { SparePartsService } from './spare-parts.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [AdminSparePartFitsController, SparePartsController, AdminSparePartsController],
  providers: [
    SparePartFitsService,
    SparePartFitsRepository,
    SparePartsService,
    SparePartsRepository,
    AdminSparePartsService,
    AdminSparePartsRepository,
  ],
  exports: [AdminSparePartsService],
})
export class SparePartsModule {}
