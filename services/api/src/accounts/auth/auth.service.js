import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../../infrastructure/access/sessions.service.js';
import { UsersService } from '../users/users.service.js';
import { createSignInCodeMail } from './auth.mails.js';
import { RegistrationService } from './registration.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Injectable()
@Dependencies(RegistrationService, SessionsService, SignInCodesService, UsersService)
export class AuthService {
  constructor(registrationService, sessionsService, signInCodesService, usersService) {
    this.registrationService = registrationService;
    this.sessionsService = sessionsService;
    this.signInCodesService = signInCodesService;
    this.usersService = usersService;
  }

  requestCode({ email, language }, clientIp) {
    const requester = { audience: 'user', email, clientIp };
    return this.signInCodesService.sendCode(requester, language, createSignInCodeMail);
  }

  verifyCode({ email, code }, clientIp) {
    const requester = { audience: 'user', email, clientIp };
    return this.signInCodesService.consumeCode(requester, code, async (transaction, language) => {
      const user = await this.usersService.findActiveUserByEmail(transaction, email);
      if (!user) {
        const registrationToken = await this.registrationService.createRegistrationToken(
          transaction,
          email,
          language,
        );
        return { needsRegistration: true, registrationToken };
      }
      return { token: await this.sessionsService.createUserSession(transaction, user.id), user };
    });
  }
}
