import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { CONFIG } from '../../infrastructure/config/config.js';
import { MailService } from '../../infrastructure/mail/mail.service.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { createBookingMail } from './bookings.mails.js';
import { CALENDAR_CONTENT_TYPE, createCalendarEntry } from './calendar-entry.js';

@Injectable()
@Dependencies(CONFIG, Clock, MailService, NotificationsService)
export class BookingMessagesService {
  constructor(config, clock, mailService, notificationsService) {
    this.config = config;
    this.clock = clock;
    this.mailService = mailService;
    this.notificationsService = notificationsService;
  }

  /**
   * Mails each participant, and notifies all but `actorId` in the app. A change to an event that
   * has ended only corrects the records, and sends nothing.
   */
  async notifyParticipants(transaction, type, event, bookings, actorId) {
    if (new Date(event.endsAt) <= this.clock.getCurrentTime()) {
      return;
    }
    const recipientBookings = bookings.filter((booking) => booking.isUserActive);
    await this.notificationsService.notifyUsers(
      transaction,
      recipientBookings.map((booking) => booking.userId).filter((userId) => userId !== actorId),
      { type, subjectId: event.id, params: { eventTitle: event.title } },
    );
    for (const booking of recipientBookings) {
      await this.mailService.enqueueMail(transaction, this.createMail(type, event, booking));
    }
  }

  createMail(type, event, booking) {
    const currentTime = this.clock.getCurrentTime();
    const timeZone = this.config.programTimeZone;
    const calendarFile = {
      contentType: CALENDAR_CONTENT_TYPE,
      content: Buffer.from(createCalendarEntry(event, booking, currentTime)).toString('base64'),
    };
    return {
      recipient: booking.userEmail,
      userId: booking.userId,
      language: booking.userLanguage,
      ...createBookingMail({ type, event, booking, calendarFile, currentTime, timeZone }),
    };
  }
}
