import { Dependencies, Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { Clock } from '../common/clock.js';
import { DomainEvent, DomainEvents } from '../common/domain-events.js';
import { requireFound } from '../common/errors.js';
import { createPage } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { JobQueue } from '../jobs/job-queue.js';
import { NotificationsRepository } from './notifications.repository.js';

const RETENTION_DAYS = 180;

/** Reads and expires what `NotificationsService` delivered. */
@Injectable()
@Dependencies(Clock, Database, DomainEvents, JobQueue, NotificationsRepository)
export class NotificationInboxService {
  constructor(clock, database, domainEvents, jobQueue, notificationsRepository) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.jobQueue = jobQueue;
    this.notificationsRepository = notificationsRepository;
  }

  onModuleInit() {
    this.jobQueue.registerScheduledTask('deleteExpiredNotifications', '35 2 * * *', () =>
      this.notificationsRepository.deleteNotificationsBefore(
        this.database,
        subDays(this.clock.getCurrentTime(), RETENTION_DAYS),
      ),
    );
    // A removed user keeps their userId, and must not read these notifications in the next company.
    this.domainEvents.subscribeToEvent(DomainEvent.USERS_DEACTIVATED, (transaction, { userIds }) =>
      this.notificationsRepository.deleteUserNotifications(transaction, userIds),
    );
  }

  async listNotifications(userId, query) {
    const [notifications, unreadCount] = await Promise.all([
      this.notificationsRepository.listNotifications(this.database, userId, query),
      this.countUnreadNotifications(userId),
    ]);
    return {
      ...createPage(notifications, query.limit, ({ createdAt, id }) => ({ at: createdAt, id })),
      unreadCount,
    };
  }

  countUnreadNotifications(userId) {
    return this.notificationsRepository.countUnreadNotifications(this.database, userId);
  }

  async markNotificationRead(userId, notificationId) {
    const notification = await this.notificationsRepository.markNotificationRead(
      this.database,
      userId,
      notificationId,
      this.clock.getCurrentTime(),
    );
    return requireFound(notification, `notificationId ${notificationId}`);
  }

  /** With `subjectId`, marks only the notifications about that record. */
  async markAllNotificationsRead(userId, subjectId) {
    await this.notificationsRepository.markAllNotificationsRead(
      this.database,
      userId,
      subjectId,
      this.clock.getCurrentTime(),
    );
  }
}
