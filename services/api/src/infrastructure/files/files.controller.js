import { Bind, Controller, Dependencies, Get, Param, Query, Res } from '@nestjs/common';
import { AllowAnonymous } from '../access/access-policy.js';
import { NotFoundError } from '../common/errors.js';
import { FileResponse } from '../http/route-decorators.js';
import { FileStorage, Visibility } from './file-storage.js';
import { fileNameSchema, signatureQuerySchema } from './files.schemas.js';

const INLINE_FILE_PATTERN = /\.(jpe?g|png|webp|gif|mp4|m4v|mov|webm|pdf)$/;

@Controller()
@Dependencies(FileStorage)
export class FilesController {
  constructor(fileStorage) {
    this.fileStorage = fileStorage;
  }

  @Get('files/:fileName')
  @AllowAnonymous()
  @FileResponse()
  @Bind(Param('fileName', { schema: fileNameSchema }), Res())
  getPublicFile(fileName, reply) {
    return this.sendFile(reply, Visibility.PUBLIC, fileName, { maxAge: '365d', immutable: true });
  }

  @Get('private-files/:fileName')
  @AllowAnonymous()
  @FileResponse()
  @Bind(
    Param('fileName', { schema: fileNameSchema }),
    Query({ schema: signatureQuerySchema }),
    Res(),
  )
  getPrivateFile(fileName, query, reply) {
    if (!this.fileStorage.isSignatureValid(`/${Visibility.PRIVATE}/${fileName}`, query)) {
      throw new NotFoundError('URL signature is invalid or expired');
    }
    reply.header('Cache-Control', 'private, no-store');
    return this.sendFile(reply, Visibility.PRIVATE, fileName, { cacheControl: false });
  }

  sendFile(reply, visibility, fileName, cacheOptions) {
    if (!INLINE_FILE_PATTERN.test(fileName)) {
      reply.header('Content-Disposition', 'attachment');
    }
    return reply.sendFile(fileName, this.fileStorage.getFilePath(visibility), cacheOptions);
  }
}
