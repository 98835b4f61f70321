import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { fileMatchListSchema, fileNamesInputSchema } from './file-matches.schemas.js';
import { FileMatchesService } from './file-matches.service.js';

@Controller('admin/file-matches')
@Dependencies(FileMatchesService)
export class AdminFileMatchesController {
  constructor(fileMatchesService) {
    this.fileMatchesService = fileMatchesService;
  }

  /** Changes nothing. It is a POST because the names do not fit in a URL. */
  @Post()
  @RequireStaffRole('editor')
  @ResponseSchema(200, fileMatchListSchema)
  @Bind(Body({ schema: fileNamesInputSchema }))
  matchFileNames({ fileNames }) {
    return this.fileMatchesService.matchFileNames(fileNames);
  }
}
