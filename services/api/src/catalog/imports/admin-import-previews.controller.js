import { Bind, Body, Controller, Dependencies, Post, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { RequiredFile } from '../../infrastructure/files/file-upload.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import {
  previewInputSchema,
  previewSchema,
  sampleQuerySchema,
  sampleSchema,
} from './import-mappings.schemas.js';
import { ImportPreviewsService } from './import-previews.service.js';
import { ImportUpload } from './import-upload.js';

@Controller('admin')
@Dependencies(ImportPreviewsService)
export class AdminImportPreviewsController {
  constructor(previewsService) {
    this.previewsService = previewsService;
  }

  @Post('import-file-previews')
  @RequireStaffRole('editor')
  @ImportUpload()
  @ResponseSchema(200, sampleSchema)
  @Bind(RequiredFile(), Query({ schema: sampleQuerySchema }))
  readSample(upload, options) {
    return this.previewsService.readSample(upload, options);
  }

  @Post('import-row-previews')
  @RequireStaffRole('editor')
  @ResponseSchema(200, previewSchema)
  @Bind(Body({ schema: previewInputSchema }))
  previewRows(input) {
    return this.previewsService.previewRows(input);
  }
}
