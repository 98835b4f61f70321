import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { AdminSerialsController } from './admin-serials.controller.js';
import { SerialsRepository } from './serials.repository.js';
import { SerialsService } from './serials.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [AdminSerialsController],
  providers: [SerialsService, SerialsRepository],
})
export class SerialsModule {}
