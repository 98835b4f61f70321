import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { MailService } from '../mail/mail.service.js';
import { NotificationsRepository } from './notifications.repository.js';

/**
 * @typedef {object} Notification
 * @property {string} type Selects the app's text and target screen, such as `ticketAnswered`.
 * @property {string} [subjectId] The record that the notification opens.
 * @property {object} [params] Values for the app's text. Never a person's name or contact details.
 * @property {{en: object, de: object}} [mail] `{subject, paragraphs, attachments}` per language.
 * @property {number} [mailPriority] `JobPriority.BULK` if many companies receive the notification.
 */

@Injectable()
@Dependencies(Clock, MailService, NotificationsRepository)
export class NotificationsService {
  constructor(clock, mailService, notificationsRepository) {
    this.clock = clock;
    this.mailService = mailService;
    this.notificationsRepository = notificationsRepository;
  }

  /** @param {Notification} notification */
  async notifyUsers(transaction, userIds, notification) {
    const users = await this.notificationsRepository.listActiveUsers(transaction, userIds);
    await this.deliverNotification(transaction, users, notification);
  }

  /** @param {Notification} notification */
  async notifyCompany(transaction, companyId, roles, notification) {
    const users = await this.notificationsRepository.listActiveCompanyUsers(
      transaction,
      companyId,
      roles,
    );
    await this.deliverNotification(transaction, users, notification);
  }

  async deliverNotification(transaction, users, notification) {
    await this.notificationsRepository.insertNotifications(
      transaction,
      users.map((user) => user.id),
      notification,
      this.clock.getCurrentTime(),
    );
    if (!notification.mail) {
      return;
    }
    for (const { id, email, language } of users) {
      await this.mailService.enqueueMail(transaction, {
        recipient: email,
        userId: id,
        language,
        priority: notification.mailPriority,
        ...notification.mail[language],
      });
    }
  }
}
