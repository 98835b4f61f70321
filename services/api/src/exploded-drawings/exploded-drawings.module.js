import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { AdminExplodedDrawingsController } from './admin-exploded-drawings.controller.js';
import { ExplodedDrawingsRepository } from './exploded-drawings.repository.js';
import { ExplodedDrawingsService } from './exploded-drawings.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [AdminExplodedDrawingsController],
  providers: [ExplodedDrawingsService, ExplodedDrawingsRepository],
})
export class ExplodedDrawingsModule {}
