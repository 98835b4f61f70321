import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';
import { RequireWebsiteKey } from '../../infrastructure/access/access-policy.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { requestInputSchema, websiteRequestSchema } from './customer-requests.schemas.js';
import { CustomerRequestsService } from './customer-requests.service.js';

@Controller('website/customer-requests')
@Dependencies(CustomerRequestsService)
export class WebsiteCustomerRequestsController {
  constructor(requestsService) {
    this.requestsService = requestsService;
  }

  @Post()
  @RequireWebsiteKey()
  @ResponseSchema(201, websiteRequestSchema)
  @Bind(Body({ schema: requestInputSchema }), IdempotencyKey())
  createRequest(fields, idempotencyKey) {
    return this.requestsService.createRequest(fields, 'website', idempotencyKey);
  }
}
