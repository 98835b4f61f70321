import { Bind, Controller, Dependencies, Get, Param, Res } from '@nestjs/common';
import { AllowAnonymous } from '../../infrastructure/access/access-policy.js';
import { fileNameSchema } from '../../infrastructure/files/files.schemas.js';
import { FileResponse } from '../../infrastructure/http/route-decorators.js';
import { ThumbnailsService } from './thumbnails.service.js';

@Controller('thumbnails')
@Dependencies(ThumbnailsService)
export class ThumbnailsController {
  constructor(thumbnailsService) {
    this.thumbnailsService = thumbnailsService;
  }

  @Get(':fileName')
  @AllowAnonymous()
  @FileResponse('image/jpeg')
  @Bind(Param('fileName', { schema: fileNameSchema }), Res())
  async getThumbnail(fileName, reply) {
    const { dir, base } = await this.thumbnailsService.getThumbnailPath(fileName);
    return reply.sendFile(base, dir, { maxAge: '365d', immutable: true });
  }
}
