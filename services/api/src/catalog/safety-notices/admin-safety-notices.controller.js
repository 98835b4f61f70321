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
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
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

@Controller('admin/safety-notices')
@Dependencies(AdminSafetyNoticesService)
export class AdminSafetyNoticesController {
  constructor(noticesService) {
    this.noticesService = noticesService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminNoticeListSchema)
  @Bind(Query({ schema: adminNoticeListQuerySchema }))
  listSafetyNotices(query) {
    return this.noticesService.listNotices(query);
  }

  @Get('impact')
  @RequireAdministrator()
  @ResponseSchema(200, impactSchema)
  @Bind(Query({ schema: impactQuerySchema }))
  calculateSafetyNoticeImpact(query) {
    return this.noticesService.calculateImpact(query);
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminNoticeSchema)
  @Bind(Param('id', { schema: idSchema }))
  getSafetyNotice(noticeId) {
    return this.noticesService.getNotice(noticeId);
  }

  @Post()
  @RequireAdministrator()
  @ResponseSchema(201, adminNoticeSchema)
  @Bind(Body({ schema: noticeInputSchema }))
  createSafetyNotice(fields) {
    return this.noticesService.createDraft(fields);
  }

  @Patch(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminNoticeSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: noticeChangesSchema }))
  updateSafetyNotice(noticeId, changes) {
    return this.noticesService.updateNotice(noticeId, changes);
  }

  @Delete(':id')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteSafetyNotice(noticeId) {
    return this.noticesService.deleteDraft(noticeId);
  }

  @Post(':id/publish')
  @RequireAdministrator()
  @ResponseSchema(200, adminNoticeSchema)
  @Bind(Param('id', { schema: idSchema }))
  publishSafetyNotice(noticeId) {
    return this.noticesService.publishNotice(noticeId);
  }

  @Post(':id/withdraw')
  @RequireAdministrator()
  @ResponseSchema(200, adminNoticeSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: withdrawalInputSchema }))
  withdrawSafetyNotice(noticeId, { reason }) {
    return this.noticesService.withdrawNotice(noticeId, reason);
  }
}
