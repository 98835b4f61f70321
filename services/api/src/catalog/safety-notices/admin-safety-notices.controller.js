import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { AdminSafetyNoticesService } from './admin-safety-notices.service.js';
import {
  adminNoticeListQuerySchema,
  adminNoticeListSchema,
  adminNoticeSchema,
  impactQuerySchema,
  impactSchema,
  noticeChangesSchema,
  noticeInputSchema,
  withdrawalInputSchema,
} from './safety-notices.schemas.js';

const SAFETY_NOTICE_SUBJECT = {
  resource: 'safety-notices',
  tableName: 'safety_notices',
  nameSql: 'title',
};

@Controller('admin/safety-notices')
@Dependencies(AdminSafetyNoticesService)
export class AdminSafetyNoticesController {
  constructor(noticesService) {
    this.noticesService = noticesService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminNoticeListSchema)
  @Bind(Query({ schema: adminNoticeListQuerySchema }))
  listSafetyNotices(query) {
    return this.noticesService.listNotices(query);
  }

  @Get('impact')
  @RequireStaffRole('editor')
  @ResponseSchema(200, impactSchema)
  @Bind(Query({ schema: impactQuerySchema }))
  calculateSafetyNoticeImpact(query) {
    return this.noticesService.calculateImpact(query);
  }

  @Get(':id')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminNoticeSchema)
  @Bind(Param('id', { schema: idSchema }))
  getSafetyNotice(noticeId) {
    return this.noticesService.getNotice(noticeId);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createSafetyNotice', SAFETY_NOTICE_SUBJECT)
  @ResponseSchema(201, adminNoticeSchema)
  @Bind(Body({ schema: noticeInputSchema }), IdempotencyKey())
  createSafetyNotice(fields, idempotencyKey) {
    return this.noticesService.createDraft(fields, idempotencyKey);
  }

  @Patch(':id')
  @RequireStaffRole('editor')
  @Audit('updateSafetyNotice', SAFETY_NOTICE_SUBJECT)
  @ResponseSchema(200, adminNoticeSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: noticeChangesSchema }))
  updateSafetyNotice(noticeId, changes) {
    return this.noticesService.updateNotice(noticeId, changes);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('deleteSafetyNotice', SAFETY_NOTICE_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteSafetyNotice(noticeId) {
    return this.noticesService.deleteDraft(noticeId);
  }

  @Post(':id/publish')
  @RequireStaffRole('editor')
  @Audit('publishSafetyNotice', SAFETY_NOTICE_SUBJECT)
  @ResponseSchema(200, adminNoticeSchema)
  @Bind(Param('id', { schema: idSchema }))
  publishSafetyNotice(noticeId) {
    return this.noticesService.publishNotice(noticeId);
  }

  @Post(':id/withdraw')
  @RequireStaffRole('editor')
  @Audit('withdrawSafetyNotice', SAFETY_NOTICE_SUBJECT)
  @ResponseSchema(200, adminNoticeSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: withdrawalInputSchema }))
  withdrawSafetyNotice(noticeId, { reason }) {
    return this.noticesService.withdrawNotice(noticeId, reason);
  }
}
