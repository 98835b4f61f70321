import { Module } from '@nestjs/common';
import { AdminProductLinesController } from './admin-product-lines.controller.js';
import { ProductLinesRepository } from './product-lines.repository.js';
import { ProductLinesService } from './product-lines.service.js';

@Module({
  controllers: [AdminProductLinesController],
  providers: [ProductLinesService, ProductLinesRepository],
  exports: [ProductLinesService],
})
export class ProductLinesModule {}
