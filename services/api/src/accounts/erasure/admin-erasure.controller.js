import { Bind, Body, Controller, Delete, Dependencies, Param, Post, Query } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { USER_SUBJECT } from '../users/users.audit.js';
import {
  consumerErasureResultSchema,
  consumerErasureSchema,
  userErasureQuerySchema,
} from './erasure.schemas.js';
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
  @ResponseSchema(200, consumerErasureResultSchema)
  @Bind(Body({ schema: consumerErasureSchema }), IdempotencyKey())
  eraseConsumer({ email }, idempotencyKey) {
    return this.erasureService.eraseConsumer(email, idempotencyKey);
  }
}
