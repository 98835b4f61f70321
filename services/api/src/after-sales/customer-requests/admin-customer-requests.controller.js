import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import {
  adminRequestListQuerySchema,
  adminRequestListSchema,
  adminRequestSchema,
  requestChangesSchema,
  requestInputSchema,
} from './customer-requests.schemas.js';
import { CustomerRequestsService } from './customer-requests.service.js';

@Controller('admin/customer-requests')
@Dependencies(CustomerRequestsService)
export class AdminCustomerRequestsController {
  constructor(requestsService) {
    this.requestsService = requestsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminRequestListSchema)
  @Bind(Query({ schema: adminRequestListQuerySchema }))
  listRequests(query) {
    return this.requestsService.listRequests(query);
  }

  @Post()
  @RequireAdministrator()
  @ResponseSchema(201, adminRequestSchema)
  @Bind(Body({ schema: requestInputSchema }), IdempotencyKey())
  createRequest(fields, idempotencyKey) {
    return this.requestsService.createRequest(fields, 'backOffice', idempotencyKey);
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminRequestSchema)
  @Bind(Param('id', { schema: idSchema }))
  getRequest(requestId) {
    return this.requestsService.getRequest(requestId);
  }

  @Patch(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminRequestSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: requestChangesSchema }))
  updateRequest(requestId, changes) {
    return this.requestsService.updateRequest(requestId, changes);
  }

  @Post(':id/withdraw')
  @RequireAdministrator()
  @ResponseSchema(200, adminRequestSchema)
  @Bind(Param('id', { schema: idSchema }))
  withdrawRequest(requestId) {
    return this.requestsService.withdrawRequest(requestId);
  }
}
