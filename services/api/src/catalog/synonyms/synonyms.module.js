import { Module } from '@nestjs/common';
import { AdminMissedSearchesController } from './admin-missed-searches.controller.js';
import { AdminSynonymsController } from './admin-synonyms.controller.js';
import { MissedSearchesRepository } from './missed-searches.repository.js';
import { MissedSearchesService } from './missed-searches.service.js';
import { SynonymsRepository } from './synonyms.repository.js';
import { SynonymsService } from './synonyms.service.js';

@Module({
  controllers: [AdminSynonymsController, AdminMissedSearchesController],
  providers: [SynonymsService, SynonymsRepository, MissedSearchesService, MissedSearchesRepository],
  exports: [MissedSearchesService],
})
export class SynonymsModule {}
