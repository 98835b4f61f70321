import { Module } from '@nestjs/common';
import { SynonymsModule } from '../synonyms/synonyms.module.js';
import { CatalogSearchController } from './catalog-search.controller.js';
import { CatalogSearchRepository } from './catalog-search.repository.js';
import { CatalogSearchService } from './catalog-search.service.js';
import { SearchIndexRepository } from './search-index.repository.js';
import { SearchIndexService } from './search-index.service.js';

@Module({
  imports: [SynonymsModule],
  controllers: [CatalogSearchController],
  providers: [
    CatalogSearchService,
    CatalogSearchRepository,
    SearchIndexService,
    SearchIndexRepository,
  ],
  exports: [SearchIndexService],
})
export class SearchModule {}
