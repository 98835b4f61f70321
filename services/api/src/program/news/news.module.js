import { Module } from '@nestjs/common';
import { CoverImages } from '../../infrastructure/files/cover-images.js';
import { AdminNewsController } from './admin-news.controller.js';
import { NewsPicturesService } from './news-pictures.service.js';
import { NewsController } from './news.controller.js';
import { NewsRepository } from './news.repository.js';
import { NewsService } from './news.service.js';

@Module({
  controllers: [NewsController, AdminNewsController],
  providers: [NewsService, NewsPicturesService, NewsRepository, CoverImages],
  exports: [NewsService],
})
export class NewsModule {}
