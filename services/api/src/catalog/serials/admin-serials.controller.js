import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { SerialKey } from '../products/catalog-params.js';
import {
  adminSerialListSchema,
  adminSerialSchema,
  serialChangesSchema,
  serialInputSchema,
  serialListQuerySchema,
} from './serials.schemas.js';
import { SerialsService } from './serials.service.js';

@Controller('admin/serials')
@Dependencies(SerialsService)
export class AdminSerialsController {
  constructor(serialsService) {
    this.serialsService = serialsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminSerialListSchema)
  @Bind(Query({ schema: serialListQuerySchema }))
  listSerials(query) {
    return this.serialsService.listSerials(query);
  }

  @Get(':serial')
  @RequireAdministrator()
  @ResponseSchema(200, adminSerialSchema)
  @Bind(SerialKey())
  getSerial(serial) {
    return this.serialsService.getSerial(serial);
  }

  @Post()
  @RequireAdministrator()
  @ResponseSchema(201, adminSerialSchema)
  @Bind(Body({ schema: serialInputSchema }))
  createSerial(fields) {
    return this.serialsService.createSerial(fields);
  }

  @Patch(':serial')
  @RequireAdministrator()
  @ResponseSchema(200, adminSerialSchema)
  @Bind(SerialKey(), Body({ schema: serialChangesSchema }))
  updateSerial(serial, changes) {
    return this.serialsService.updateSerial(serial, changes);
  }

  @Delete(':serial')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(SerialKey())
  deleteSerial(serial) {
    return this.serialsService.deleteSerial(serial);
  }
}
