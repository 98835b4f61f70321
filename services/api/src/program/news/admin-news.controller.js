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
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { FileUpload } from '../../infrastructure/files/file-upload.js';
import { MAX_IMAGE_MEGABYTES } from '../../infrastructure/files/image-encoder.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { NewsPicturesService } from './news-pictures.service.js';
import {
  adminNewsItemSchema,
  adminNewsListQuerySchema,
  adminNewsListSchema,
  newsChangesSchema,
  newsInputSchema,
  newsPictureSchema,
  newsTagListSchema,
} from './news.schemas.js';
import { NewsService } from './news.service.js';

const NEWS_SUBJECT = { resource: 'news', tableName: 'news_items', nameSql: 'title' };

@Controller('admin/news')
@Dependencies(NewsService, NewsPicturesService)
export class AdminNewsController {
  constructor(newsService, picturesService) {
    this.newsService = newsService;
    this.picturesService = picturesService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminNewsListSchema)
  @Bind(Query({ schema: adminNewsListQuerySchema }))
  listNews(query) {
    return this.newsService.listNews(query);
  }

  @Get('tags')
  @RequireStaffRole('editor')
  @ResponseSchema(200, newsTagListSchema)
  listTags() {
    return this.newsService.listTags();
  }

  @Get(':id')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminNewsItemSchema)
  @Bind(Param('id', { schema: idSchema }))
  getNewsItem(newsId) {
    return this.newsService.getNewsItem(newsId);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createNewsItem', NEWS_SUBJECT)
  @ResponseSchema(201, adminNewsItemSchema)
  @Bind(Body({ schema: newsInputSchema }), IdempotencyKey())
  createNewsItem(newsItem, idempotencyKey) {
    return this.newsService.createNewsItem(newsItem, idempotencyKey);
  }

  @Patch(':id')
  @RequireStaffRole('editor')
  @Audit('updateNewsItem', NEWS_SUBJECT)
  @ResponseSchema(200, adminNewsItemSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: newsChangesSchema }))
  updateNewsItem(newsId, changes) {
    return this.newsService.updateNewsItem(newsId, changes);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('deleteNewsItem', NEWS_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteNewsItem(newsId) {
    return this.newsService.deleteNewsItem(newsId);
  }

  @Post('pictures')
  @RequireStaffRole('editor')
  @Audit('addNewsPicture', NEWS_SUBJECT)
  @FileUpload({ fieldName: 'file', maxMegabytes: MAX_IMAGE_MEGABYTES })
  @ResponseSchema(201, newsPictureSchema)
  @Bind(UploadedFiles())
  addNewsPicture(uploads) {
    return this.picturesService.addPicture(uploads?.[0]);
  }

  @Put(':id/image')
  @RequireStaffRole('editor')
  @Audit('replaceNewsImage', NEWS_SUBJECT)
  @FileUpload({ fieldName: 'file', maxMegabytes: MAX_IMAGE_MEGABYTES })
  @ResponseSchema(200, adminNewsItemSchema)
  @Bind(Param('id', { schema: idSchema }), UploadedFiles())
  replaceNewsImage(newsId, uploads) {
    return this.newsService.replaceImage(newsId, uploads?.[0]);
  }

  @Delete(':id/image')
  @RequireStaffRole('editor')
  @Audit('deleteNewsImage', NEWS_SUBJECT)
  @ResponseSchema(200, adminNewsItemSchema)
  @Bind(Param('id', { schema: idSchema }))
  deleteNewsImage(newsId) {
    return this.newsService.updateNewsItem(newsId, { imageUrl: null });
  }
}
