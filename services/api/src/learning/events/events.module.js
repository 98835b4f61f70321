import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { PointsModule } from '../../loyalty/points/points.module.js';
import { AdminBookingsController } from './admin-bookings.controller.js';
import { AdminEventsController } from './admin-events.controller.js';
import { AdminEventsService } from './admin-events.service.js';
import { AttendanceService } from './attendance.service.js';
import { BookingMessagesService } from './booking-messages.service.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsRepository } from './bookings.repository.js';
import { BookingsService } from './bookings.service.js';
import { EventsController } from './events.controller.js';
import { EventsRepository } from './events.repository.js';
import { EventsService } from './events.service.js';
import { SeatsService } from './seats.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule, PointsModule],
  controllers: [
    EventsController,
    BookingsController,
    AdminEventsController,
    AdminBookingsController,
  ],
  providers: [
    AdminEventsService,
    AttendanceService,
    BookingMessagesService,
    BookingsService,
    EventsService,
    SeatsService,
    BookingsRepository,
    EventsRepository,
  ],
  exports: [BookingsService, EventsService],
})
export class EventsModule {}
