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
import {
  CurrentAdministrator,
  RequireAdministrator,
  RequireStaffRole,
} from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import {
  administratorChangesSchema,
  administratorInputSchema,
  administratorListQuerySchema,
  administratorListSchema,
  administratorSchema,
} from './administrators.schemas.js';
import { AdministratorsService } from './administrators.service.js';

const ADMINISTRATOR_SUBJECT = {
  resource: 'administrators',
  tableName: 'administrators',
  nameSql: 'name',
};

@Controller('admin/administrators')
@Dependencies(AdministratorsService)
export class AdminAdministratorsController {
  constructor(administratorsService) {
    this.administratorsService = administratorsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, administratorListSchema)
  @Bind(Query({ schema: administratorListQuerySchema }))
  listAdministrators(query) {
    return this.administratorsService.listAdministrators(query);
  }

  @Get('me')
  @RequireStaffRole('editor', 'service')
  @ResponseSchema(200, administratorSchema)
  @Bind(CurrentAdministrator())
  getCurrentAdministrator(administrator) {
    return this.administratorsService.getAdministrator(administrator.id);
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, administratorSchema)
  @Bind(Param('id', { schema: idSchema }))
  getAdministrator(administratorId) {
    return this.administratorsService.getAdministrator(administratorId);
  }

  @Post()
  @RequireAdministrator()
  @Audit('createAdministrator', ADMINISTRATOR_SUBJECT)
  @ResponseSchema(201, administratorSchema)
  @Bind(Body({ schema: administratorInputSchema }), IdempotencyKey())
  createAdministrator(body, idempotencyKey) {
    return this.administratorsService.createAdministrator(body, idempotencyKey);
  }

  @Patch(':id')
  @RequireAdministrator()
  @Audit('updateAdministrator', ADMINISTRATOR_SUBJECT)
  @ResponseSchema(200, administratorSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: administratorChangesSchema }))
  updateAdministrator(administratorId, changes) {
    return this.administratorsService.updateAdministrator(administratorId, changes);
  }
}
