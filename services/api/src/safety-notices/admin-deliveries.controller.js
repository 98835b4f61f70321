import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { RequireAdministrator } from '../access/access-policy.js';
import { ResponseSchema } from '../http/route-decorators.js';
import { DeliveriesService } from './deliveries.service.js';
import { deliveryListQuerySchema, deliveryListSchema } from './safety-notices.schemas.js';

@Controller('admin/safety-notice-deliveries')
@Dependencies(DeliveriesService)
export class AdminDeliveriesController {
  constructor(deliveriesService) {
    this.deliveriesService = deliveriesService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, deliveryListSchema)
  @Bind(Query({ schema: deliveryListQuerySchema }))
  listSafetyNoticeDeliveries(query) {
    return this.deliveriesService.listDeliveries(query);
  }
}
