import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../../infrastructure/access/sessions.service.js';
import { AdministratorsService } from '../administrators/administrators.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { createNoAdministratorMail, createSignInCodeMail } from './auth.mails.js';
import {
  createInvalidCodeError,
  createRequester,
  SignInCodesService,
} from './sign-in-codes.service.js';

@Injectable()
@Dependencies(Database, AdministratorsService, SessionsService, SignInCodesService)
export class AdminAuthService {
  constructor(database, administratorsService, sessionsService, signInCodesService) {
    this.database = database;
    this.administratorsService = administratorsService;
    this.sessionsService = sessionsService;
    this.signInCodesService = signInCodesService;
  }

  /** Mails an unknown address too, so that neither status nor timing reveals an administrator. */
  async requestCode({ email, language }, clientIp) {
    const administrator = await this.administratorsService.findActiveAdministrator(
      this.database,
      email,
    );
    const requester = createRequester('administrator', email, clientIp);
    const createMail = administrator ? createSignInCodeMail : createNoAdministratorMail;
    return this.signInCodesService.sendCode(requester, language, createMail);
  }

  verifyCode({ email, code }, clientIp) {
    const requester = createRequester('administrator', email, clientIp);
    return this.signInCodesService.consumeCode(requester, code, async (transaction) => {
      const administrator = await this.administratorsService.findActiveAdministrator(
        transaction,
        email,
      );
      if (!administrator) {
        throw createInvalidCodeError();
      }
      return {
        token: await this.sessionsService.createAdministratorSession(transaction, administrator.id),
      };
    });
  }
}
