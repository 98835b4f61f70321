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
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { EmptyResponse, ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { SerialKey } from '../products/catalog-params.js';
import { identifierKeySchema } from '../products/products.schemas.js';
import {
  adminSerialListSchema,
  adminSerialSchema,
  serialChangesSchema,
  serialInputSchema,
  serialListQuerySchema,
} from './serials.schemas.js';
import { SerialsService } from './serials.service.js';

const SERIAL_SUBJECT = {
  resource: 'serials',
  tableName: 'serials',
  nameSql: 'serial',
  key: { parameterName: 'serial', columnName: 'serial', schema: identifierKeySchema },
};

@Controller('admin/serials')
@Dependencies(SerialsService)
export class AdminSerialsController {
  constructor(serialsService) {
    this.serialsService = serialsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminSerialListSchema)
  @Bind(Query({ schema: serialListQuerySchema }))
  listSerials(query) {
    return this.serialsService.listSerials(query);
  }

  @Get(':serial')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminSerialSchema)
  @Bind(SerialKey())
  getSerial(serial) {
    return this.serialsService.getSerial(serial);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createSerial', SERIAL_SUBJECT)
  @ResponseSchema(201, adminSerialSchema)
  @Bind(Body({ schema: serialInputSchema }), IdempotencyKey())
  createSerial(fields, idempotencyKey) {
    return this.serialsService.createSerial(fields, idempotencyKey);
  }

  @Patch(':serial')
  @RequireStaffRole('editor')
  @Audit('updateSerial', SERIAL_SUBJECT)
  @ResponseSchema(200, adminSerialSchema)
  @Bind(SerialKey(), Body({ schema: serialChangesSchema }))
  updateSerial(serial, changes) {
    return this.serialsService.updateSerial(serial, changes);
  }

  @Delete(':serial')
  @RequireStaffRole('editor')
  @Audit('deleteSerial', SERIAL_SUBJECT)
  @EmptyResponse()
  @Bind(SerialKey())
  deleteSerial(serial) {
    return this.serialsService.deleteSerial(serial);
  }
}
