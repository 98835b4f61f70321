import { Module } from '@nestjs/common';
import { AccessModule } from '../../infrastructure/access/access.module.js';
import { AdministratorsModule } from '../administrators/administrators.module.js';
import { CompaniesModule } from '../companies/companies.module.js';
import { ErasureModule } from '../erasure/erasure.module.js';
import { InvitesModule } from '../invites/invites.module.js';
import { UsersModule } from '../users/users.module.js';
import { AdminAuthController } from './admin-auth.controller.js';
import { AdminAuthService } from './admin-auth.service.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { RegistrationTokensRepository } from './registration-tokens.repository.js';
import { RegistrationService } from './registration.service.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { SignInCodesService } from './sign-in-codes.service.js';
import { SignInLimitsRepository } from './sign-in-limits.repository.js';
import { SignInLimitsService } from './sign-in-limits.service.js';

@Module({
  imports: [
    AccessModule,
    AdministratorsModule,
    CompaniesModule,
    ErasureModule,
    InvitesModule,
    UsersModule,
  ],
  controllers: [AuthController, AdminAuthController],
  providers: [
    AdminAuthService,
    AuthService,
    RegistrationService,
    RegistrationTokensRepository,
    SignInCodesRepository,
    SignInCodesService,
    SignInLimitsRepository,
    SignInLimitsService,
  ],
})
export class AuthModule {}
