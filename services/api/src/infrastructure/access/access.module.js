import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.js';
import { ConcurrencyGuard } from './concurrency.guard.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Module({
  providers: [
    SessionsService,
    SessionsRepository,
    { provide: APP_GUARD, useClass: AccessGuard },
    // Follows `AccessGuard`, which identifies the user.
    { provide: APP_GUARD, useClass: ConcurrencyGuard },
  ],
  exports: [SessionsService],
})
export class AccessModule {}
