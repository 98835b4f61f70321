import { Module } from '@nestjs/common';
import { AdminFileMatchesController } from './admin-file-matches.controller.js';
import { FileMatchesRepository } from './file-matches.repository.js';
import { FileMatchesService } from './file-matches.service.js';

@Module({
  controllers: [AdminFileMatchesController],
  providers: [FileMatchesService, FileMatchesRepository],
})
export class FileMatchesModule {}
