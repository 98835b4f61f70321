import { Module } from '@nestjs/common';
import { NotificationInboxService } from './notification-inbox.service.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsRepository } from './notifications.repository.js';
import { NotificationsService } from './notifications.service.js';

@Module({
  controllers: [NotificationsController],
  providers: [NotificationsService, NotificationInboxService, NotificationsRepository],
  exports: [NotificationsService, NotificationInboxService],
})
export class NotificationsModule {}
