import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../../infrastructure/access/sessions.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { UsersService } from '../users/users.service.js';
import { createSignInCodeMail } from './auth.mails.js';
import { RegistrationService } from './registration.service.js';
import { createRequester, SignInCodesService } from './sign-in-codes.service.js';

@Injectable()
@Dependencies(Database, RegistrationService, SessionsService, SignInCodesService, UsersService)
export class AuthService {
  constructor(database, registrationService, sessionsService, signInCodesService, usersService) {
    this.database = database;
    this.registrationService = registrationService;
    this.sessionsService = sessionsService;
    this.signInCodesService = signInCodesService;
    this.usersService = usersService;
  }

  async requestCode({ email, language }, clientIp) {
    const user = await this.usersService.findUserByEmail(this.database, email);
    const requester = createRequester('user', email, clientIp);
    return this.signInCodesService.sendCode(
      requester,
      user?.language ?? language,
      createSignInCodeMail,
    );
  }

  verifyCode({ email, code }, clientIp) {
    const requester = createRequester('user', email, clientIp);
    return this.signInCodesService.consumeCode(requester, code, async (transaction, language) => {
      const user = await this.usersService.findUserByEmail(transaction, email);
      if (user?.active) {
        return { token: await this.sessionsService.createUserSession(transaction, user.id), user };
      }
      return {
        needsRegistration: true,
        registrationToken: await this.registrationService.createRegistrationToken(
          transaction,
          email,
          language,
        ),
        ...(user && {
          endedMembership: {
            userId: user.id,
            reason: user.deactivationReason,
            companyName: user.companyName,
          },
        }),
      };
    });
  }
}
