import { Module } from '@nestjs/common';
import { ProductVersionsController } from './product-versions.controller.js';
import { ProductVersionsRepository } from './product-versions.repository.js';
import { ProductVersionsService } from './product-versions.service.js';

@Module({
  controllers: [ProductVersionsController],
  providers: [ProductVersionsService, ProductVersionsRepository],
})
export class SnapshotModule {}
