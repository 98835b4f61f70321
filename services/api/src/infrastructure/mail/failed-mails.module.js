import { Module } from '@nestjs/common';
import { AdminFailedMailsController } from './admin-failed-mails.controller.js';
import { FailedMailsRepository } from './failed-mails.repository.js';
import { FailedMailsService } from './failed-mails.service.js';

@Module({
  controllers: [AdminFailedMailsController],
  providers: [FailedMailsService, FailedMailsRepository],
})
export class FailedMailsModule {}
