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
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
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
import { RequestReopeningService } from './request-reopening.service.js';

const CUSTOMER_REQUEST_SUBJECT = {
  resource: 'customer-requests',
  tableName: 'customer_requests',
  nameSql: "country || ' ' || postcode",
  hasPersonalData: true,
};

@Controller('admin/customer-requests')
@Dependencies(CustomerRequestsService, RequestReopeningService)
export class AdminCustomerRequestsController {
  constructor(requestsService, reopeningService) {
    this.requestsService = requestsService;
    this.reopeningService = reopeningService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminRequestListSchema)
  @Bind(Query({ schema: adminRequestListQuerySchema }))
  listRequests(query) {
    return this.requestsService.listRequests(query);
  }

  @Post()
  @RequireStaffRole('service')
  @Audit('createRequest', CUSTOMER_REQUEST_SUBJECT)
  @ResponseSchema(201, adminRequestSchema)
  @Bind(Body({ schema: requestInputSchema }), IdempotencyKey())
  createRequest(fields, idempotencyKey) {
    return this.requestsService.createRequest(fields, 'backOffice', idempotencyKey);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminRequestSchema)
  @Bind(Param('id', { schema: idSchema }))
  getRequest(requestId) {
    return this.requestsService.getRequest(requestId);
  }

  @Patch(':id')
  @RequireStaffRole('service')
  @Audit('updateRequest', CUSTOMER_REQUEST_SUBJECT)
  @ResponseSchema(200, adminRequestSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: requestChangesSchema }))
  updateRequest(requestId, changes) {
    return this.requestsService.updateRequest(requestId, changes);
  }

  @Post(':id/withdraw')
  @RequireStaffRole('service')
  @Audit('withdrawRequest', CUSTOMER_REQUEST_SUBJECT)
  @ResponseSchema(200, adminRequestSchema)
  @Bind(Param('id', { schema: idSchema }))
  withdrawRequest(requestId) {
    return this.requestsService.withdrawRequest(requestId);
  }

  @Post(':id/reopen')
  @RequireStaffRole('service')
  @Audit('reopenRequest', CUSTOMER_REQUEST_SUBJECT)
  @ResponseSchema(200, adminRequestSchema)
  @Bind(Param('id', { schema: idSchema }), IdempotencyKey())
  reopenRequest(requestId, idempotencyKey) {
    return this.reopeningService.reopenRequest(requestId, idempotencyKey);
  }
}
