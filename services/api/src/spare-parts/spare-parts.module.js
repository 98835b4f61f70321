import { Module } from '@nestjs/common';
import { SparePartsController } from './spare-parts.controller.js';
import { SparePartsRepository } from './spare-parts.repository.js';
import { SparePartsService } from './spare-parts.service.js';

@Module({
  controllers: [SparePartsController],
  providers: [SparePartsService, SparePartsRepository],
})
export class SparePartsModule {}
