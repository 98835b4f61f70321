import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { DeliveriesService } from './deliveries.service.js';
import { deliveryListQuerySchema, deliveryListSchema } from './deliveries.schemas.js';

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
