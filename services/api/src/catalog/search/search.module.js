import { Module } from '@nestjs/common';
import { CatalogSearchController } from './catalog-search.controller.js';
import { CatalogSearchRepository } from './catalog-search.repository.js';
import { CatalogSearchService } from './catalog-search.service.js';

@Module({
  controllers: [CatalogSearchController],
  providers: [CatalogSearchService, CatalogSearchRepository],
})
export class SearchModule {}
