import { Bind, Controller, Delete, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileUpload, RequiredFile } from '../../infrastructure/files/file-upload.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { FileDownloadsService } from './file-downloads.service.js';
import { MAX_MEDIA_MEGABYTES } from './file-formats.js';
import {
  importedFileCountsSchema,
  importedFileListQuerySchema,
  importedFileListSchema,
  retryResultSchema,
} from './imported-files.schemas.js';
import { ImportedFilesService } from './imported-files.service.js';

const FILES_SUBJECT = { resource: 'imported-files' };
// A URL's query can hold an access token.
const FILE_SUBJECT = {
  ...FILES_SUBJECT,
  tableName: 'imported_files',
  nameSql: "split_part(source, '?', 1)",
};

@Controller('admin/imported-files')
@Dependencies(ImportedFilesService, FileDownloadsService)
export class AdminImportedFilesController {
  constructor(importedFilesService, fileDownloadsService) {
    this.importedFilesService = importedFilesService;
    this.fileDownloadsService = fileDownloadsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, importedFileListSchema)
  @Bind(Query({ schema: importedFileListQuerySchema }))
  listFiles(query) {
    return this.importedFilesService.listFiles(query);
  }

  @Get('counts')
  @RequireStaffRole('editor')
  @ResponseSchema(200, importedFileCountsSchema)
  countFiles() {
    return this.importedFilesService.countFiles();
  }

  @Post('uploads')
  @RequireStaffRole('editor')
  @Audit('uploadAwaitedFile', FILES_SUBJECT)
  @FileUpload({ fieldName: 'file', maxMegabytes: MAX_MEDIA_MEGABYTES })
  @EmptyResponse()
  @Bind(RequiredFile())
  uploadAwaitedFile(upload) {
    return this.importedFilesService.uploadAwaitedFile(upload);
  }

  @Post('retry')
  @RequireStaffRole('editor')
  @Audit('retryFailedDownloads', FILES_SUBJECT)
  @ResponseSchema(200, retryResultSchema)
  retryFailedDownloads() {
    return this.fileDownloadsService.retryDownloads();
  }

  @Post(':id/retry')
  @RequireStaffRole('editor')
  @Audit('retryDownload', FILE_SUBJECT)
  @ResponseSchema(200, retryResultSchema)
  @Bind(Param('id', { schema: idSchema }))
  retryDownload(fileId) {
    return this.fileDownloadsService.retryDownload(fileId);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('discardImportedFile', FILE_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  discardFile(fileId) {
    return this.importedFilesService.discardFile(fileId);
  }
}
