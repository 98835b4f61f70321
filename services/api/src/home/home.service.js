import { Dependencies, Injectable } from '@nestjs/common';
import { LevelsService } from '../levels/levels.service.js';
import { NewsService } from '../news/news.service.js';
import { NotificationInboxService } from '../notifications/notification-inbox.service.js';
import { FirstStepsService } from './first-steps.service.js';

const NEWS_COUNT = 3;

@Injectable()
@Dependencies(LevelsService, NewsService, NotificationInboxService, FirstStepsService)
export class HomeService {
  constructor(levelsService, newsService, notificationInboxService, firstStepsService) {
    this.levelsService = levelsService;
    this.newsService = newsService;
    this.notificationInboxService = notificationInboxService;
    this.firstStepsService = firstStepsService;
  }

  async getHome(user) {
    const [level, newsPage, unreadNotificationCount, firstSteps] = await Promise.all([
      this.levelsService.getLevel(user.companyId),
      this.newsService.listPublishedNews({ limit: NEWS_COUNT }),
      this.notificationInboxService.countUnreadNotifications(user.id),
      this.firstStepsService.listFirstSteps(user),
    ]);
    return { level, news: newsPage.items, unreadNotificationCount, firstSteps };
  }
}
