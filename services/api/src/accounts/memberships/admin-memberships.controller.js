import { Bind, Body, Controller, Dependencies, Param, Patch } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { userSchema } from '../users/users.schemas.js';
import { roleChangeSchema } from './memberships.schemas.js';
import { MembershipsService } from './memberships.service.js';

@Controller('admin/companies/:id/users')
@Dependencies(MembershipsService)
export class AdminMembershipsController {
  constructor(membershipsService) {
    this.membershipsService = membershipsService;
  }

  @Patch(':userId')
  @RequireAdministrator()
  @ResponseSchema(200, userSchema)
  @Bind(
    Param('id', { schema: idSchema }),
    Param('userId', { schema: idSchema }),
    Body({ schema: roleChangeSchema }),
  )
  changeRole(companyId, userId, { role }) {
    return this.membershipsService.changeRoleAsAdministrator(companyId, userId, role);
  }
}
