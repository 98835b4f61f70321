import { Dependencies, Injectable } from '@nestjs/common';
import { MailService } from '../../infrastructure/mail/mail.service.js';
import { ProgramSettingsService } from '../../infrastructure/settings/program-settings.service.js';

@Injectable()
@Dependencies(MailService, ProgramSettingsService)
export class ServiceAlertsService {
  constructor(mailService, settingsService) {
    this.mailService = mailService;
    this.settingsService = settingsService;
  }

  /** Mails the service address, if one is set. The mail holds no personal data. */
  async announceMessage(transaction, ticketNumber) {
    const { serviceEmail } = await this.settingsService.getSettings(transaction);
    if (serviceEmail) {
      await this.mailService.enqueueMail(transaction, {
        recipient: serviceEmail,
        language: 'en',
        subject: `New message in ticket #${ticketNumber}`,
        paragraphs: ['An installer is waiting for an answer. Open Tickets in the back office.'],
      });
    }
  }
}
