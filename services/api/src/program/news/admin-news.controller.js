import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Put,
  Query,
  UploadedFiles,
} from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileUpload } from '../../infrastructure/files/file-upload.js';
import { MAX_IMAGE_MEGABYTES } from '../../infrastructure/files/image-encoder.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import {
  adminNewsItemSchema,
  adminNewsListQuerySchema,
  adminNewsListSchema,
  newsChangesSchema,
  newsInputSchema,
  newsTagListSchema,
} from './news.schemas.js';
import { NewsService } from './news.service.js';

@Controller('admin/news')
@Dependencies(NewsService)
export class AdminNewsController {
  constructor(newsService) {
    this.newsService = newsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminNewsListSchema)
  @Bind(Query({ schema: adminNewsListQuerySchema }))
  listNews(query) {
    return this.newsService.listNews(query);
  }

  @Get('tags')
  @RequireAdministrator()
  @ResponseSchema(200, newsTagListSchema)
  listTags() {
    return this.newsService.listTags();
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminNewsItemSchema)
  @Bind(Param('id', { schema: idSchema }))
  getNewsItem(newsId) {
    return this.newsService.getNewsItem(newsId);
  }

  @Post()
  @RequireAdministrator()
  @ResponseSchema(201, adminNewsItemSchema)
  @Bind(Body({ schema: newsInputSchema }))
  createNewsItem(newsItem) {
    return this.newsService.createNewsItem(newsItem);
  }

  @Patch(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminNewsItemSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: newsChangesSchema }))
  updateNewsItem(newsId, changes) {
    return this.newsService.updateNewsItem(newsId, changes);
  }

  @Delete(':id')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteNewsItem(newsId) {
    return this.newsService.deleteNewsItem(newsId);
  }

  @Put(':id/image')
  @RequireAdministrator()
  @FileUpload({ fieldName: 'file', maxMegabytes: MAX_IMAGE_MEGABYTES })
  @ResponseSchema(200, adminNewsItemSchema)
  @Bind(Param('id', { schema: idSchema }), UploadedFiles())
  replaceNewsImage(newsId, uploads) {
    return this.newsService.replaceImage(newsId, uploads?.[0]);
  }

  @Delete(':id/image')
  @RequireAdministrator()
  @ResponseSchema(200, adminNewsItemSchema)
  @Bind(Param('id', { schema: idSchema }))
  deleteNewsImage(newsId) {
    return this.newsService.updateNewsItem(newsId, { imageUrl: null });
  }
}
