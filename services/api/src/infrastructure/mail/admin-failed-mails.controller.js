import { Bind, Controller, Delete, Dependencies, Get, Param, Post, Query } from '@nestjs/common';
import { RequireAdministrator } from '../access/access-policy.js';
import { Audit } from '../audit-log/audit.js';
import { idSchema } from '../common/schemas.js';
import { EmptyResponse, ResponseSchema } from '../http/route-decorators.js';
import { failedMailListQuerySchema, failedMailListSchema } from './failed-mails.schemas.js';
import { FailedMailsService } from './failed-mails.service.js';

const FAILED_MAIL_SUBJECT = { resource: 'failed-mails' };

@Controller('admin/failed-mails')
@Dependencies(FailedMailsService)
export class AdminFailedMailsController {
  constructor(failedMailsService) {
    this.failedMailsService = failedMailsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, failedMailListSchema)
  @Bind(Query({ schema: failedMailListQuerySchema }))
  listFailedMails(query) {
    return this.failedMailsService.listFailedMails(query);
  }

  @Post('retry')
  @RequireAdministrator()
  @Audit('retryAllMails', FAILED_MAIL_SUBJECT)
  @EmptyResponse()
  retryAllMails() {
    return this.failedMailsService.retryAllMails();
  }

  @Post(':id/retry')
  @RequireAdministrator()
  @Audit('retryMail', FAILED_MAIL_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  retryMail(mailId) {
    return this.failedMailsService.retryMail(mailId);
  }

  @Delete(':id')
  @RequireAdministrator()
  @Audit('discardMail', FAILED_MAIL_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  discardMail(mailId) {
    return this.failedMailsService.discardMail(mailId);
  }
}
