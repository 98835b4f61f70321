import { Dependencies, Injectable } from '@nestjs/common';
import { BookingsService } from '../../learning/events/bookings.service.js';
import { StatusService } from '../../loyalty/status/status.service.js';
import { NewsService } from '../news/news.service.js';
import { NotificationInboxService } from '../../infrastructure/notifications/notification-inbox.service.js';
import { FirstStepsService } from './first-steps.service.js';
import { ToDoService } from './to-do.service.js';

const BOOKING_COUNT = 3;
const NEWS_COUNT = 3;

@Injectable()
@Dependencies(
  StatusService,
  BookingsService,
  NewsService,
  NotificationInboxService,
  FirstStepsService,
  ToDoService,
)
export class HomeService {
  constructor(
    statusService,
    bookingsService,
    newsService,
    notificationInboxService,
    firstStepsService,
    toDoService,
  ) {
    this.statusService = statusService;
    this.bookingsService = bookingsService;
    this.newsService = newsService;
    this.notificationInboxService = notificationInboxService;
    this.firstStepsService = firstStepsService;
    this.toDoService = toDoService;
  }

  async getHome(user) {
    const [statusSummary, upcomingBookings, newsPage, unreadNotificationCount, firstSteps, toDo] =
      await Promise.all([
        this.statusService.getStatusSummary(user.companyId),
        this.bookingsService.listUpcomingBookings(user, BOOKING_COUNT),
        this.newsService.listPublishedNews({ limit: NEWS_COUNT }),
        this.notificationInboxService.countUnreadNotifications(user.id),
        this.firstStepsService.listFirstSteps(user),
        this.toDoService.getToDo(user),
      ]);
    return {
      level: statusSummary,
      upcomingBookings,
      news: newsPage.items,
      unreadNotificationCount,
      firstSteps,
      toDo,
    };
  }
}
