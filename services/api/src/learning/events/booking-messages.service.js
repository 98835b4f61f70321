import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { CONFIG } from '../../infrastructure/config/config.js';
import { MailService } from '../../infrastructure/mail/mail.service.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { createBookerMail, createBookingMail } from './bookings.mails.js';
import { createCalendarEntry } from './calendar-entry.js';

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
    if (this.hasEnded(event)) {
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

  /** Also notifies each owner who booked one of `bookings` and is not among their participants. */
  async announceStaffChange(transaction, type, event, bookings) {
    if (this.hasEnded(event)) {
      return;
    }
    await this.notifyParticipants(transaction, type, event, bookings);
    const participantIds = new Set(bookings.map((booking) => booking.userId));
    const bookerIds = bookings
      .filter(({ bookedBy, isBookerActive }) => isBookerActive && !participantIds.has(bookedBy))
      .map((booking) => booking.bookedBy);
    await this.notificationsService.notifyUsers(transaction, bookerIds, {
      type,
      subjectId: event.id,
      params: { eventTitle: event.title, context: 'team' },
      mail: createBookerMail(type, event, this.config.programTimeZone),
    });
  }

  hasEnded(event) {
    return new Date(event.endsAt) <= this.clock.getCurrentTime();
  }

  createCalendarFile(event, booking, method) {
    const { mailFrom } = this.config;
    return createCalendarEntry(event, booking, {
      method,
      mailFrom,
      currentTime: this.clock.getCurrentTime(),
    });
  }

  createMail(type, event, booking) {
    const currentTime = this.clock.getCurrentTime();
    const timeZone = this.config.programTimeZone;
    const { contentType, text } = this.createCalendarFile(event, booking, 'REQUEST');
    const calendarFile = { contentType, content: Buffer.from(text).toString('base64') };
    return {
      recipient: booking.userEmail,
      userId: booking.userId,
      language: booking.userLanguage,
      ...createBookingMail({ type, event, booking, calendarFile, currentTime, timeZone }),
    };
  }
}
