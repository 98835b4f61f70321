import { Module } from '@nestjs/common';
import { AdministratorsModule } from './administrators/administrators.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CompaniesModule } from './companies/companies.module.js';
import { ErasureModule } from './erasure/erasure.module.js';
import { InvitesModule } from './invites/invites.module.js';
import { MembershipsModule } from './memberships/memberships.module.js';
import { UsersModule } from './users/users.module.js';

@Module({
  imports: [
    AdministratorsModule,
    AuthModule,
    CompaniesModule,
    ErasureModule,
    InvitesModule,
    MembershipsModule,
    UsersModule,
  ],
})
export class AccountsModule {}
