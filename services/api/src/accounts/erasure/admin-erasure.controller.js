import { Bind, Body, Controller, Delete, Dependencies, Param, Post, Query } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { EmptyResponse } from '../../infrastructure/http/route-decorators.js';
import { USER_SUBJECT } from '../users/users.audit.js';
import { consumerErasureSchema, userErasureQuerySchema } from './erasure.schemas.js';
import { ErasureService } from './erasure.service.js';

@Controller('admin')
@Dependencies(ErasureService)
export class AdminErasureController {
  constructor(erasureService) {
    this.erasureService = erasureService;
  }

  @Delete('users/:id')
  @RequireAdministrator()
  @Audit('eraseUser', USER_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }), Query({ schema: userErasureQuerySchema }))
  eraseUser(userId, query) {
    return this.erasureService.requestUserErasure(userId, query);
  }

  /** Takes the address in the body, since proxies log URLs. */
  @Post('consumer-erasures')
  @RequireAdministrator()
  @Audit('eraseConsumer', { resource: 'consumer-erasures' })
  @EmptyResponse()
  @Bind(Body({ schema: consumerErasureSchema }))
  eraseConsumer({ email }) {
    return this.erasureService.eraseConsumer(email);
  }
}
