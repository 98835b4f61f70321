import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { AdminSparePartsController } from './admin-spare-parts.controller.js';
import { AdminSparePartsRepository } from './admin-spare-parts.repository.js';
import { AdminSparePartsService } from './admin-spare-parts.service.js';
import { SparePartsController } from './spare-parts.controller.js';
import { SparePartsRepository } from './spare-parts.repository.js';
import { SparePartsService } from './spare-parts.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [SparePartsController, AdminSparePartsController],
  providers: [
    SparePartsService,
    SparePartsRepository,
    AdminSparePartsService,
    AdminSparePartsRepository,
  ],
  exports: [AdminSparePartsService],
})
export class SparePartsModule {}
